import {
  addDays,
  dateAt,
  epochAt,
  toInstant,
  wallTimeAt,
  weekdayOf,
  type Instant,
  type IsoDate,
  type WallTime,
} from "@hourfern/core/time";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { ChoiceChips } from "@/components/ChoiceChips";
import { DateField } from "@/components/DateField";
import { Sheet } from "@/components/Sheet";
import { TimeField } from "@/components/TimeField";
import type { Format } from "@/lib/format";
import { DATE_ONLY_TIMES, type DatedField } from "@/lib/task-labels";
import { useFormat } from "@/lib/use-format";

const FRIDAY = 5;
const USUAL_TIMES = ["09:00", "12:00", "17:00"];

function usualDays({ today, weekday }: Format): { value: IsoDate; label: string }[] {
  const untilFriday = FRIDAY - weekdayOf(today);
  return [
    { value: today, label: "Today" },
    { value: addDays(today, 1), label: "Tomorrow" },
    ...(untilFriday > 1
      ? [{ value: addDays(today, untilFriday), label: weekday(FRIDAY, "long") }]
      : []),
    { value: addDays(today, 7), label: "In a week" },
  ];
}

interface Props {
  title: string;
  field: DatedField;
  value: Instant | null;
  onChange: (value: Instant | null) => void;
  onClose: () => void;
}

/** Picks a date, and a time if the user wants one. */
export function DatedSheet({ title, field, value, onChange, onClose }: Props): ReactNode {
  const format = useFormat();
  const noTime = DATE_ONLY_TIMES[field];
  const date = value && dateAt(Date.parse(value), format.zone);
  const time = value ? wallTimeAt(Date.parse(value), format.zone) : noTime;

  const pick = (day: IsoDate, at: WallTime): void =>
    onChange(toInstant(epochAt(day, at, format.zone)));
  const pickDate = (day: IsoDate): void => pick(day, time);
  const pickTime = (at: WallTime): void => pick(date ?? format.today, at);
  const remove = (): void => {
    onChange(null);
    onClose();
  };
  const times = [
    { value: noTime, label: "No time" },
    ...USUAL_TIMES.map((at) => ({ value: at, label: format.wallTime(at) })),
  ];

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {value && (
            <Button large variant="secondary" label="Remove" onPress={remove} className="grow" />
          )}
          <Button large label="Done" onPress={onClose} className="grow-[2]" />
        </View>
      }
    >
      <View className="gap-1">
        <DateField label="Date" value={date} onChange={pickDate} />
        <ChoiceChips
          hideLabel
          label="Usual days"
          options={usualDays(format)}
          value={date ?? undefined}
          onChange={pickDate}
        />
      </View>
      <View className="gap-1">
        <TimeField label="Time" value={time === noTime ? null : time} onChange={pickTime} />
        <ChoiceChips
          hideLabel
          label="Usual hours"
          options={times}
          value={time}
          onChange={pickTime}
        />
      </View>
    </Sheet>
  );
}
