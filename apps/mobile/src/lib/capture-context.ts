import type { CaptureContext, DateOrder } from "@hourfern/core/capture";

import type { Engine } from "@/state/engine";

import { deviceLocale } from "./device-locale";

let deviceOrder: DateOrder | undefined;

function dateOrderOf(locale: string): DateOrder {
  const sample = new Date("2033-11-22T12:00:00Z");
  const written = sample.toLocaleDateString(locale, { timeZone: "UTC" });
  if (written.startsWith("2033")) return "ymd";
  return written.startsWith("11") ? "mdy" : "dmy";
}

export function captureContext(engine: Engine): CaptureContext {
  return {
    now: engine.context().now,
    zone: engine.store.getState().records.settings.timeZone,
    dateOrder: (deviceOrder ??= dateOrderOf(deviceLocale().locale)),
  };
}
