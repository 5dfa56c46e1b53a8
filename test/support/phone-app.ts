import { notifications } from "@test/doubles/phone";

import type { Services } from "@/services";

import { defineHeadlessTasks } from "../../apps/mobile/platform/headless";
import { createReminderService } from "../../apps/mobile/platform/reminders";
import { createWidgetService } from "../../apps/mobile/platform/widgets";
import { createManualClock, type ManualClock } from "../doubles/clock";
import { at, BERLIN, MONDAY_10 } from "./builders";
import { createDevice, type Device, type DeviceOptions } from "./device";

export interface PhoneApp extends Device {
  clock: ManualClock;
  /** Resolves once reminders and widgets match the plan. */
  settled(): Promise<void>;
  /** Kills the process and starts another at a wall time, with nothing read from storage yet. */
  restartAt(wall: string): Promise<PhoneApp>;
}

/** A process of the release app with the real phone code, as the system starts it for a task. */
async function startPhoneApp(options: DeviceOptions): Promise<PhoneApp> {
  notifications.forgetListeners();
  const clock = createManualClock(at(options.at ?? MONDAY_10), BERLIN);
  const services: Partial<Services> = {
    ...options.services,
    clock,
    reminders: createReminderService({ clock, hasHeadlessTasks: true }),
    widgets: createWidgetService(clock),
  };
  const device = await createDevice({ ...options, services });
  defineHeadlessTasks(device);
  return {
    ...device,
    clock,
    async settled() {
      await device.engine.open();
      await device.widgets.takeTicks();
      await Promise.all([device.reminders.refresh(), device.widgets.refresh()]);
    },
    restartAt: (wall) =>
      startPhoneApp({
        at: wall,
        services: { ...options.services, storage: device.services.storage },
      }),
  };
}

export async function openPhoneApp(options: DeviceOptions): Promise<PhoneApp> {
  const app = await startPhoneApp(options);
  await app.settled();
  return app;
}
