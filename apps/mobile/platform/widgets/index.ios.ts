import { ExtensionStorage } from "@bacons/apple-targets";
import { widgetTickSchema } from "@hourfern/core/widgets";
import Constants from "expo-constants";

import type { WidgetService } from "@/services/widgets";

import { APP_GROUP_KEYS as KEYS } from "./app-group-keys";

export function createWidgetService(): WidgetService {
  const appGroup = new ExtensionStorage(String(Constants.expoConfig?.extra?.appGroup));
  return {
    publish(snapshot) {
      const json = JSON.stringify(snapshot);
      // iOS grants an app in the background only some dozens of reloads a day.
      if (json !== appGroup.get(KEYS.snapshot)) {
        appGroup.set(KEYS.snapshot, json);
        ExtensionStorage.reloadWidget();
      }
      return Promise.resolve();
    },
    ticks: {
      waiting() {
        const lastTaken = Number(appGroup.get(KEYS.lastTakenTick) ?? 0);
        const ticks = widgetTickSchema.array().parse(JSON.parse(appGroup.get(KEYS.ticks) ?? "[]"));
        return ticks.filter(({ serial }) => serial > lastTaken);
      },
      markTaken: ({ serial }) => appGroup.set(KEYS.lastTakenTick, serial),
    },
  };
}
