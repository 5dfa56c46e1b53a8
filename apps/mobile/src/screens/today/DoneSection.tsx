import type { DoneEntry } from "@hourfern/core/agenda";
import { reopenBlock } from "@hourfern/core/tasks";
import { useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { ContextChip } from "@/components/Badge";
import { SectionHeading } from "@/components/SectionHeading";
import { ShortList } from "@/components/ShortList";
import { TaskCard } from "@/components/TaskCard";
import { useFormat } from "@/lib/use-format";
import { useTaskActions } from "@/state/task-actions";

import { AnimatedRow } from "./AnimatedRow";

function DoneRow({ entry: { task, part, doneAt } }: { entry: DoneEntry }): ReactNode {
  const actions = useTaskActions();
  const format = useFormat();
  return (
    <TaskCard
      task={task}
      checked
      tickLabel={`Done: ${task.title}`}
      onTick={() =>
        part
          ? actions.run(reopenBlock(part.id), `One part of “${task.title}” reopened`)
          : actions.reopen(task)
      }
    >
      <AppText variant="label" tone="quiet">
        {`${part ? "One part done" : "Done"} at ${format.time(doneAt)}`}
      </AppText>
      <ContextChip context={task.context} />
    </TaskCard>
  );
}

export function DoneSection({ entries }: { entries: readonly DoneEntry[] }): ReactNode {
  const [expanded, setExpanded] = useState(false);
  if (entries.length === 0) return null;
  return (
    <>
      <AnimatedRow>
        <SectionHeading
          title="Done"
          count={entries.length}
          expanded={expanded}
          onToggle={() => setExpanded(!expanded)}
        />
      </AnimatedRow>
      {expanded && (
        <ShortList items={entries} atFirst={10}>
          {(entry) => (
            <AnimatedRow key={entry.key}>
              <DoneRow entry={entry} />
            </AnimatedRow>
          )}
        </ShortList>
      )}
    </>
  );
}
