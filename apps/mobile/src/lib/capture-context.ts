import type { CaptureContext } from "@hourfern/core/capture";
import { dateOrderOf, type DateOrder } from "@hourfern/core/date-order";

import type { Engine } from "@/state/engine";

import { deviceLocale } from "./device-locale";

let deviceOrder: DateOrder | undefined;

export function captureContext(engine: Engine): CaptureContext {
  return {
    now: engine.context().now,
    zone: engine.store.getState().records.settings.timeZone,
    dateOrder: (deviceOrder ??= dateOrderOf(deviceLocale().locale)),
  };
}
