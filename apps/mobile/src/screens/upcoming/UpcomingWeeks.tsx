import type { DayAgenda, PlanView } from "@hourfern/core/agenda";
import { addDays } from "@hourfern/core/time";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ChoiceChips } from "@/components/ChoiceChips";
import { Screen } from "@/components/Screen";
import { useFormat } from "@/lib/use-format";

import { ItemList } from "./ItemList";
import { UNSCHEDULED, unscheduledItems } from "./items";
import { WeekTimeline } from "./timeline/WeekTimeline";

const FIRST_WEEK = "week-1";
const SECOND_WEEK = "week-2";

/** Upcoming on a wide screen: one of two weeks as a timeline, or the unscheduled tasks. */
export function UpcomingWeeks({
  view,
  days,
}: {
  view: PlanView;
  days: readonly DayAgenda[];
}): ReactElement {
  const format = useFormat();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const { today, unscheduled } = view.outlook;
  const pages = [
    { value: FIRST_WEEK, label: format.dateRange(today, addDays(today, 6)) },
    { value: SECOND_WEEK, label: format.dateRange(addDays(today, 7), addDays(today, 13)) },
    ...(unscheduled.length > 0
      ? [{ value: UNSCHEDULED, label: `Unscheduled · ${unscheduled.length}` }]
      : []),
  ];
  const page = pages.find(({ value }) => value === show)?.value ?? FIRST_WEEK;
  return (
    <Screen
      title="Upcoming"
      actions={
        <ChoiceChips
          label="Show"
          hideLabel
          fill={false}
          options={pages}
          value={page}
          onChange={(value) => router.setParams({ show: value })}
        />
      }
      scroll={false}
      wide
    >
      {page === UNSCHEDULED ? (
        <View className="w-full max-w-reading flex-1">
          <ItemList items={unscheduledItems(view)} />
        </View>
      ) : (
        <WeekTimeline
          key={page}
          view={view}
          days={page === FIRST_WEEK ? days.slice(0, 7) : days.slice(7)}
        />
      )}
    </Screen>
  );
}
