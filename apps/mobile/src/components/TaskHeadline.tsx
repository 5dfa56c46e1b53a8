import type { Task } from "@hourfern/core/records";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useOpenTask } from "@/lib/navigation";

import { AppText } from "./AppText";
import { ContextChip, RiskBadge } from "./Badge";
import { Tappable } from "./Tappable";

/** A task's title and badges above a remark about it. It opens the task. */
export function TaskHeadline({
  task,
  children,
}: {
  task: Task;
  children: ReactNode;
}): ReactElement {
  const openTask = useOpenTask();
  return (
    <Tappable onPress={() => openTask(task.id)} className="min-h-[44px] gap-1 rounded-sm">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText weight="medium" className="max-w-full grow">
          {task.title}
        </AppText>
        {task.atRisk && <RiskBadge />}
        <ContextChip context={task.context} />
      </View>
      <AppText variant="label" tone="quiet">
        {children}
      </AppText>
    </Tappable>
  );
}
