import { firstRemedy, whyUnscheduled } from "@hourfern/core/advice";
import type { Unscheduled } from "@hourfern/core/planner";
import type { Task } from "@hourfern/core/records";
import { router } from "expo-router";
import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { TaskHeadline } from "@/components/TaskHeadline";
import { useEngineState, useRuntime } from "@/state/runtime-context";
import { useTaskActions } from "@/state/task-actions";

const REASONS: Record<Unscheduled["reason"], string> = {
  "no matching time window": "No matching time window.",
  "horizon full": "Horizon full.",
};

function RemedyButton({ task }: { task: Task }): ReactNode {
  const { engine } = useRuntime();
  const actions = useTaskActions();
  const records = useDeferredValue(
    useEngineState((state) => state.records),
    null,
  );
  const remedy = records && firstRemedy(records, task.id, engine.context());
  if (!remedy) return null;
  return (
    <Button
      variant="secondary"
      label={remedy.label}
      onPress={() => actions.move(task, remedy.edit)}
    />
  );
}

export function UnscheduledCard({ task, rest }: { task: Task; rest: Unscheduled }): ReactElement {
  const why = useEngineState(({ outlook }) => whyUnscheduled(outlook, task.id));
  return (
    <Card className="gap-2.5">
      <TaskHeadline task={task}>
        <AppText variant="label" tone="quiet" weight="bold">
          {REASONS[rest.reason]}
        </AppText>{" "}
        {why}
      </TaskHeadline>
      <View className="flex-row flex-wrap gap-2">
        <RemedyButton key={task.id} task={task} />
        <Button
          variant="secondary"
          label="Edit windows"
          onPress={() => router.push("/settings/windows", { withAnchor: true })}
        />
      </View>
    </Card>
  );
}
