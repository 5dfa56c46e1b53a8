import type { ReactNode } from "react";

import { BareInput, type InputProps } from "./BareInput";
import { Field, fieldBox, type FieldProps } from "./Field";

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  ...input
}: FieldProps & InputProps): ReactNode {
  const isInvalid = Boolean(error);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} className={className}>
      <BareInput
        aria-label={label}
        aria-invalid={isInvalid}
        className={`py-3 ${fieldBox(isInvalid)}`}
        {...input}
      />
    </Field>
  );
}
