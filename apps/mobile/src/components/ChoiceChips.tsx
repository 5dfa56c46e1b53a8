import type { ReactNode } from "react";

import { Chip } from "./Chip";
import { Field, type FieldProps } from "./Field";
import { RadioGroup, type ChoiceProps } from "./RadioGroup";

interface Props<Value> extends ChoiceProps<Value>, FieldProps {
  /** Whether the chips stretch to fill their line. */
  fill?: boolean;
}

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  fill = true,
  ...field
}: Props<Value>): ReactNode {
  return (
    <Field {...field}>
      <RadioGroup aria-label={field.label} className="flex-row flex-wrap gap-x-1.5">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            tight={fill}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            className={`min-w-[44px] ${fill ? "grow" : ""}`}
          />
        ))}
      </RadioGroup>
    </Field>
  );
}
