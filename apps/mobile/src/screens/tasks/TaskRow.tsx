import type { Task } from "@hourfern/core/records";
import { describeRepeat, repeatOf } from "@hourfern/core/repeats";
import { dateAt, formatDuration, type Instant } from "@hourfern/core/time";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Badge, ContextChip, CoveredRepeatsBadge, RiskBadge } from "@/components/Badge";
import { TaskCard } from "@/components/TaskCard";
import type { Format } from "@/lib/format";
import { statusLabel } from "@/lib/task-labels";
import { useFormat } from "@/lib/use-format";
import { useEngineState } from "@/state/runtime-context";
import { useTaskActions } from "@/state/task-actions";

interface Props {
  task: Task;
  /** When its first planned block begins. */
  start: Instant | undefined;
}

function whenOf({ task, start }: Props, format: Format): string {
  const dateOf = (when: Instant): string => dateAt(Date.parse(when), format.zone);
  const dayOf = (when: Instant): string => format.day(dateOf(when), { inSentence: true });
  if (start) return format.dayTime(start);
  if (task.status !== "open")
    return `${statusLabel(task)} ${dayOf(task.completedAt ?? task.updatedAt)}`;
  return task.notBefore && dateOf(task.notBefore) > format.today
    ? `From ${dayOf(task.notBefore)}`
    : "Unscheduled";
}

export function TaskRow({ task, start }: Props): ReactNode {
  const actions = useTaskActions();
  const format = useFormat();
  const repeat = useEngineState(({ records }) => repeatOf(records, task));
  const isOpen = task.status === "open";
  return (
    <TaskCard
      task={task}
      checked={!isOpen}
      tickLabel={`${isOpen ? "Done" : "Reopen"}: ${task.title}`}
      onTick={() => (isOpen ? actions.finishTask(task) : actions.reopen(task))}
    >
      <AppText variant="label" tone="quiet" className="max-w-full">
        {whenOf({ task, start }, format)} · {formatDuration(task.durationMin)}
      </AppText>
      <ContextChip context={task.context} />
      {isOpen && task.atRisk && <RiskBadge />}
      {repeat && (
        <Badge tone="quiet" label={describeRepeat({ ...repeat, until: null, count: null })} />
      )}
      {isOpen && <CoveredRepeatsBadge count={task.covers} />}
    </TaskCard>
  );
}
