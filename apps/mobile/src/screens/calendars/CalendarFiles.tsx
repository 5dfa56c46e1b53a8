import { live } from "@hourfern/core/records";
import { MAX_CALENDAR_BYTES } from "@hourfern/core/text";
import { useState, type ReactNode } from "react";

import { FileReadingStatus } from "@/components/FileReadingStatus";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { countOf } from "@/lib/labels";
import { showToast } from "@/lib/overlays";
import { useFileReader } from "@/lib/use-file-reader";
import { importCalendarFile } from "@/state/calendars/import-file";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { CalendarRow } from "./CalendarRow";

export function CalendarFiles(): ReactNode {
  const { engine } = useRuntime();
  const calendars = useEngineState((state) => state.records.calendar);
  const { pick, progress, error } = useFileReader(MAX_CALENDAR_BYTES);
  const [warnings, setWarnings] = useState<string[]>([]);

  function importFile(replacing?: string): void {
    if (progress !== null) return;
    pick(async (file, onProgress) => {
      setWarnings([]);
      const result = await importCalendarFile(engine, file, replacing, onProgress);
      const verb = result.replaced ? "Replaced" : "Imported";
      showToast({ message: `${verb} “${result.name}”: ${countOf(result.busyCount, "busy time")}` });
      setWarnings(result.warnings);
    });
  }

  return (
    <>
      <RowGroup
        title="Calendar files"
        footer="A file is read for a year ahead. Importing it again replaces the earlier copy."
      >
        {live(calendars)
          .filter(({ source }) => source === "file")
          .map((calendar) => (
            <CalendarRow
              key={calendar.id}
              calendar={calendar}
              onReplace={() => importFile(calendar.id)}
            />
          ))}
        <Row
          icon="add"
          tone="accent"
          label="Import an .ics file"
          disabled={progress !== null}
          onPress={() => importFile()}
        />
      </RowGroup>
      <FileReadingStatus progress={progress} error={error} />
      {warnings.length > 0 && (
        <Notice
          role="alert"
          tone="quiet"
          icon="information-circle-outline"
          message={warnings.join("\n")}
        />
      )}
    </>
  );
}
