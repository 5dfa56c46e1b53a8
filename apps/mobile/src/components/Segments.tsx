import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { RadioGroup, type ChoiceProps } from "./RadioGroup";
import { Tappable } from "./Tappable";

/** Switches between two or three ways to do the same thing. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <RadioGroup
      aria-label={label}
      className="flex-row rounded-lg border border-border bg-page p-0.5"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-[44px] flex-1 items-center justify-center rounded-md px-2 ${selected ? "bg-accent" : "bg-page"}`}
          >
            <AppText variant="row" weight="semibold" tone={selected ? "onAccent" : "quiet"}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </RadioGroup>
  );
}
