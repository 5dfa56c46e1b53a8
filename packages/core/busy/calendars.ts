import { dequal } from "dequal";

import {
  deletion,
  derivedId,
  live,
  UNSTAMPED,
  type BusyMonth,
  type Calendar,
  type Change,
  type Edit,
  type Records,
} from "../records";
import type { MonthPart } from "./busy-months";

/** One reading of a calendar. */
export interface CalendarCopy {
  calendar: Omit<Calendar, "id" | "userId" | "updatedAt" | "deleted">;
  months: MonthPart[];
}

function monthsOf(records: Pick<Records, "busyMonth">, calendarId: string): BusyMonth[] {
  return live(records.busyMonth).filter((month) => month.calendarId === calendarId);
}

function emptied(month: BusyMonth): Change {
  return deletion("busyMonth", { ...month, events: [] });
}

/** The same id on every device, but never a deleted record's, since a deletion wins for ever. */
function monthId(records: Records, calendarId: string, { month, index }: MonthPart): string {
  let id = derivedId(`${calendarId} ${month} ${index}`);
  while (records.busyMonth.get(id)?.deleted) id = derivedId(id);
  return id;
}

/** Makes `copy` all that the calendar `id` holds, and changes only the records that differ. */
export function replaceCalendar(records: Records, id: string, copy: CalendarCopy): Change[] {
  const earlier = records.calendar.get(id);
  const calendar = { ...UNSTAMPED, ...earlier, ...copy.calendar, id, deleted: false };
  const changes: Change[] = dequal(earlier, calendar)
    ? []
    : [{ kind: "calendar", record: calendar }];
  const leftOver = new Map(monthsOf(records, id).map((month) => [month.id, month]));
  for (const part of copy.months) {
    const { month, events } = part;
    const record = {
      ...UNSTAMPED,
      id: monthId(records, id, part),
      deleted: false,
      calendarId: id,
      month,
      events,
    };
    if (!dequal(leftOver.get(record.id)?.events, events))
      changes.push({ kind: "busyMonth", record });
    leftOver.delete(record.id);
  }
  return [...changes, ...[...leftOver.values()].map(emptied)];
}

export function removeCalendar(id: string): Edit {
  return (records) => {
    const calendar = records.calendar.get(id);
    const months = monthsOf(records, id).map(emptied);
    return calendar?.deleted === false ? [deletion("calendar", calendar), ...months] : months;
  };
}

export function withoutTitles(records: Records, calendarId: string): Change[] {
  return monthsOf(records, calendarId).map((month) => ({
    kind: "busyMonth",
    record: { ...month, events: month.events.map((event) => ({ ...event, title: "" })) },
  }));
}

export function busyCountOf(months: Records["busyMonth"], calendarId: string): number {
  return monthsOf({ busyMonth: months }, calendarId).reduce(
    (sum, { events }) => sum + events.length,
    0,
  );
}
