import { DevSettings, Platform } from "react-native";

import type { Engine } from "@/state/engine";

import { addSampleWeek } from "./sample-week";

/** The address /?sample-week loads it into an empty app, and so does a phone's dev menu. */
export function offerSampleWeek(engine: Engine): void {
  if (Platform.OS !== "web") {
    DevSettings.addMenuItem("Load a sample week", () => engine.edit(addSampleWeek));
  } else if (new URLSearchParams(location.search).has("sample-week")) {
    const stop = engine.store.subscribe(({ status, records }) => {
      if (status !== "ready" || !records.settings.onboarded) return;
      stop();
      if (records.task.size === 0) engine.edit(addSampleWeek);
    });
  }
}
