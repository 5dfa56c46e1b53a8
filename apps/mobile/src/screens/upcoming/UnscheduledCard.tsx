import { firstRemedy, whyUnscheduled } from "@hourfern/core/advice";
import type { Unscheduled } from "@hourfern/core/planner";
import type { Task } from "@hourfern/core/records";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { TaskHeadline } from "@/components/TaskHeadline";
import { useDebouncedResult } from "@/lib/use-debounced-result";
import { useEngineState, useRuntime } from "@/state/runtime-context";
import { useTaskActions } from "@/state/task-actions";

const REASONS: Record<Unscheduled["reason"], string> = {
  "no matching time window": "No matching time window.",
  "horizon full": "Horizon full.",
};

/** Finding the remedy takes trial replans, so a card that only scrolls past never does it. */
function RemedyButtons({ task }: { task: Task }): ReactNode {
  const { engine } = useRuntime();
  const actions = useTaskActions();
  const records = useEngineState((state) => state.records);
  const remedy = useDebouncedResult(records, (debouncedRecords) =>
    firstRemedy(debouncedRecords, task.id, engine.context()),
  );
  if (remedy === undefined) return null;
  return (
    <>
      {remedy && (
        <Button
          variant="secondary"
          label={remedy.label}
          onPress={() => actions.move(task, remedy.edit)}
        />
      )}
      <Button
        variant="secondary"
        label="Edit windows"
        onPress={() => router.push("/settings/windows", { withAnchor: true })}
      />
    </>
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
      <View className="min-h-[44px] flex-row flex-wrap gap-2">
        <RemedyButtons key={task.id} task={task} />
      </View>
    </Card>
  );
}
