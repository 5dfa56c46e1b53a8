import { shownBlockSchema } from "@hourfern/core/reminders";
import { widgetContentAt } from "@hourfern/core/widgets";
import { registerTaskAsync, type NotificationTaskPayload } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import { warnOf } from "@/lib/warn";
import { refreshInBackground } from "@/state/background/refresh";
import type { Runtime } from "@/state/runtime";
import { drawWidget } from "@/widgets/draw-widget";
import { TICK_ACTION } from "@/widgets/names";

import { readResponse } from "../reminders/response";
import { storedSnapshot } from "../widgets/stored-snapshot";
import { defineRefreshTask } from "./refresh-task";

const BUTTON_TASK = "answer-reminder";

function defineButtonTask(runtime: Runtime): void {
  defineTask<NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
    if (!("actionIdentifier" in data)) return;
    await runtime.reminders.answerUnseen(readResponse(data, false));
    await refreshInBackground(runtime);
  });
  registerTaskAsync(BUTTON_TASK).catch(warnOf("Registering the reminders' buttons"));
}

function defineWidgetTask(runtime: Runtime): void {
  registerWidgetTaskHandler(async ({ widgetInfo, clickAction, clickActionData, renderWidget }) => {
    if (clickAction === TICK_ACTION) {
      // The replan draws every placed widget, this one included.
      await runtime.widgets.tick(shownBlockSchema.parse(clickActionData));
      await refreshInBackground(runtime);
    } else {
      const content = widgetContentAt(await storedSnapshot(), runtime.services.clock.now());
      renderWidget(drawWidget(widgetInfo, content));
    }
  });
}

export function defineHeadlessTasks(runtime: Runtime): void {
  defineRefreshTask(runtime);
  defineButtonTask(runtime);
  defineWidgetTask(runtime);
}
