import type { Task } from "@hourfern/core/records";
import { blocksOfTask } from "@hourfern/core/task-list";
import { useState, type ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeading } from "@/components/SectionHeading";
import { useFormat } from "@/lib/use-format";
import { useEngineState } from "@/state/runtime-context";

const STATES = {
  planned: { icon: "time-outline", label: "Planned", tone: "accent" },
  done: { icon: "checkmark-circle-outline", label: "Done", tone: "accent" },
  missed: { icon: "refresh-outline", label: "Missed", tone: "risk" },
  released: { icon: "arrow-redo-outline", label: "Released", tone: "quiet" },
} as const;

const RESCHEDULED = ["Never rescheduled", "Rescheduled once", "Rescheduled twice"];
const SHOWN_AT_FIRST = 6;

export function ScheduleCard({ task: { id, rescheduleCount } }: { task: Task }): ReactNode {
  const format = useFormat();
  const records = useEngineState((state) => state.records);
  const [showsAll, setShowsAll] = useState(false);
  const blocks = blocksOfTask(records, id);
  const shown = showsAll ? blocks : blocks.slice(0, SHOWN_AT_FIRST);

  return (
    <Card padded={false} className="px-3">
      <SectionHeading
        title="Schedule"
        aside={RESCHEDULED[rescheduleCount] ?? `Rescheduled ${rescheduleCount} times`}
        className="pb-2 pt-3"
      />
      <RowGroup flat>
        {blocks.length === 0 && <Row icon="calendar-clear-outline" label="No time planned" />}
        {shown.map((block) => {
          const { icon, ...badge } = STATES[block.state];
          return (
            <Row
              key={block.id}
              icon={icon}
              label={format.dayTimeRange(block.start, block.end)}
              trailing={<Badge {...badge} />}
            />
          );
        })}
        {shown.length < blocks.length && (
          <Row
            tone="accent"
            label={`Show all ${blocks.length}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </Card>
  );
}
