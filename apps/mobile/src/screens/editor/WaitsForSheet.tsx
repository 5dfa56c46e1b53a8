import { InputError } from "@hourfern/core/records";
import { attempt } from "@hourfern/core/task-editing";
import { listTasks, tasksAmong } from "@hourfern/core/task-list";
import { updateTask } from "@hourfern/core/tasks";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { PickerSheet } from "@/components/PickerSheet";
import { CONTEXT_LABELS } from "@/lib/labels";
import { useEngineState, useRuntime } from "@/state/runtime-context";

export interface WaitsForProps {
  taskId: string | undefined;
  value: readonly string[];
  onChange: (taskIds: string[]) => void;
}

export function WaitsForSheet({
  taskId,
  value,
  onChange,
  onClose,
}: WaitsForProps & { onClose: () => void }): ReactNode {
  const { engine } = useRuntime();
  const records = useEngineState((state) => state.records);
  const [refusal, setRefusal] = useState<string | null>(null);

  // Those chosen earlier come first, finished ones too, and no row moves while the sheet is open.
  const [leading] = useState(value);
  const tasks = new Set([
    ...tasksAmong(records, leading),
    ...listTasks(records, "all").map(({ task }) => task),
  ]);
  const options = [...tasks]
    .filter(({ id }) => id !== taskId)
    .map(({ id, title, context }) => ({ value: id, label: title, hint: CONTEXT_LABELS[context] }));

  const toggle = (id: string): void => {
    const next = value.includes(id) ? value.filter((other) => other !== id) : [...value, id];
    const tried =
      taskId &&
      attempt(() => updateTask(taskId, { afterTaskIds: next })(records, engine.context()));
    const refused = tried instanceof InputError ? tried.message : null;
    setRefusal(refused);
    if (!refused) onChange(next);
  };

  return (
    <PickerSheet
      title="Waits for"
      searchLabel="Search tasks to wait for"
      options={options}
      selected={value}
      isMultiSelect
      onPick={toggle}
      onClose={onClose}
      footer={
        <>
          <FieldError message={refusal} />
          <Button large label="Done" onPress={onClose} />
        </>
      }
    />
  );
}
