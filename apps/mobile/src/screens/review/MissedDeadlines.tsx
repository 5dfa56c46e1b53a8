import type { Task } from "@hourfern/core/records";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/components/Row";
import { ShortList } from "@/components/ShortList";
import { useOpenTask } from "@/lib/navigation";

import { Panel } from "./Panel";

export function MissedDeadlines({ tasks }: { tasks: readonly Task[] }): ReactNode {
  const openTask = useOpenTask();
  if (tasks.length === 0) return null;
  return (
    <Panel title="Missed deadlines" count={tasks.length}>
      <View className="-mb-2">
        <ShortList items={tasks}>
          {(task) => (
            <Row
              key={task.id}
              icon="flag-outline"
              label={task.title}
              value={task.status === "done" ? "Done late" : "Still open"}
              onPress={() => openTask(task.id)}
              className="border-t border-border"
            />
          )}
        </ShortList>
      </View>
    </Panel>
  );
}
