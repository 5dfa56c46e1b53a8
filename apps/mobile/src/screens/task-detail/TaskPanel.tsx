import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { MissingTask } from "@/components/MissingTask";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollBody } from "@/components/ScrollBody";

import { EditButton, MainAction } from "./TaskButtons";
import { TaskDetail } from "./TaskDetail";
import { useTask } from "./use-task";

/** A task's details beside the list, on wide screens. */
export function TaskPanel({ taskId, onClose }: { taskId: string; onClose: () => void }): ReactNode {
  const task = useTask(taskId);
  if (!task) return <MissingTask onLeave={onClose} />;
  return (
    <View className="flex-1">
      <ScreenHeader
        leading={<IconButton icon="close" label="Close details" onPress={onClose} />}
        actions={<EditButton task={task} />}
      />
      <ScrollBody key={taskId} contentContainerClassName="gap-3 px-[16px] pb-2">
        <TaskDetail task={task} headingLevel={2} onDeleted={onClose} />
      </ScrollBody>
      <View className="p-[16px]">
        <MainAction task={task} />
      </View>
    </View>
  );
}
