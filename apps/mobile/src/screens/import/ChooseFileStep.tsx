import { MAX_TASK_FILE_BYTES } from "@hourfern/core/text";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FileReadingStatus } from "@/components/FileReadingStatus";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { useFileReader } from "@/lib/use-file-reader";
import { useRuntime } from "@/state/runtime-context";

import { openImport, type PendingImport } from "./open-import";

export function ChooseFileStep({
  onRead,
}: {
  onRead: (pending: PendingImport) => void;
}): ReactNode {
  const { engine } = useRuntime();
  const { pick, progress, error } = useFileReader(MAX_TASK_FILE_BYTES);

  function choose(): void {
    pick(async (file, onProgress) => onRead(await openImport(engine, file, onProgress)));
  }

  return (
    <Screen
      title="Import tasks"
      back="/settings"
      footer={
        <>
          <FileReadingStatus progress={progress} error={error} />
          <Button
            large
            icon="folder-open-outline"
            label="Choose a file"
            busy={progress !== null}
            onPress={choose}
          />
        </>
      }
    >
      <AppText variant="label" tone="quiet">
        Bring your list along. You see what will be added before anything changes.
      </AppText>
      <RowGroup
        title="Files that Hourfern reads"
        footer="The file is read on this device. Finished tasks are left out."
      >
        <Row icon="checkmark-done-outline" label="Todoist" hint="A project exported as CSV" />
        <Row icon="checkmark-circle-outline" label="TickTick" hint="The CSV backup" />
        <Row icon="checkbox-outline" label="Google Tasks" hint="Tasks.json from Google Takeout" />
        <Row
          icon="list-outline"
          label="Apple Reminders, Nextcloud, Thunderbird"
          hint="To-dos in an .ics file"
        />
        <Row
          icon="grid-outline"
          label="Outlook or any spreadsheet"
          hint="A CSV file with a row of column names"
        />
      </RowGroup>
    </Screen>
  );
}
