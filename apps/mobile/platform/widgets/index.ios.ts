import { ExtensionStorage } from "@bacons/apple-targets";
import { widgetTickSchema } from "@hourfern/core/widgets";
import Constants from "expo-constants";

import type { WidgetService } from "@/services/widgets";

// The other side of these keys is targets/widget/SharedStore.swift.
const SNAPSHOT_KEY = "snapshot";
const TICKS_KEY = "ticks";
const LAST_TAKEN_TICK_KEY = "lastTakenTick";

const appGroup = new ExtensionStorage(String(Constants.expoConfig?.extra?.appGroup));

export const widgets: WidgetService = {
  publish(snapshot) {
    const json = JSON.stringify(snapshot);
    // iOS grants an app in the background only some dozens of reloads a day.
    if (json !== appGroup.get(SNAPSHOT_KEY)) {
      appGroup.set(SNAPSHOT_KEY, json);
      ExtensionStorage.reloadWidget();
    }
    return Promise.resolve();
  },
  ticks: {
    waiting() {
      const lastTaken = Number(appGroup.get(LAST_TAKEN_TICK_KEY) ?? 0);
      const ticks = widgetTickSchema.array().parse(JSON.parse(appGroup.get(TICKS_KEY) ?? "[]"));
      return ticks.filter(({ serial }) => serial > lastTaken);
    },
    markTaken: ({ serial }) => appGroup.set(LAST_TAKEN_TICK_KEY, serial),
  },
};
