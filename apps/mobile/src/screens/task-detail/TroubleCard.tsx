import { remediesFor, riskOf, whyUnscheduled } from "@hourfern/core/advice";
import type { Task } from "@hourfern/core/records";
import { router } from "expo-router";
import { useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { datedLabel } from "@/lib/task-labels";
import { useEditContext } from "@/lib/use-edit-context";
import { useFormat } from "@/lib/use-format";
import { useEngineState } from "@/state/runtime-context";
import { useTaskActions } from "@/state/task-actions";

function Remedies({ task }: { task: Task }): ReactNode {
  const actions = useTaskActions();
  // Each remedy costs a trial replan, so they follow once the screen has painted.
  const current = {
    records: useEngineState((state) => state.records),
    context: useEditContext(),
    id: task.id,
  };
  const tried = useDeferredValue<typeof current | null>(current, null);
  const remedies = tried && remediesFor(tried.records, tried.id, tried.context);
  if (!remedies) return <View className="h-[44px]" />;

  if (remedies.length === 0) {
    return task.atRisk ? (
      <Button
        variant="secondary"
        label="Change deadline"
        onPress={() => router.push(`/editor?id=${task.id}&field=deadline`)}
      />
    ) : (
      <Button
        variant="secondary"
        label="Edit windows"
        onPress={() => router.navigate("/settings/windows")}
      />
    );
  }
  const outcome = `“${task.title}” ${task.atRisk ? "is no longer at risk" : "is now planned"}`;
  return remedies.map(({ kind, label, edit }) => (
    <Button
      key={kind}
      variant="secondary"
      label={label}
      onPress={() => actions.run(edit, outcome)}
    />
  ));
}

/** For a task that is at risk or unscheduled: by how much, why, and what would help. */
export function TroubleCard({ task }: { task: Task }): ReactNode {
  const format = useFormat();
  const outlook = useEngineState((state) => state.outlook);
  const risk = riskOf(outlook, task.id);
  if (risk && task.deadline) {
    const due = datedLabel("deadline", task.deadline, format, { inSentence: true });
    return (
      <Notice tone="risk" title={risk.sentence} message={`Due ${due}. ${risk.cause}`}>
        <Remedies task={task} />
      </Notice>
    );
  }
  const unscheduled = outlook.unscheduled.find(({ taskId }) => taskId === task.id);
  return (
    unscheduled && (
      <Notice
        tone="quiet"
        title={`Unscheduled: ${unscheduled.reason}`}
        message={whyUnscheduled(outlook, task.id) ?? undefined}
      >
        <Remedies task={task} />
      </Notice>
    )
  );
}
