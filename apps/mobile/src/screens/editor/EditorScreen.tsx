import { EMPTY_TASK_DRAFT } from "@hourfern/core/records";
import { draftOf } from "@hourfern/core/task-editing";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { MissingTask } from "@/components/MissingTask";
import { ModalScreen } from "@/components/ModalScreen";
import { goBack } from "@/lib/navigation";
import { useRuntime } from "@/state/runtime-context";

import { TaskEditor } from "./TaskEditor";

const leave = (): void => goBack("/tasks");

export function EditorScreen(): ReactNode {
  const { id, field } = useLocalSearchParams<{ id?: string; field?: string }>();
  // The records as they were on opening, so that a sync never changes the form under the user.
  const [{ records }] = useState(useRuntime().engine.store.getState);
  if (!id) return <TaskEditor task={null} initial={EMPTY_TASK_DRAFT} />;

  const task = records.task.get(id);
  if (task && !task.deleted) {
    return <TaskEditor key={id} task={task} initial={draftOf(records, task)} opensOn={field} />;
  }
  return (
    <ModalScreen title="Edit task" onClose={leave}>
      <MissingTask onLeave={leave} />
    </ModalScreen>
  );
}
