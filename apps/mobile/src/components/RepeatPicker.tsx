import { repeatRuleSchema, type RepeatRule } from "@hourfern/core/records";
import { weekdayOf, type IsoDate } from "@hourfern/core/time";
import { dequal } from "dequal";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ChoiceChips } from "./ChoiceChips";
import { NumberField } from "./NumberField";
import { RepeatEnd } from "./repeat/RepeatEnd";
import { ToggleRow } from "./ToggleRow";
import { WeekdayChips } from "./WeekdayChips";

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const RHYTHMS = [
  { value: null, label: "Never" },
  { value: "day", label: "Daily" },
  { value: "weekdays", label: "Weekdays" },
  { value: "week", label: "Weekly" },
  { value: "month", label: "Monthly" },
  { value: "year", label: "Yearly" },
] as const;
type Rhythm = (typeof RHYTHMS)[number]["value"];

function rhythmOf(rule: RepeatRule | null): Rhythm {
  return rule && (dequal(rule.weekdays, MONDAY_TO_FRIDAY) ? "weekdays" : rule.unit);
}

function withRhythm(rule: RepeatRule | null, rhythm: Rhythm): RepeatRule | null {
  if (rhythm === null) return null;
  if (rhythm === rhythmOf(rule)) return rule;
  const base = rule ?? repeatRuleSchema.parse({ unit: "day" });
  return rhythm === "weekdays"
    ? { ...base, unit: "week", weekdays: MONDAY_TO_FRIDAY, afterDone: false }
    : { ...base, unit: rhythm, weekdays: [] };
}

interface Props {
  value: RepeatRule | null;
  onChange: (rule: RepeatRule | null) => void;
  /** The date from which the rule counts. */
  startDate: IsoDate;
  allowAfterDone?: boolean;
}

export function RepeatPicker({
  value: rule,
  onChange,
  startDate,
  allowAfterDone,
}: Props): ReactNode {
  const issues = rule && repeatRuleSchema.safeParse(rule).error?.issues;
  const errorOf = (field: keyof RepeatRule): string | undefined =>
    issues?.find(({ path }) => path[0] === field)?.message;
  return (
    <View className="gap-3">
      <ChoiceChips<Rhythm>
        label="Repeat"
        fill={false}
        options={RHYTHMS}
        value={rhythmOf(rule)}
        onChange={(rhythm) => onChange(withRhythm(rule, rhythm))}
      />
      {rule && (
        <>
          {rule.unit === "week" && !rule.afterDone && (
            <WeekdayChips
              label="Repeat on"
              value={rule.weekdays.length > 0 ? rule.weekdays : [weekdayOf(startDate)]}
              onChange={(weekdays) => onChange({ ...rule, weekdays })}
            />
          )}
          <NumberField
            label={`Interval in ${rule.unit}s`}
            value={rule.interval}
            error={errorOf("interval")}
            onChange={(interval) => onChange({ ...rule, interval })}
          />
          {allowAfterDone && (
            <ToggleRow
              label="Count from done"
              hint="The interval starts on the day you finish it."
              value={rule.afterDone}
              onChange={(afterDone) => onChange({ ...rule, afterDone, weekdays: [] })}
            />
          )}
          <RepeatEnd
            until={rule.until}
            count={rule.count}
            startDate={startDate}
            countError={errorOf("count")}
            onChange={(end) => onChange({ ...rule, ...end })}
          />
        </>
      )}
    </View>
  );
}
