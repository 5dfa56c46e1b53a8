import type { DayAgenda, PlanView } from "@hourfern/core/agenda";
import { addDays } from "@hourfern/core/time";
import type { ReactElement } from "react";

import { AddButton } from "@/components/AddButton";
import { Chip } from "@/components/Chip";
import { Screen } from "@/components/Screen";
import { useFormat } from "@/lib/use-format";

import { DateStrip } from "./DateStrip";
import { ItemList } from "./ItemList";
import { dayItems, UNSCHEDULED, unscheduledItems } from "./items";
import { useSectionScroll } from "./use-section-scroll";

/** Upcoming on a phone: the days and then the unscheduled tasks, as one list under a date strip. */
export function UpcomingList({
  view,
  days,
}: {
  view: PlanView;
  days: readonly DayAgenda[];
}): ReactElement {
  const format = useFormat();
  const { today, unscheduled } = view.outlook;
  const items = [...dayItems(days, view.now), ...unscheduledItems(view)];
  const { section, goTo, listProps } = useSectionScroll(items, today);
  return (
    <Screen
      title="Upcoming"
      subtitle={format.dateRange(today, addDays(today, days.length - 1), "long")}
      actions={
        unscheduled.length > 0 && (
          <Chip label={`Unscheduled · ${unscheduled.length}`} onPress={() => goTo(UNSCHEDULED)} />
        )
      }
      scroll={false}
      floating={<AddButton />}
    >
      <DateStrip days={days} selected={section} onSelect={goTo} />
      <ItemList items={items} {...listProps} />
    </Screen>
  );
}
