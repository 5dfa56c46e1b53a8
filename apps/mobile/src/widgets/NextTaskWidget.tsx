"use no memo";

import type { ReactElement } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import {
  ALL_CLEAR,
  AllClear,
  ContextPill,
  QuietText,
  Tick,
  TOUCH_TARGET,
  WidgetCard,
  type WidgetProps,
} from "./parts";

export function NextTaskWidget({ colors, content, compact }: WidgetProps): ReactElement {
  const [task] = content.tasks;
  if (!task) {
    return (
      <WidgetCard colors={colors} label={ALL_CLEAR}>
        <AllClear colors={colors} compact={compact} />
      </WidgetCard>
    );
  }
  const heading = content.fromEarlier ? "Still open" : "Next";
  return (
    <WidgetCard
      colors={colors}
      label={`${heading}: ${task.title}, ${task.timeRange}, ${task.context}`}
    >
      <FlexWidget
        style={{
          flex: 1,
          height: 0,
          width: "match_parent",
          paddingHorizontal: 10,
          paddingTop: compact ? 4 : 10,
        }}
      >
        {!compact && <QuietText colors={colors} text={heading} />}
        <TextWidget
          text={task.title}
          maxLines={compact ? 1 : 2}
          truncate="END"
          style={{ marginVertical: 4, fontSize: 17, fontWeight: "700", color: colors.ink }}
        />
        <QuietText colors={colors} text={task.timeRange} />
      </FlexWidget>
      <FlexWidget
        style={{
          flexDirection: "row",
          alignItems: "center",
          justifyContent: "space-between",
          width: "match_parent",
          height: TOUCH_TARGET,
          paddingLeft: 10,
        }}
      >
        <ContextPill colors={colors} context={task.context} />
        <Tick colors={colors} task={task} />
      </FlexWidget>
    </WidgetCard>
  );
}
