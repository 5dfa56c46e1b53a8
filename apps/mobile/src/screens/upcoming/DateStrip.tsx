import type { DayAgenda } from "@hourfern/core/agenda";
import { weekdayOf, type IsoDate } from "@hourfern/core/time";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { LoadBar } from "@/components/LoadBar";
import { RadioGroup } from "@/components/RadioGroup";
import { Tappable } from "@/components/Tappable";
import { dayOffName, dayOfMonth, loadText } from "@/lib/day-text";
import { useFormat } from "@/lib/use-format";
import { useReducedMotion } from "@/lib/use-reduced-motion";

interface DateCellProps {
  day: DayAgenda;
  width: number;
  selected: boolean;
  onSelect: (date: IsoDate) => void;
}

function DateCell({ day, width, selected, onSelect }: DateCellProps): ReactElement {
  const format = useFormat();
  const { planned, plannedMin, freeMin } = day.load;
  const ring = day.dayOff ? "border border-dashed border-accent" : "";
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={[format.longDate(day.date), dayOffName(day), loadText(day)]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onSelect(day.date)}
      className={`items-center gap-1 rounded-md p-1.5 ${selected ? "bg-tint" : ""}`}
      style={{ minWidth: width }}
    >
      <AppText variant="caption" tone="quiet" numberOfLines={1}>
        {format.weekday(weekdayOf(day.date))}
      </AppText>
      <View
        className={`min-h-8 min-w-8 px-1 items-center justify-center rounded-full ${selected ? "bg-accent" : ring}`}
      >
        <AppText variant="row" weight="semibold" tone={selected ? "onAccent" : "ink"}>
          {dayOfMonth(day)}
        </AppText>
      </View>
      <LoadBar
        minutes={planned}
        outOf={plannedMin + freeMin}
        className="mt-0.5 h-[4px] self-stretch"
      />
    </Tappable>
  );
}

interface DateStripProps {
  days: readonly DayAgenda[];
  selected: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** Shows a week at a time, and keeps the selected date in view. */
export function DateStrip({ days, selected, onSelect }: DateStripProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const animated = !useReducedMotion();
  const index = days.findIndex((day) => day.date === selected);
  const centred = ((index + 0.5) * contentWidth) / days.length - width / 2;

  useEffect(() => {
    if (index < 0 || width === 0) return;
    scroller.current?.scrollTo({ x: Math.max(centred, 0), animated });
  }, [index, width, centred, animated]);

  return (
    <Card padded={false} className="mx-[16px] mb-1 p-1.5">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(content) => setContentWidth(content)}
      >
        <RadioGroup aria-label="Go to a date" className="flex-row">
          {days.map((day) => (
            <DateCell
              key={day.date}
              day={day}
              width={width / 7}
              selected={day.date === selected}
              onSelect={onSelect}
            />
          ))}
        </RadioGroup>
      </ScrollView>
    </Card>
  );
}
