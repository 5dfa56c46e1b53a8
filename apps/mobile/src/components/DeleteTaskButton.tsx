import type { Task } from "@hourfern/core/records";
import { hasFollowing, removeTask, type Scope } from "@hourfern/core/task-editing";
import { useState, type ReactNode } from "react";

import { confirm, showToast } from "@/lib/overlays";
import { useRuntime } from "@/state/runtime-context";

import { Button } from "./Button";
import { ScopeSheet } from "./ScopeSheet";

interface Props {
  task: Task;
  onDeleted: () => void;
}

export function DeleteTaskButton({ task: { id, title }, onDeleted }: Props): ReactNode {
  const { engine } = useRuntime();
  const [asksScope, setAsksScope] = useState(false);

  const remove = (scope: Scope): void => {
    // Another device may have deleted it while the question was open.
    const isThere = engine.store.getState().records.task.get(id)?.deleted === false;
    if (isThere) engine.edit(removeTask(id, scope));
    showToast({ message: `Deleted “${title}”` });
    onDeleted();
  };

  const ask = async (): Promise<void> => {
    if (hasFollowing(engine.store.getState().records, id)) return setAsksScope(true);
    const confirmed = await confirm({
      title: "Delete this task?",
      message: `“${title}” will be gone for good.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (confirmed) remove("one");
  };

  return (
    <>
      <Button variant="danger" icon="trash-outline" label="Delete" onPress={() => void ask()} />
      {asksScope && (
        <ScopeSheet
          destructive
          title="Delete a repeating task"
          message="This can’t be undone. The ones you have finished stay under Done."
          onChoose={remove}
          onClose={() => setAsksScope(false)}
        />
      )}
    </>
  );
}
