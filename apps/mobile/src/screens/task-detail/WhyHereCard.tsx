import { whyHere } from "@hourfern/core/advice";
import { scoreParts } from "@hourfern/core/planner";
import type { Task } from "@hourfern/core/records";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { SectionHeading } from "@/components/SectionHeading";
import { PRIORITY_LABELS } from "@/lib/task-labels";
import { usePlanView } from "@/lib/use-plan-view";

const URGENCY_LABELS: Record<number, string> = {
  60: "Overdue",
  40: "Due within 24 h",
  25: "Due within 3 days",
  10: "Due within 7 days",
};
const MOST_POINTS = 60;

export function WhyHereCard({ task }: { task: Task }): ReactNode {
  const { records, outlook, now } = usePlanView();
  const { urgency, priority, importance, total } = scoreParts(task, now);
  const parts = [
    [URGENCY_LABELS[urgency] ?? (task.deadline ? "Not due yet" : "No deadline"), urgency],
    [`${PRIORITY_LABELS[task.priority]} priority`, priority],
    [`Importance ${task.importance}`, importance],
  ] as const;
  const isPlanned = records.plan.blocks.some(({ taskId }) => taskId === task.id);

  return (
    <Card className="gap-1.5">
      <View className="gap-0.5 pb-0.5">
        <SectionHeading
          title={isPlanned ? "Why here" : "How it is weighed"}
          aside={`Score ${total}`}
        />
        {isPlanned && (
          <AppText variant="label" tone="quiet">
            {whyHere(outlook, task.id)}
          </AppText>
        )}
      </View>
      {parts.map(([label, points]) => (
        <View key={label} accessible className="flex-row items-center gap-2">
          <AppText variant="label" tone="quiet" className="w-[7.25rem] shrink">
            {label}
          </AppText>
          <View aria-hidden className="min-w-[32px] flex-1">
            <ProgressBar label={label} value={points / MOST_POINTS} />
          </View>
          <AppText variant="label" weight="semibold" tone="quiet" className="min-w-5 text-right">
            {points}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
