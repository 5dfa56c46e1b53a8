import { remindersFor } from "@hourfern/core/reminders";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { createQueue } from "@/lib/queue";
import type { ReminderService } from "@/services/reminders";

import { describePhone } from "./endpoint";
import type { ReminderOptions } from "./options";
import { readResponse } from "./response";
import { createScheduler } from "./scheduler";
import { isBlockChannelOff, readPermission, setUpNotifications } from "./setup";

const ANDROID_12 = 31;

/** Reminders as notifications that the phone delivers by itself, with no push service. */
export function createReminderService({
  clock,
  hasHeadlessTasks,
}: ReminderOptions): ReminderService {
  // With the app killed, a button that doesn't open it reaches our code on Android alone.
  const buttonsOpenApp = !(Platform.OS === "android" && hasHeadlessTasks);
  const scheduler = createScheduler(clock);
  const inTurn = createQueue();
  let isSetUp = false;

  async function setUp(): Promise<void> {
    if (!isSetUp) await setUpNotifications(buttonsOpenApp);
    isSetUp = true;
  }

  async function openExactAlarmSettings(): Promise<void> {
    const app = Constants.expoConfig?.android?.package;
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: app && `package:${app}`,
    });
    // An alarm stays as inexact as it was when it was set.
    scheduler.distrustPending();
  }

  return {
    schedule: (blocks, leadMin, summaries) =>
      inTurn(async () => {
        await setUp();
        const permission = await readPermission();
        const granted = permission === "granted";
        await scheduler.replace(granted ? remindersFor(blocks, leadMin, summaries) : []);
        return granted && (await isBlockChannelOff()) ? "denied" : permission;
      }),
    cancelAll: () => inTurn(() => scheduler.replace([])),
    registerEndpoint: () => describePhone(clock),
    async requestPermission() {
      await setUp();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return readPermission();
    },
    onResponse(listener) {
      const tell = (response: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener(readResponse(response, buttonsOpenApp));
      };
      Notifications.addNotificationResponseReceivedListener(tell);
      const launch = Notifications.getLastNotificationResponse();
      if (launch) tell(launch);
    },
    openSystemSettings: () => Linking.openSettings(),
    ...(Platform.OS === "android" && Platform.Version >= ANDROID_12 && { openExactAlarmSettings }),
  };
}
