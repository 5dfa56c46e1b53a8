import type { IsoDate } from "@hourfern/core/time";
import type { ReactNode } from "react";

import { Picker } from "./date-time/Picker";
import { Field, type FieldProps } from "./Field";

interface Props extends FieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  min?: IsoDate;
}

export function DateField({ value, onChange, min, ...field }: Props): ReactNode {
  return (
    <Field {...field}>
      <Picker
        mode="date"
        label={field.label}
        value={value}
        onChange={onChange}
        min={min}
        isInvalid={Boolean(field.error)}
      />
    </Field>
  );
}
