import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { ReminderPermission } from "@/services/reminders";

// Android keeps a channel as it was first made, so other sound or importance needs a new id.
export const BLOCK_CHANNEL = "blocks";
export const SUMMARY_CHANNEL = "summary";
export const BLOCK_CATEGORY = "block";

export const BUTTONS = [
  { action: "done", title: "Done" },
  { action: "notNow", title: "Not now" },
] as const;

/** Has to come first: Android shows no permission prompt for an app without a channel. */
export async function setUpNotifications(buttonsOpenApp: boolean): Promise<void> {
  // Without a handler, a reminder that is due while the app is open would not be shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(BLOCK_CHANNEL, {
      name: "Task reminders",
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync(SUMMARY_CHANNEL, {
      name: "Morning summary",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    BLOCK_CATEGORY,
    BUTTONS.map(({ action, title }) => ({
      identifier: action,
      buttonTitle: title,
      options: { opensAppToForeground: buttonsOpenApp },
    })),
  );
}

export async function readPermission(): Promise<ReminderPermission> {
  // Android reports the status "denied" before it has ever asked, so `canAskAgain` decides. It
  // also reports `granted` for an app whose notifications are switched off, so the status does.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

/** On Android the user can switch off this one channel and leave the permission as it is. */
export async function isBlockChannelOff(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(BLOCK_CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
