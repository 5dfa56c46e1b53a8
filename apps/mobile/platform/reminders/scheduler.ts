import { blockOf, reconcile, type HeldReminders, type Reminder } from "@hourfern/core/reminders";
import * as Notifications from "expo-notifications";

import type { ClockService } from "@/services/clock";

import { BLOCK_CATEGORY, BLOCK_CHANNEL, SUMMARY_CHANNEL } from "./setup";

/** iOS throws for a time that has passed when the call reaches it. */
const ARMING_MS = 1000;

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

async function readHeld(): Promise<HeldReminders> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const onShow = await Notifications.getPresentedNotificationsAsync();
  return {
    pending: pending.map(({ identifier }) => identifier),
    onShow: onShow.map(({ request }) => request.identifier),
  };
}

export function createScheduler(clock: ClockService): Scheduler {
  // A force-stop drops Android's alarms but leaves them listed as pending. So each process arms
  // each reminder once, which replaces a pending one of the same id.
  let armed = new Set<string>();

  return {
    async replace(reminders) {
      const held = await readHeld();
      const { wanted, toCancel, toDismiss } = reconcile(reminders, clock.now(), held);
      for (const id of toDismiss) await Notifications.dismissNotificationAsync(id);
      for (const id of toCancel) await Notifications.cancelScheduledNotificationAsync(id);
      for (const reminder of wanted) {
        const isArmed = held.pending.includes(reminder.id) && armed.has(reminder.id);
        if (!isArmed && reminder.at > clock.now() + ARMING_MS) await arm(reminder);
      }
      armed = new Set(wanted.map(({ id }) => id));
    },
    distrustPending: () => armed.clear(),
  };
}
