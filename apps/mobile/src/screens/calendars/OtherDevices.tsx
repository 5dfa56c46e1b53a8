import { live } from "@hourfern/core/records";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/RowGroup";
import { useEngineState } from "@/state/runtime-context";

import { CalendarRow } from "./CalendarRow";

export function OtherDevices(): ReactNode {
  const calendars = useEngineState((state) => state.records.calendar);
  const own = Object.values(useEngineState((state) => state.local.phoneCalendars));
  const others = live(calendars).filter(
    ({ id, source }) => source === "phone" && !own.includes(id),
  );
  if (others.length === 0) return null;
  return (
    <RowGroup title="From your other devices">
      {others.map((calendar) => (
        <CalendarRow key={calendar.id} calendar={calendar} />
      ))}
    </RowGroup>
  );
}
