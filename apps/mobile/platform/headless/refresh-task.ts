import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { warnOf } from "@/lib/warn";
import { refreshInBackground } from "@/state/background/refresh";
import type { Runtime } from "@/state/runtime";

const REFRESH_TASK = "refresh-plan";

/** A lower bound. The system decides when the task runs, and whether it does at all. */
const INTERVAL_MIN = 15;

export function defineRefreshTask(runtime: Runtime): void {
  defineTask(REFRESH_TASK, async () => {
    try {
      await refreshInBackground(runtime);
      return BackgroundTaskResult.Success;
    } catch (error) {
      warnOf("The background refresh")(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(REFRESH_TASK, { minimumInterval: INTERVAL_MIN }).catch(
    warnOf("Registering the background refresh"),
  );
}
