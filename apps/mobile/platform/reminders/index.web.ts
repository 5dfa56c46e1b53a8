import { blockOf, reconcile, remindersFor, type Reminder } from "@hourfern/core/reminders";
import { MINUTE_MS } from "@hourfern/core/time";

import type { ReminderPermission, ReminderResponse, ReminderService } from "@/services/reminders";

import type { ReminderOptions } from "./options";

/** Timers stand still while a computer sleeps, so a long one would ring late by the whole nap. */
const LONGEST_WAIT_MS = MINUTE_MS;
/** A reminder that was slept through is dropped after this long. */
const STALE_AFTER_MS = 10 * MINUTE_MS;

function readPermission(): ReminderPermission {
  if (!("Notification" in window) || !window.isSecureContext) return "unsupported";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** Reminders through the Notification API, for as long as the tab is open. */
export function createReminderService({ clock }: ReminderOptions): ReminderService {
  const onShow = new Map<string, Notification>();
  let pending: Reminder[] = [];
  let stopWaiting: (() => void) | undefined;
  let respond: ((response: ReminderResponse) => void) | undefined;

  function show({ id, title, body }: Reminder): void {
    // Of several tabs' notifications with one tag, the browser shows a single one.
    const options = { body, tag: id, icon: "/favicon.ico" };
    try {
      const notification = new Notification(title, options);
      notification.addEventListener("click", () => {
        window.focus();
        notification.close();
        respond?.({ action: "open", block: blockOf(id), opensApp: true });
      });
      onShow.set(id, notification);
    } catch {
      // Phone browsers refuse the constructor and notify through the service worker alone.
      void navigator.serviceWorker.ready.then((worker) => worker.showNotification(title, options));
    }
  }

  function showDue(): void {
    const now = clock.now();
    pending.filter(({ at }) => at <= now && at > now - STALE_AFTER_MS).forEach(show);
    pending = pending.filter(({ at }) => at > now);
    const [next] = pending;
    stopWaiting?.();
    stopWaiting = next && clock.after(Math.min(next.at - now, LONGEST_WAIT_MS), showDue);
  }

  function replace(reminders: readonly Reminder[]): void {
    const held = { pending: pending.map(({ id }) => id), onShow: [...onShow.keys()] };
    const { wanted, toDismiss } = reconcile(reminders, clock.now(), held);
    for (const id of toDismiss) {
      onShow.get(id)?.close();
      onShow.delete(id);
    }
    pending = wanted;
    showDue();
  }

  return {
    schedule(blocks, leadMin, summaries) {
      const permission = readPermission();
      replace(permission === "granted" ? remindersFor(blocks, leadMin, summaries) : []);
      return Promise.resolve(permission);
    },
    cancelAll: () => Promise.resolve(replace([])),
    registerEndpoint: () => Promise.resolve(null),
    async requestPermission() {
      if (readPermission() === "undetermined") await Notification.requestPermission();
      return readPermission();
    },
    onResponse(listener) {
      respond = listener;
    },
  };
}
