import type { LocalState } from "@hourfern/core/device";
import type { Records } from "@hourfern/core/records";

import type { Services } from "@/services";
import type { EngineState } from "@/state/engine";
import { createRuntime, type Runtime } from "@/state/runtime";

import { createUnreachableBackend } from "../doubles/backend";
import { createManualClock } from "../doubles/clock";
import { createMemoryCredentials } from "../doubles/credentials";
import { createRecordingFiles } from "../doubles/files";
import { createManualLifecycle } from "../doubles/lifecycle";
import { createManualNetwork } from "../doubles/network";
import { createScriptedCalendars } from "../doubles/phone-calendars";
import { createRecordingReminders } from "../doubles/reminders";
import { createMemoryStorage } from "../doubles/storage";
import { createRecordingWidgets } from "../doubles/widgets";
import { at, BERLIN, MONDAY_10, newId } from "./builders";
import { storedValuesOf } from "./stored-values";

export interface DeviceOptions {
  /** A wall time in Berlin. Monday at 10:00 by default. */
  at?: string;
  /** What the device has stored. Without it, this is the first launch. */
  records?: Records;
  local?: Partial<LocalState>;
  /** Used in place of the doubles. Another device's storage makes this a restart of it. */
  services?: Partial<Services>;
}

async function createDoubles({ at: wall = MONDAY_10, records, local }: DeviceOptions) {
  const clock = createManualClock(at(wall), BERLIN);
  return {
    storage: createMemoryStorage(records && (await storedValuesOf(records, local))),
    clock,
    lifecycle: createManualLifecycle(),
    files: createRecordingFiles(),
    backend: createUnreachableBackend(),
    credentials: createMemoryCredentials(),
    network: createManualNetwork(),
    phoneCalendars: createScriptedCalendars(),
    reminders: createRecordingReminders(clock),
    widgets: createRecordingWidgets(),
    locale: () => ({ locale: "en-GB" }),
    newId,
  };
}

export interface Device extends Runtime {
  doubles: Awaited<ReturnType<typeof createDoubles>>;
  state: () => EngineState;
}

/** The real runtime on test doubles, before it has read its storage. */
export async function createDevice(options: DeviceOptions = {}): Promise<Device> {
  const doubles = await createDoubles(options);
  const runtime = createRuntime({ ...doubles, ...options.services });
  return { ...runtime, doubles, state: runtime.engine.store.getState };
}

export async function openDevice(options: DeviceOptions = {}): Promise<Device> {
  const device = await createDevice(options);
  await device.engine.open();
  return device;
}
