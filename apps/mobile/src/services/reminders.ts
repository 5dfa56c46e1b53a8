import type { DeviceEndpoint } from "@hourfern/core/records";
import type { MorningSummary, ReminderBlock, ShownBlock } from "@hourfern/core/reminders";

/** "undetermined" can still be asked for. "denied" can only be changed in the system's settings. */
export type ReminderPermission = "granted" | "undetermined" | "denied" | "unsupported";

export interface ReminderResponse {
  action: "open" | "done" | "notNow";
  /** Null for a morning summary. */
  block: ShownBlock | null;
  /** False for a button that does its work and leaves the app where it is. */
  opensApp: boolean;
}

export type EndpointDetails = Pick<DeviceEndpoint, "platform" | "pushToken" | "endpointRef">;

export interface ReminderService {
  /**
   * Replaces what is pending with the soonest 60 of these: each block at its start minus the lead,
   * and each summary at its time. Unless the answer is "granted", nothing is scheduled.
   */
  schedule(
    blocks: readonly ReminderBlock[],
    leadMin: number,
    summaries?: readonly MorningSummary[],
  ): Promise<ReminderPermission>;
  /** Also takes away the reminders that are on show. */
  cancelAll(): Promise<void>;
  /** What the account should know about this phone. Null in a browser. */
  registerEndpoint(): Promise<EndpointDetails | null>;
  /** Shows the system's prompt, if it still may. */
  requestPermission(): Promise<ReminderPermission>;
  /** Tells of each tap on a reminder, also of the one that started the app. */
  onResponse(listener: (response: ReminderResponse) => void): void;
  /** Absent in a browser, whose settings a page can't open. */
  openSystemSettings?: () => Promise<void>;
  /** Present where exact alarms need the user's consent. Resolves when the user is back. */
  openExactAlarmSettings?: () => Promise<void>;
}
