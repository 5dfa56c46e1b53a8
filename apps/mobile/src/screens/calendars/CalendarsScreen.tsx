import { MAX_CALENDAR_BYTES } from "@hourfern/core/text";
import { useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { FileReadingStatus } from "@/components/FileReadingStatus";
import { Screen } from "@/components/Screen";
import { useFileReader } from "@/lib/use-file-reader";
import { importCalendarFile, type ImportedCalendar } from "@/state/calendars/import-file";
import { useRuntime } from "@/state/runtime-context";

import { Appointments } from "./Appointments";
import { CalendarFiles } from "./CalendarFiles";
import { ImportedNotice } from "./ImportedNotice";
import { OtherDevices } from "./OtherDevices";
import { PhoneCalendars } from "./PhoneCalendars";

export function CalendarsScreen(): ReactNode {
  const { engine } = useRuntime();
  const { pick, progress, error } = useFileReader(MAX_CALENDAR_BYTES);
  const [imported, setImported] = useState<ImportedCalendar | null>(null);
  const isReading = progress !== null;

  function importFile(replacing?: string): void {
    pick(async (file, onProgress) =>
      setImported(await importCalendarFile(engine, file, replacing, onProgress)),
    );
  }

  const footer =
    isReading || error ? (
      <FileReadingStatus progress={progress} error={error} />
    ) : (
      imported && <ImportedNotice {...imported} />
    );

  return (
    <Screen title="Calendars" back="/settings" footer={footer}>
      <AppText variant="label" tone="quiet">
        Your tasks are planned around everything here.
      </AppText>
      <Appointments />
      <PhoneCalendars />
      <OtherDevices />
      <CalendarFiles
        onImport={isReading ? undefined : importFile}
        onRemoved={() => setImported(null)}
      />
    </Screen>
  );
}
