import { useState, type ReactNode } from "react";

import type { InputProps } from "./BareInput";
import type { FieldProps } from "./Field";
import { TextField } from "./TextField";

interface Props extends FieldProps, Omit<InputProps, "value" | "onChange"> {
  value: number;
  /** Gets NaN for what is no number, so that the form's own rule can name the fault. */
  onChange: (value: number) => void;
}

const numberIn = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

export function NumberField({ value, onChange, ...field }: Props): ReactNode {
  const [typed, setTyped] = useState("");
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      value={Object.is(numberIn(typed), value) ? typed : String(value)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
      {...field}
    />
  );
}
