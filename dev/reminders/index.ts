import { reconcile, remindersFor } from "@hourfern/core/reminders";

import type { ClockService } from "@/services/clock";
import type { ReminderService } from "@/services/reminders";

import { createReminderService } from "../../apps/mobile/platform/reminders";

/** Real on-device reminders within Expo Go's limits, with a line in the log when they change. */
export function createLocalReminders(clock: ClockService): ReminderService {
  const service = createReminderService({ clock, hasHeadlessTasks: false });
  let lastReport = "";

  return {
    ...service,
    // Expo Go's alarms are not this app's to configure.
    openExactAlarmSettings: undefined,
    async schedule(blocks, leadMin, summaries) {
      const permission = await service.schedule(blocks, leadMin, summaries);
      const { wanted } = reconcile(remindersFor(blocks, leadMin, summaries), clock.now());
      const [next] = wanted;
      if (permission === "granted" && next) {
        const when = new Date(next.at).toLocaleString();
        const report = `Reminders: ${wanted.length} pending, next "${next.title}" on ${when}`;
        if (report !== lastReport) console.info(report);
        lastReport = report;
      }
      return permission;
    },
  };
}
