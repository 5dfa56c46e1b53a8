import type { Task } from "@hourfern/core/records";
import type { ReactElement, ReactNode } from "react";
import type { AccessibilityProps } from "react-native";

import { useOpenTask, useSelectedTaskId } from "@/lib/navigation";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { PlainView } from "./PlainElements";
import { useUnlessSwiping } from "./swipe/SwipeActions";
import { Tappable } from "./Tappable";
import { TickCircle } from "./TickCircle";

interface TaskCardProps extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  task: Task;
  checked: boolean;
  tickLabel: string;
  onTick: () => void;
  trailing?: ReactNode;
  /** The line under the title. */
  children: ReactNode;
}

const STRIPES = { work: "border-l-work", private: "border-l-private" };

/** A task in a list: its context's stripe, a tick, and a body that opens the task. */
export function TaskCard({
  task,
  checked,
  tickLabel,
  onTick,
  trailing,
  children,
  ...accessibility
}: TaskCardProps): ReactElement {
  const openTask = useOpenTask();
  const selected = useSelectedTaskId() === task.id;
  const unlessSwiping = useUnlessSwiping();
  return (
    <Card
      padded={false}
      highlighted={selected}
      className={`min-h-[68px] flex-row items-center border-l-4 ${STRIPES[task.context]}`}
    >
      {/* Without the key, a reused list row would keep a screen reader's focus on another task's tick. */}
      <TickCircle
        key={task.id}
        checked={checked}
        label={tickLabel}
        onPress={unlessSwiping(onTick)}
      />
      <Tappable
        {...accessibility}
        onPress={unlessSwiping(() => openTask(task.id))}
        className="flex-1 justify-center gap-1 self-stretch rounded-lg py-2 pr-3"
      >
        <AppText
          weight="medium"
          tone={checked ? "quiet" : "ink"}
          className={checked ? "line-through" : ""}
        >
          {task.title}
        </AppText>
        <PlainView className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {children}
        </PlainView>
      </Tappable>
      {trailing}
    </Card>
  );
}
