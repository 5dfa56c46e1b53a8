import { WEEKDAYS } from "@hourfern/core/hours";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "@/lib/use-format";

import { Chip } from "./Chip";
import { Field, type FieldProps } from "./Field";

interface Props extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ value, onChange, ...field }: Props): ReactNode {
  const format = useFormat();
  const toggle = (toggled: number): void =>
    onChange(WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-x-1">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            tight
            label={format.weekday(weekday)}
            aria-label={format.weekday(weekday, "long")}
            selected={value.includes(weekday)}
            onPress={() => toggle(weekday)}
            className="grow"
          />
        ))}
      </View>
    </Field>
  );
}
