import { widgetContentAt } from "@hourfern/core/widgets";
import { requestWidgetUpdate } from "react-native-android-widget";

import type { ClockService } from "@/services/clock";
import type { WidgetService } from "@/services/widgets";
import { drawWidget } from "@/widgets/draw-widget";
import { WIDGET_NAMES } from "@/widgets/names";

import { storeSnapshot } from "./stored-snapshot";

export function createWidgetService(clock: ClockService): WidgetService {
  return {
    async publish(snapshot) {
      await storeSnapshot(snapshot);
      const content = widgetContentAt(snapshot, clock.now());
      for (const widgetName of Object.values(WIDGET_NAMES)) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (widget) => drawWidget(widget, content),
        });
      }
    },
  };
}
