import { groupWindows } from "@hourfern/core/hours";
import type { TimeWindow } from "@hourfern/core/records";
import type { ReactNode } from "react";

import { useFormat } from "@/lib/use-format";

import { ContextChip } from "../Badge";
import { Row } from "../Row";
import { RowGroup } from "../RowGroup";

interface Props {
  title?: string;
  windows: readonly TimeWindow[];
  /** Gets the windows to edit together, or none for a new one. */
  onOpen: (windows: TimeWindow[]) => void;
}

/** The windows as rows, with the same hours on several days as one. */
export function WindowList({ title, windows, onOpen }: Props): ReactNode {
  const format = useFormat();
  return (
    <RowGroup title={title}>
      {groupWindows(windows).map((group) => (
        <Row
          key={group.context + group.start + group.end}
          label={format.wallRange(group.start, group.end)}
          hint={format.weekdays(group.windows.map(({ weekday }) => weekday))}
          trailing={<ContextChip context={group.context} />}
          chevron
          onPress={() => onOpen(group.windows)}
        />
      ))}
      <Row icon="add" tone="accent" label="Add a window" onPress={() => onOpen([])} />
    </RowGroup>
  );
}
