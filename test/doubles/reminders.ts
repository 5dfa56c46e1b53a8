import {
  blockOf,
  reconcile,
  remindersFor,
  type Reminder,
  type ReminderBlock,
} from "@hourfern/core/reminders";

import type { ClockService } from "@/services/clock";
import type {
  EndpointDetails,
  ReminderPermission,
  ReminderResponse,
  ReminderService,
} from "@/services/reminders";

type Call =
  | { name: "schedule"; blocks: readonly ReminderBlock[]; leadMin: number }
  | { name: "cancelAll" | "registerEndpoint" | "requestPermission" | "openSystemSettings" };

export interface RecordingReminders extends ReminderService {
  calls: Call[];
  /** What a phone would hold after these calls. */
  pending: Reminder[];
  permission: ReminderPermission;
  /** What the user will choose in the system's prompt. */
  answer: ReminderPermission;
  /** Null, as in a browser, until a test makes this device a phone. */
  endpoint: EndpointDetails | null;
  press(reminder: Reminder, action: ReminderResponse["action"]): void;
}

export function createRecordingReminders(clock: ClockService): RecordingReminders {
  let respond: ((response: ReminderResponse) => void) | undefined;
  const service: RecordingReminders = {
    calls: [],
    pending: [],
    permission: "granted",
    answer: "granted",
    endpoint: null,
    schedule(blocks, leadMin, summaries) {
      service.calls.push({ name: "schedule", blocks, leadMin });
      const all = service.permission === "granted" ? remindersFor(blocks, leadMin, summaries) : [];
      service.pending = reconcile(all, clock.now()).wanted;
      return Promise.resolve(service.permission);
    },
    cancelAll() {
      service.calls.push({ name: "cancelAll" });
      service.pending = [];
      return Promise.resolve();
    },
    registerEndpoint() {
      service.calls.push({ name: "registerEndpoint" });
      return Promise.resolve(service.endpoint);
    },
    requestPermission() {
      service.calls.push({ name: "requestPermission" });
      if (service.permission === "undetermined") service.permission = service.answer;
      return Promise.resolve(service.permission);
    },
    openSystemSettings() {
      service.calls.push({ name: "openSystemSettings" });
      return Promise.resolve();
    },
    onResponse(listener) {
      respond = listener;
    },
    press: ({ id }, action) => respond?.({ action, block: blockOf(id), opensApp: true }),
  };
  return service;
}
