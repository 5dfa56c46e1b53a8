import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { closeTaskPanel, useSelectedTaskId } from "@/lib/navigation";
import { TaskPanel } from "@/screens/task-detail/TaskPanel";
import { sizes } from "@/theme";

export function DetailPanel(): ReactNode {
  const taskId = useSelectedTaskId();
  const { top, right, bottom } = useSafeAreaInsets();
  // Clearing the device removes the tabs, and the task must not outlive them.
  useEffect(() => closeTaskPanel, []);

  if (taskId === null) return null;
  return (
    <View
      role="complementary"
      aria-label="Task details"
      className="border-l border-border bg-panel"
      style={{
        width: sizes.detailPanel + right,
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
      }}
    >
      <TaskPanel key={taskId} taskId={taskId} onClose={closeTaskPanel} />
    </View>
  );
}
