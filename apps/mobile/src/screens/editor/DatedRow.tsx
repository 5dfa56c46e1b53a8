import type { Instant } from "@hourfern/core/time";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Row";
import { datedLabel, type DatedField } from "@/lib/task-labels";
import { useFormat } from "@/lib/use-format";

import { DatedSheet } from "./DatedSheet";

const ROWS = {
  deadline: { icon: "flag-outline", label: "Deadline", unset: "None" },
  notBefore: { icon: "play-outline", label: "Earliest start", unset: "Any time" },
} as const;

interface Props {
  field: DatedField;
  value: Instant | null;
  error?: string;
  startsOpen?: boolean;
  onChange: (value: Instant | null) => void;
}

export function DatedRow({ error, startsOpen = false, ...picked }: Props): ReactNode {
  const format = useFormat();
  const [isOpen, setOpen] = useState(startsOpen);
  const { icon, label, unset } = ROWS[picked.field];
  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={picked.value ? datedLabel(picked.field, picked.value, format) : unset}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <FieldError message={error} />
      {isOpen && <DatedSheet title={label} onClose={() => setOpen(false)} {...picked} />}
    </>
  );
}
