import type { DayOrder } from "@hourfern/core/imports";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ChoiceChips } from "@/components/ChoiceChips";

interface Props {
  example: string;
  value: DayOrder | undefined;
  onChange: (order: DayOrder | undefined) => void;
}

export function DateOrderQuestion({ example, value, onChange }: Props): ReactNode {
  return (
    <Card highlighted={value === undefined} className="gap-1">
      <AppText variant="row" weight="semibold" heading={2}>
        What comes first in {example}?
      </AppText>
      <AppText variant="label" tone="quiet">
        The dates in this file can be read in two ways.
      </AppText>
      <ChoiceChips
        hideLabel
        label="Date order"
        options={[
          { value: "dmy", label: "Day first" },
          { value: "mdy", label: "Month first" },
        ]}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
