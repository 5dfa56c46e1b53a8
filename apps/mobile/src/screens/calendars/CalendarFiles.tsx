import { live } from "@hourfern/core/records";
import type { ReactNode } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useEngineState } from "@/state/runtime-context";

import { CalendarRow } from "./CalendarRow";

interface Props {
  /** Missing while a file is being read. */
  onImport?: (replacing?: string) => void;
  onRemoved: () => void;
}

export function CalendarFiles({ onImport, onRemoved }: Props): ReactNode {
  const calendars = useEngineState((state) => state.records.calendar);
  const files = live(calendars).filter(({ source }) => source === "file");
  return (
    <RowGroup
      title="Calendar files"
      footer="A file is read for a year ahead. Importing it again replaces the earlier copy."
    >
      {files.map((file) => (
        <CalendarRow
          key={file.id}
          calendar={file}
          onReplace={() => onImport?.(file.id)}
          onRemoved={onRemoved}
        />
      ))}
      <Row
        icon="add"
        tone="accent"
        label="Import an .ics file"
        disabled={!onImport}
        onPress={() => onImport?.()}
      />
    </RowGroup>
  );
}
