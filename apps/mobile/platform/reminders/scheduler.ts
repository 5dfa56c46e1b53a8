import { blockOf, soonestReminders, subjectOf, type Reminder } from "@hourfern/core/reminders";
import * as Notifications from "expo-notifications";

import type { ClockService } from "@/services/clock";

import { BLOCK_CATEGORY, BLOCK_CHANNEL, SUMMARY_CHANNEL } from "./setup";

interface Scheduler {
  /** Calls the system only for the reminders that differ from what it holds. */
  replace(reminders: readonly Reminder[]): Promise<void>;
  /** Has the next `replace` hand every reminder to the system again. */
  distrustPending(): void;
}

async function arm({ id, at, title, body }: Reminder): Promise<void> {
  const isBlock = blockOf(id) !== null;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, ...(isBlock && { categoryIdentifier: BLOCK_CATEGORY }) },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: isBlock ? BLOCK_CHANNEL : SUMMARY_CHANNEL,
    },
  });
}

async function dismissAllBut(reminders: readonly Reminder[]): Promise<void> {
  const subjects = new Set(reminders.map(({ id }) => subjectOf(id)));
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (subjects.has(subjectOf(request.identifier))) continue;
    await Notifications.dismissNotificationAsync(request.identifier);
  }
}

export function createScheduler(clock: ClockService): Scheduler {
  // A force-stop drops Android's alarms but leaves them listed as pending. So each process arms
  // each reminder once, which replaces a pending one of the same id.
  let armed = new Set<string>();

  return {
    async replace(reminders) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const pending = new Set(requests.map(({ identifier }) => identifier));
      const wanted = soonestReminders(reminders, clock.now(), pending);
      const wantedIds = new Set(wanted.map(({ id }) => id));
      for (const id of pending) {
        if (!wantedIds.has(id)) await Notifications.cancelScheduledNotificationAsync(id);
      }
      for (const reminder of wanted) {
        const isArmed = pending.has(reminder.id) && armed.has(reminder.id);
        // iOS refuses a time that has passed, be it by a millisecond.
        if (!isArmed && reminder.at > clock.now()) await arm(reminder);
      }
      armed = wantedIds;
      await dismissAllBut(reminders);
    },
    distrustPending: () => armed.clear(),
  };
}
