import type { Task } from "@hourfern/core/records";
import { formatDuration } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge, ContextChip, RiskBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { DeleteTaskButton } from "@/components/DeleteTaskButton";
import { PRIORITY_LABELS, statusLabel } from "@/lib/task-labels";

import { Facts } from "./Facts";
import { ScheduleCard } from "./ScheduleCard";
import { OtherActions } from "./TaskButtons";
import { TroubleCard } from "./TroubleCard";
import { WhyHereCard } from "./WhyHereCard";

interface Props {
  task: Task;
  headingLevel: 1 | 2;
  onDeleted: () => void;
}

export function TaskDetail({ task, headingLevel, onDeleted }: Props): ReactNode {
  const isOpen = task.status === "open";
  const weights = [
    formatDuration(task.durationMin),
    PRIORITY_LABELS[task.priority],
    `Importance ${task.importance}`,
  ];
  return (
    <>
      <View className="gap-1.5">
        <AppText selectable variant="heading" heading={headingLevel}>
          {task.title}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <ContextChip context={task.context} />
          {isOpen ? task.atRisk && <RiskBadge /> : <Badge label={statusLabel(task)} />}
          <AppText variant="label" tone="quiet" className="max-w-full">
            {weights.join(" · ")}
          </AppText>
        </View>
      </View>
      {isOpen && <TroubleCard task={task} />}
      {task.notes.trim() !== "" && (
        <Card>
          <AppText selectable variant="row">
            {task.notes}
          </AppText>
        </Card>
      )}
      {isOpen && <WhyHereCard task={task} />}
      <ScheduleCard task={task} />
      {isOpen && <OtherActions task={task} />}
      <Facts task={task} />
      <DeleteTaskButton task={task} onDeleted={onDeleted} />
    </>
  );
}
