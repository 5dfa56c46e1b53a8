import { plannedEntries, type DayAgenda, type PlanView } from "@hourfern/core/agenda";
import { weekdayOf } from "@hourfern/core/time";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { dayOffName, dayOfMonth } from "@/lib/day-text";
import { useFormat } from "@/lib/use-format";
import { useTextScale } from "@/lib/use-text-scale";

import { HourLines } from "./HourLines";
import { TimelineColumn } from "./TimelineColumn";
import { layOutWeek } from "./week-layout";

function ColumnHeading({ day }: { day: DayAgenda }): ReactElement {
  const format = useFormat();
  const isToday = day.date === format.today;
  return (
    <View className="flex-1 items-center">
      <View className={`max-w-full rounded-full px-2 py-1 ${isToday ? "bg-tint" : ""}`}>
        <AppText
          variant="label"
          weight="semibold"
          tone={isToday ? "accent" : "ink"}
          className="text-center"
        >
          {`${format.weekday(weekdayOf(day.date))} ${dayOfMonth(day)}`}
        </AppText>
      </View>
      {day.dayOff && (
        <AppText variant="caption" tone="accent" numberOfLines={2} className="text-center">
          {dayOffName(day)}
        </AppText>
      )}
    </View>
  );
}

export function WeekTimeline({
  view,
  days,
}: {
  view: PlanView;
  days: readonly DayAgenda[];
}): ReactElement {
  const { zone, hour12 } = useFormat();
  const textScale = useTextScale();
  const { columns, axis } = layOutWeek(days, plannedEntries(view.records), zone, textScale);
  const besideHours = `flex-row gap-1 ${hour12 ? "ml-12" : "ml-7"}`;
  return (
    <Card padded={false} className="mx-[16px] mb-[16px] shrink overflow-hidden">
      <View className={`px-3 pb-1 pt-3 ${besideHours}`}>
        {days.map((day) => (
          <ColumnHeading key={day.date} day={day} />
        ))}
      </View>
      <ScrollView tabIndex={0} contentContainerClassName="px-3 pb-4 pt-2.5">
        <View>
          <HourLines axis={axis} />
          <View className={besideHours} style={{ height: axis.height }}>
            {columns.map((column) => (
              <TimelineColumn key={column.day.date} column={column} axis={axis} now={view.now} />
            ))}
          </View>
        </View>
      </ScrollView>
    </Card>
  );
}
