import type { SlippingTask } from "@hourfern/core/review";
import { updateTask } from "@hourfern/core/tasks";
import { formatDuration } from "@hourfern/core/time";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ShortList } from "@/components/ShortList";
import { TaskHeadline } from "@/components/TaskHeadline";
import { useTaskActions } from "@/state/task-actions";

import { Panel } from "./Panel";

function SlippingRow({ task, canSplit, longerMin }: SlippingTask): ReactElement {
  const actions = useTaskActions();
  const button = (label: string, onPress: () => void): ReactElement => (
    <Button
      variant="secondary"
      label={label}
      aria-label={`${label} ${task.title}`}
      onPress={onPress}
    />
  );
  return (
    <View className="gap-2 border-t border-border pt-2.5">
      <TaskHeadline task={task}>
        {`Rescheduled ${task.rescheduleCount} times · ${formatDuration(task.durationMin)}`}
        {task.splittable && " · Can be split"}
      </TaskHeadline>
      <View className="flex-row flex-wrap gap-2">
        {canSplit &&
          button("Split", () =>
            actions.run(
              updateTask(task.id, { splittable: true }),
              `“${task.title}” can now be split`,
            ),
          )}
        {longerMin !== null &&
          button("Lengthen", () =>
            actions.run(
              updateTask(task.id, { durationMin: longerMin }),
              `“${task.title}” now gets ${formatDuration(longerMin)}`,
            ),
          )}
        {button("Archive", () => actions.archive(task))}
      </View>
    </View>
  );
}

export function SlippingTasks({ slipping }: { slipping: readonly SlippingTask[] }): ReactElement {
  return (
    <Panel title="Tasks that keep slipping" count={slipping.length || undefined}>
      {slipping.length === 0 && (
        <AppText variant="label" tone="quiet">
          None. A task shows here once it has been rescheduled twice.
        </AppText>
      )}
      <ShortList items={slipping}>
        {(item) => <SlippingRow key={item.task.id} {...item} />}
      </ShortList>
    </Panel>
  );
}
