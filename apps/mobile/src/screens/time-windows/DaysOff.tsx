import { blockedRanges, type BlockedRange } from "@hourfern/core/hours";
import { changeSettings } from "@hourfern/core/records";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { ToggleRow } from "@/components/ToggleRow";
import { useFormat } from "@/lib/use-format";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { BlockedRangeSheet } from "./BlockedRangeSheet";
import { CountryRow } from "./CountryRow";

export function DaysOff(): ReactNode {
  const { engine } = useRuntime();
  const { today, dateRange } = useFormat();
  const skipHolidays = useEngineState((state) => state.records.settings.skipHolidays);
  const holidaysMissing = useEngineState((state) => state.holidaysMissing);
  const blockedDate = useEngineState((state) => state.records.blockedDate);
  const [editing, setEditing] = useState<BlockedRange | null>(null);

  return (
    <>
      <RowGroup
        title="Days off work"
        footer="No work is planned on these days. Private time stays."
      >
        <ToggleRow
          icon="sparkles-outline"
          label="Treat public holidays as non-work days"
          value={skipHolidays}
          onChange={(isOn) => engine.edit(changeSettings({ skipHolidays: isOn }))}
        />
        <CountryRow />
        {blockedRanges({ blockedDate }, today).map((range) => (
          <Row
            key={range.ids[0]}
            icon="airplane-outline"
            label={range.label || "Time off"}
            value={dateRange(range.first, range.last)}
            onPress={() => setEditing(range)}
          />
        ))}
        <Row
          icon="add"
          tone="accent"
          label="Block dates"
          onPress={() => setEditing({ first: today, last: today, label: "", ids: [] })}
        />
      </RowGroup>
      {holidaysMissing && (
        <Notice
          tone="risk"
          title="The holidays could not be loaded"
          message="Until they are, work may be planned on them."
        >
          <Button variant="secondary" label="Try again" onPress={() => void engine.refresh()} />
        </Notice>
      )}
      {editing && <BlockedRangeSheet range={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
