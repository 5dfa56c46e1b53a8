import type { ComponentProps, ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField } from "./TextField";

interface Props<Values extends FieldValues, Parsed> extends ComponentProps<typeof TextField> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field that takes its value and its error from a form. */
export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
