import { blockOf } from "@hourfern/core/reminders";
import type { NotificationResponse } from "expo-notifications";

import type { ReminderResponse } from "@/services/reminders";

import { BUTTONS } from "./setup";

export function readResponse(
  { actionIdentifier, notification }: NotificationResponse,
  buttonsOpenApp: boolean,
): ReminderResponse {
  const button = BUTTONS.find(({ action }) => action === actionIdentifier);
  return {
    action: button?.action ?? "open",
    block: blockOf(notification.request.identifier),
    opensApp: !button || buttonsOpenApp,
  };
}
