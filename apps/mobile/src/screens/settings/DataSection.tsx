import { router } from "expo-router";
import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useExport } from "@/lib/use-export";
import { useRestore } from "@/lib/use-restore";

export function DataSection(): ReactNode {
  const exportData = useExport();
  const { restore, error } = useRestore();
  return (
    <>
      <RowGroup title="Your data">
        <Row
          icon="enter-outline"
          label="Import tasks"
          hint="From another app or a spreadsheet"
          onPress={() => router.push("/settings/import")}
        />
        <Row
          icon="share-outline"
          label="Export all data"
          value="JSON"
          onPress={() => void exportData("everything")}
        />
        <Row
          icon="grid-outline"
          label="Export tasks"
          value="CSV"
          onPress={() => void exportData("tasks")}
        />
        <Row
          icon="calendar-outline"
          label="Export the plan"
          value="iCalendar"
          onPress={() => void exportData("plan")}
        />
        <Row icon="arrow-undo-outline" label="Restore from an export" onPress={restore} />
      </RowGroup>
      {error ? (
        <Notice role="alert" tone="risk" title="Nothing was restored" message={error} />
      ) : null}
    </>
  );
}
