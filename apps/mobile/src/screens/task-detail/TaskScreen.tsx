import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MissingTask } from "@/components/MissingTask";
import { Screen } from "@/components/Screen";
import { goBack } from "@/lib/navigation";

import { EditButton, MainAction } from "./TaskButtons";
import { TaskDetail } from "./TaskDetail";
import { useTask } from "./use-task";

const leave = (): void => goBack("/tasks");

export function TaskScreen(): ReactNode {
  const task = useTask(useLocalSearchParams<{ id: string }>().id);
  if (!task) {
    return (
      <Screen title="Task" back="/tasks">
        <MissingTask onLeave={leave} />
      </Screen>
    );
  }
  return (
    <Screen
      hideTitle
      title={task.title}
      back="/tasks"
      actions={<EditButton task={task} />}
      footer={<MainAction task={task} />}
    >
      <TaskDetail task={task} headingLevel={1} onDeleted={leave} />
    </Screen>
  );
}
