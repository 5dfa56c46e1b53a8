import { useState, type ReactNode } from "react";

import { fieldBox } from "../Field";
import type { PickerProps } from "./picker-props";

/** The browser's own date or time input, which can be typed into as well. */
export function Picker({ mode, label, value, onChange, min, isInvalid }: PickerProps): ReactNode {
  // Half-typed input reads as empty or as the year 0002. It stays here until it is a real value.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const take = (typed: string): void => {
    const isFinished = typed !== "" && !(mode === "date" && typed.startsWith("0"));
    setUnfinished(isFinished ? null : typed);
    if (isFinished) onChange(typed);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={unfinished ?? value ?? ""}
      min={min}
      max={mode === "date" ? "9999-12-31" : undefined}
      onChange={(event) => take(event.target.value)}
      onBlur={() => setUnfinished(null)}
      className={`w-full min-w-0 font-regular text-body text-ink ${fieldBox(isInvalid)}`}
    />
  );
}
