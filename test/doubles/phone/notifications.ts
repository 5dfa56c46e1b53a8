import { Platform } from "react-native";

import { installNativeModule } from "./native-module";
import { tasks } from "./tasks";

export interface NativeRequest {
  identifier: string;
  content: { title: string; body: string; categoryIdentifier?: string };
  trigger: { type: string; timestamp: number; channelId?: string };
}

interface NativeButton {
  identifier: string;
  buttonTitle: string;
  options: { opensAppToForeground: boolean };
}

type Permission = "granted" | "undetermined" | "denied";

const TAP = "expo.modules.notifications.actions.DEFAULT";
const IMPORTANCE_NONE = 2;

function freshState() {
  return {
    pending: new Map<string, NativeRequest>(),
    onShow: new Map<string, NativeRequest>(),
    channels: new Map<string, { importance: number }>(),
    categories: new Map<string, NativeButton[]>(),
    permission: "granted" as Permission,
    /** What the user will choose in the prompt. */
    answer: "granted" as Permission,
    timesArmed: 0,
    lastResponse: null as object | null,
  };
}

const state = freshState();

function readPermission(): object {
  const { permission } = state;
  // Android 13 calls it denied from the start, and tells the difference by `canAskAgain`.
  const status = Platform.OS === "android" && permission !== "granted" ? "denied" : permission;
  return { status, granted: permission === "granted", canAskAgain: permission !== "denied" };
}

installNativeModule("ExpoNotificationScheduler", {
  getAllScheduledNotificationsAsync: async () => [...state.pending.values()],
  cancelScheduledNotificationAsync: async (id: string) => state.pending.delete(id),
  async scheduleNotificationAsync(
    identifier: string,
    content: NativeRequest["content"],
    trigger: NativeRequest["trigger"],
  ) {
    state.timesArmed += 1;
    state.pending.set(identifier, { identifier, content, trigger });
    return identifier;
  },
});
installNativeModule("ExpoNotificationPresenter", {
  getPresentedNotificationsAsync: async () =>
    [...state.onShow.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id: string) => state.onShow.delete(id),
});
installNativeModule("ExpoNotificationPermissionsModule", {
  getPermissionsAsync: async () => readPermission(),
  async requestPermissionsAsync() {
    const canPrompt = Platform.OS === "ios" || state.channels.size > 0;
    if (canPrompt && state.permission === "undetermined") state.permission = state.answer;
    return readPermission();
  },
});
installNativeModule("ExpoNotificationChannelManager", {
  getNotificationChannelAsync: async (id: string) => state.channels.get(id) ?? null,
  async setNotificationChannelAsync(id: string, channel: { importance: number }) {
    if (!state.channels.has(id)) state.channels.set(id, channel);
  },
});
installNativeModule("ExpoNotificationChannelGroupManager");
installNativeModule("ExpoNotificationCategoriesModule", {
  setNotificationCategoryAsync: async (id: string, buttons: NativeButton[]) =>
    state.categories.set(id, buttons),
});
installNativeModule("ExpoPushTokenManager", {
  async getDevicePushTokenAsync() {
    if (Platform.OS === "android") throw new Error("Default FirebaseApp is not initialized");
    return "apns-token";
  },
});
const responses = installNativeModule("ExpoNotificationsEmitter", {
  getLastNotificationResponse: () => state.lastResponse,
  clearLastNotificationResponse: () => (state.lastResponse = null),
});

/** The phone's notification centre. It outlives the app's process. */
export const notifications = {
  state,
  reset: () => void Object.assign(state, freshState()),
  forgetListeners: responses.removeAllListeners,

  pending: (): NativeRequest[] =>
    [...state.pending.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp),

  switchOffChannel: (id: string) => void state.channels.set(id, { importance: IMPORTANCE_NONE }),

  deliverDue(now: number): void {
    for (const [id, request] of state.pending) {
      if (request.trigger.timestamp > now) continue;
      state.pending.delete(id);
      state.onShow.set(id, request);
    }
  },

  /** Presses a button of the notification with this title, or else the notification itself. */
  async press(title: string, buttonTitle?: string): Promise<{ opensApp: boolean }> {
    const request = [...state.onShow.values()].find(({ content }) => content.title === title);
    const buttons = state.categories.get(request?.content.categoryIdentifier ?? "");
    const button = buttons?.find((candidate) => candidate.buttonTitle === buttonTitle);
    if (!request || (buttonTitle && !button)) throw new Error(`Nothing to press on "${title}"`);

    const response = { actionIdentifier: button?.identifier ?? TAP, notification: { request } };
    state.lastResponse = response;
    responses.emit("onDidReceiveNotificationResponse", response);
    // Android hands a button to the listeners and to the background task alike.
    if (button && Platform.OS === "android") await tasks.runForNotification(response);
    return { opensApp: button?.options.opensAppToForeground ?? true };
  },
};
