import type { RepeatRule } from "@hourfern/core/records";
import { addDays, type IsoDate } from "@hourfern/core/time";
import type { ReactNode } from "react";

import { ChoiceChips } from "../ChoiceChips";
import { DateField } from "../DateField";
import { NumberField } from "../NumberField";

type End = Pick<RepeatRule, "until" | "count">;

interface Props extends End {
  startDate: IsoDate;
  countError?: string;
  onChange: (end: End) => void;
}

const ENDS = [
  { value: "open", label: "No end" },
  { value: "until", label: "On a date" },
  { value: "count", label: "After…" },
] as const;

export function RepeatEnd({ until, count, startDate, countError, onChange }: Props): ReactNode {
  const suggested = {
    open: { until: null, count: null },
    until: { until: until ?? addDays(startDate, 28), count: null },
    count: { until: null, count: count ?? 10 },
  };
  const limit = until === null ? "count" : "until";
  return (
    <>
      <ChoiceChips<keyof typeof suggested>
        label="Ends"
        options={ENDS}
        value={until === null && count === null ? "open" : limit}
        onChange={(end) => onChange(suggested[end])}
      />
      {until !== null && (
        <DateField
          label="Last date"
          value={until}
          min={startDate}
          onChange={(date) => onChange({ until: date, count })}
        />
      )}
      {count !== null && (
        <NumberField
          label="Number of repeats"
          value={count}
          error={countError}
          onChange={(times) => onChange({ until, count: times })}
        />
      )}
    </>
  );
}
