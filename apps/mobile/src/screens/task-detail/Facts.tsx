import type { Task } from "@hourfern/core/records";
import { describeRepeat, repeatOf } from "@hourfern/core/repeats";
import { tasksAmong } from "@hourfern/core/task-list";
import type { ReactNode } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useOpenTask } from "@/lib/navigation";
import { datedLabel, statusLabel } from "@/lib/task-labels";
import { useFormat } from "@/lib/use-format";
import { useEngineState } from "@/state/runtime-context";

export function Facts({ task }: { task: Task }): ReactNode {
  const format = useFormat();
  const openTask = useOpenTask();
  const records = useEngineState((state) => state.records);
  const repeat = repeatOf(records, task);
  const status =
    task.status === "done" && task.completedAt
      ? `Done ${format.dayTime(task.completedAt, { inSentence: true })}`
      : statusLabel(task);

  return (
    <RowGroup>
      <Row icon="ellipse-outline" label="Status" value={status} />
      <Row
        icon="flag-outline"
        label="Deadline"
        value={task.deadline ? datedLabel("deadline", task.deadline, format) : "None"}
      />
      <Row icon="cut-outline" label="Can be split" value={task.splittable ? "Yes" : "No"} />
      {task.notBefore && (
        <Row
          icon="play-outline"
          label="Earliest start"
          value={datedLabel("notBefore", task.notBefore, format)}
        />
      )}
      {repeat && (
        <Row
          icon="repeat-outline"
          label="Repeat"
          value={describeRepeat(repeat, format.date)}
          hint={
            task.covers > 1
              ? `Covers ${task.covers}: this one and ${task.covers - 1} missed`
              : undefined
          }
        />
      )}
      {tasksAmong(records, task.afterTaskIds).map((awaited) => (
        <Row
          key={awaited.id}
          icon="git-commit-outline"
          label={awaited.status === "open" ? "Waits for" : "Waited for"}
          value={awaited.title}
          onPress={() => openTask(awaited.id)}
        />
      ))}
    </RowGroup>
  );
}
