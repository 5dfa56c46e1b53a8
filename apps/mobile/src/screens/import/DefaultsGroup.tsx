import type { ImportDefaults, KeyedTask } from "@hourfern/core/imports";
import { formatDuration } from "@hourfern/core/time";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ChoiceChips } from "@/components/ChoiceChips";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { CONTEXT_OPTIONS, countOf } from "@/lib/labels";
import { IMPORTANCE_OPTIONS, PRIORITY_OPTIONS } from "@/lib/task-labels";

interface Choice {
  field: keyof ImportDefaults;
  label: string;
  options: readonly { value: string | number; label: string }[];
}

const DURATION_OPTIONS = [15, 30, 45, 60, 120].map((value) => ({
  value,
  label: formatDuration(value),
}));

const CHOICES: Choice[] = [
  { field: "context", label: "Context", options: CONTEXT_OPTIONS },
  { field: "durationMin", label: "Duration", options: DURATION_OPTIONS },
  { field: "priority", label: "Priority", options: PRIORITY_OPTIONS },
  { field: "importance", label: "Importance", options: IMPORTANCE_OPTIONS },
];

interface Props {
  tasks: readonly KeyedTask[];
  defaults: ImportDefaults;
  onChange: (defaults: ImportDefaults) => void;
}

export function DefaultsGroup({ tasks, defaults, onChange }: Props): ReactNode {
  const [open, setOpen] = useState<Choice["field"] | null>(null);
  const needed = CHOICES.map((choice) => ({
    ...choice,
    count: tasks.filter(({ draft }) => !(choice.field in draft)).length,
  })).filter(({ count }) => count > 0);
  if (needed.length === 0) return null;

  return (
    <RowGroup title="Defaults for what the file lacks">
      {needed.map(({ field, label, options, count }) => (
        <View key={field}>
          <Row
            label={`${label} of ${countOf(count, "task")}`}
            value={options.find(({ value }) => value === defaults[field])?.label}
            expanded={open === field}
            onPress={() => setOpen(open === field ? null : field)}
          />
          {open === field && (
            <ChoiceChips
              hideLabel
              label={label}
              options={options}
              value={defaults[field]}
              onChange={(value) => onChange({ ...defaults, [field]: value })}
              className="pb-2"
            />
          )}
        </View>
      ))}
    </RowGroup>
  );
}
