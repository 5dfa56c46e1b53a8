import type { WallTime } from "@hourfern/core/time";
import type { ReactNode } from "react";

import { Picker } from "./date-time/Picker";
import { Field, type FieldProps } from "./Field";

interface Props extends FieldProps {
  value: WallTime | null;
  onChange: (time: WallTime) => void;
  /** For the end of something, midnight means the end of the day: "24:00". */
  isEnd?: boolean;
}

export function TimeField({ value, onChange, isEnd, ...field }: Props): ReactNode {
  return (
    <Field hint={value === "24:00" ? "The end of the day" : undefined} {...field}>
      <Picker
        mode="time"
        label={field.label}
        value={value === "24:00" ? "00:00" : value}
        onChange={(time) => onChange(isEnd && time === "00:00" ? "24:00" : time)}
        isInvalid={Boolean(field.error)}
      />
    </Field>
  );
}
