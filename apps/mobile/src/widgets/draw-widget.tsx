"use no memo";

import type { WidgetContent } from "@hourfern/core/widgets";
import type { WidgetInfo, WidgetRepresentation } from "react-native-android-widget";

import { palettes } from "@/theme";

import { WIDGET_NAMES } from "./names";
import { NextTaskWidget } from "./NextTaskWidget";
import { TopTasksWidget } from "./TopTasksWidget";

const FULL_HEIGHT_DP = 156;

/** Both looks are handed over, so the home screen follows dark mode without waking the app. */
export function drawWidget(widget: WidgetInfo, content: WidgetContent): WidgetRepresentation {
  const Widget = widget.widgetName === WIDGET_NAMES.small ? NextTaskWidget : TopTasksWidget;
  const props = { content, compact: widget.height < FULL_HEIGHT_DP };
  return {
    light: <Widget {...props} colors={palettes.light} />,
    dark: <Widget {...props} colors={palettes.dark} />,
  };
}
