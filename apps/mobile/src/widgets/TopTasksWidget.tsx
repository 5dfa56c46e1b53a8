"use no memo";

import { TOP_TASKS, type WidgetTask } from "@hourfern/core/widgets";
import type { ReactElement } from "react";
import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";

import {
  ALL_CLEAR,
  AllClear,
  CENTRED,
  ContextPill,
  lineIcon,
  linkTo,
  QuietText,
  Tick,
  TOUCH_TARGET,
  WidgetCard,
  type Themed,
  type WidgetProps,
} from "./parts";

const ROW = { flexDirection: "row", alignItems: "center", width: "match_parent" } as const;
const PLUS = "M12 4v16M4 12h16";

function AddLink({ colors, compact }: Omit<WidgetProps, "content">): ReactElement {
  const size = compact ? 26 : 34;
  return (
    <FlexWidget
      {...linkTo("/editor")}
      accessibilityLabel="Add a task"
      style={{
        ...CENTRED,
        width: TOUCH_TARGET,
        height: compact ? size : TOUCH_TARGET,
        marginHorizontal: 5,
      }}
    >
      <FlexWidget
        style={{
          ...CENTRED,
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.accent,
        }}
      >
        <SvgWidget svg={lineIcon(PLUS, colors.onAccent)} style={{ width: 20, height: 20 }} />
      </FlexWidget>
    </FlexWidget>
  );
}

function TaskLine({ colors, task }: Themed & { task: WidgetTask }): ReactElement {
  return (
    <FlexWidget style={{ ...ROW, flex: 1, height: 0, paddingRight: 10 }}>
      <Tick colors={colors} task={task} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <TextWidget
          text={task.title}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 15, fontWeight: "500", color: colors.ink }}
        />
      </FlexWidget>
      <FlexWidget style={{ marginHorizontal: 8 }}>
        <QuietText colors={colors} text={task.time} />
      </FlexWidget>
      <ContextPill colors={colors} context={task.context} />
    </FlexWidget>
  );
}

export function TopTasksWidget({ colors, content, compact }: WidgetProps): ReactElement {
  const { tasks, left, fromEarlier } = content;
  const heading = fromEarlier ? "Still open" : "Today";
  const spoken = tasks
    .map(({ title, time, context }) => `${title}, ${time}, ${context}`)
    .join("; ");
  return (
    <WidgetCard colors={colors} label={`${heading}: ${spoken || ALL_CLEAR}`}>
      <FlexWidget style={{ ...ROW, paddingLeft: 11, paddingTop: 4 }}>
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <TextWidget
            text={heading}
            style={{ fontSize: 16, fontWeight: "700", color: colors.ink }}
          />
        </FlexWidget>
        {left > 0 && <QuietText colors={colors} text={`${left} left`} />}
        <AddLink colors={colors} compact={compact} />
      </FlexWidget>
      {tasks.map((task) => (
        <TaskLine key={task.block.blockId} colors={colors} task={task} />
      ))}
      {tasks.length === 0 ? (
        <AllClear colors={colors} compact={compact} />
      ) : (
        // Takes the room of the missing lines, so that one task is as high as one of three.
        <FlexWidget style={{ flex: TOP_TASKS - tasks.length, height: 0 }} />
      )}
    </WidgetCard>
  );
}
