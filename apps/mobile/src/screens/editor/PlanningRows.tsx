import type { Task } from "@hourfern/core/records";
import { useState, type ReactNode } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { ToggleRow } from "@/components/ToggleRow";

import { DatedRow } from "./DatedRow";
import { RepeatRow } from "./RepeatRow";
import type { TaskForm } from "./use-task-form";
import { WaitsForRow } from "./WaitsForRow";

interface Props {
  task: Task | null;
  form: TaskForm;
  opensDeadline: boolean;
}

export function PlanningRows({
  task,
  form: { draft, errors, set },
  opensDeadline,
}: Props): ReactNode {
  // Until the user folds or unfolds them, the rarer rows appear as soon as one is in use.
  const [showsMore, setShowsMore] = useState<boolean | null>(null);
  const usesMore =
    draft.repeat !== null || draft.notBefore !== null || draft.afterTaskIds.length > 0;
  if (usesMore && showsMore === null) setShowsMore(true);

  return (
    <RowGroup flat className="mt-1">
      <DatedRow
        field="deadline"
        value={draft.deadline}
        error={errors.deadline}
        startsOpen={opensDeadline}
        onChange={(deadline) => set({ deadline })}
      />
      <ToggleRow
        icon="cut-outline"
        label="Can be split"
        hint={draft.splittable ? "Into parts of at least 15 min" : undefined}
        value={draft.splittable}
        onChange={(splittable) => set({ splittable })}
      />
      <Row
        icon="options-outline"
        label="More"
        value={showsMore ? undefined : "Repeat, start, order"}
        expanded={showsMore === true}
        onPress={() => setShowsMore(!showsMore)}
      />
      {showsMore && (!task || task.status === "open") && (
        <RepeatRow draft={draft} onChange={(repeat) => set({ repeat })} />
      )}
      {showsMore && (
        <DatedRow
          field="notBefore"
          value={draft.notBefore}
          error={errors.notBefore}
          onChange={(notBefore) => set({ notBefore })}
        />
      )}
      {showsMore && (
        <WaitsForRow
          taskId={task?.id}
          value={draft.afterTaskIds}
          error={errors.afterTaskIds}
          onChange={(afterTaskIds) => set({ afterTaskIds })}
        />
      )}
    </RowGroup>
  );
}
