import { DURATION_STEP_MIN, MAX_DURATION_MIN } from "@hourfern/core/records";
import { formatDuration } from "@hourfern/core/time";
import { useState, type ReactNode } from "react";

import { ChoiceChips } from "@/components/ChoiceChips";
import { NumberField } from "@/components/NumberField";

const PRESETS = [15, 30, 60, 120];
const OPTIONS = [
  ...PRESETS.map((value) => ({ value, label: formatDuration(value) })),
  { value: null, label: "Other" },
];
const LIMITS = `Up to ${MAX_DURATION_MIN}, in steps of ${DURATION_STEP_MIN}`;

interface Props {
  value: number;
  error?: string;
  autoFocus: boolean;
  onChange: (minutes: number) => void;
  onSubmit: () => void;
}

export function DurationField({ value, error, autoFocus, onChange, onSubmit }: Props): ReactNode {
  const [choseOther, setChoseOther] = useState(autoFocus);
  const isOther = choseOther || !PRESETS.includes(value);
  return (
    <>
      <ChoiceChips<number | null>
        label="Duration"
        options={OPTIONS}
        value={isOther ? null : value}
        onChange={(minutes) => {
          setChoseOther(minutes === null);
          if (minutes !== null) onChange(minutes);
        }}
      />
      {isOther && (
        <NumberField
          label="Duration in minutes"
          hint={
            value > 60 && value <= MAX_DURATION_MIN ? `That is ${formatDuration(value)}` : LIMITS
          }
          value={value}
          error={error}
          autoFocus={choseOther}
          // The field stays when 150 passes through the preset 15.
          onFocus={() => setChoseOther(true)}
          onChange={onChange}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
