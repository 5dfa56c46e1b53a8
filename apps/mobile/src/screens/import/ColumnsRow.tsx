import type { ColumnField, Columns } from "@hourfern/core/imports";
import { asTitle } from "@hourfern/core/text";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { PickerSheet } from "@/components/PickerSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";

const LABELS: Record<ColumnField, string> = {
  title: "Title",
  notes: "Notes",
  deadline: "Deadline",
  deadlineTime: "Time of deadline",
  notBefore: "Earliest start",
  durationMin: "Duration",
  priority: "Priority",
  importance: "Importance",
  context: "Context",
  repeat: "Repeat",
  splittable: "Splittable",
  status: "Status",
  done: "Completed",
};
const FIELDS = Object.keys(LABELS) as ColumnField[];
const NO_COLUMN = { value: "", label: "No column" };

interface Props {
  header: readonly string[];
  columns: Columns;
  onChange: (columns: Columns) => void;
}

/** Shows which of a spreadsheet's columns each field is read from, and lets the user correct it. */
export function ColumnsRow({ header, columns, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [picking, setPicking] = useState<ColumnField | null>(null);
  const options = header.map((name, index) => ({
    value: String(index),
    label: asTitle(name) || `Column ${index + 1}`,
  }));
  const optionOf = (field: ColumnField): typeof NO_COLUMN =>
    options[columns[field] ?? -1] ?? NO_COLUMN;
  const used = options.filter((option) => FIELDS.map(optionOf).includes(option));

  function pick(field: ColumnField, value: string): void {
    onChange({ ...columns, [field]: value === NO_COLUMN.value ? undefined : Number(value) });
    setPicking(null);
  }

  return (
    <>
      <Row
        icon="grid-outline"
        label="Columns"
        value={`${used.length} of ${header.length} used`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Columns"
        onClose={() => setIsOpen(false)}
        footer={<Button large label="Done" onPress={() => setIsOpen(false)} />}
      >
        <RowGroup flat>
          {FIELDS.map((field) => (
            <Row
              key={field}
              label={LABELS[field]}
              value={optionOf(field).label}
              onPress={() => setPicking(field)}
            />
          ))}
        </RowGroup>
        {picking && (
          <PickerSheet
            title={`Column for ${LABELS[picking].toLowerCase()}`}
            searchLabel="Search columns"
            options={[NO_COLUMN, ...options]}
            selected={[optionOf(picking).value]}
            onPick={(value) => pick(picking, value)}
            onClose={() => setPicking(null)}
          />
        )}
      </Sheet>
    </>
  );
}
