"use no memo";

import type { WidgetContent } from "@hourfern/core/widgets";
import type { ReactElement } from "react";
import type { WidgetInfo, WidgetRepresentation } from "react-native-android-widget";

import { palettes, type Palette } from "@/theme";

import { WIDGET_NAMES } from "./names";
import { NextTaskWidget } from "./NextTaskWidget";
import { TopTasksWidget } from "./TopTasksWidget";

/** Both looks are handed over, so the home screen follows dark mode without waking the app. */
export function drawWidget(widget: WidgetInfo, content: WidgetContent): WidgetRepresentation {
  const draw = (colors: Palette): ReactElement =>
    widget.widgetName === WIDGET_NAMES.small ? (
      <NextTaskWidget colors={colors} content={content} height={widget.height} />
    ) : (
      <TopTasksWidget colors={colors} content={content} />
    );
  return { light: draw(palettes.light), dark: draw(palettes.dark) };
}
