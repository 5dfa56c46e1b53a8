import type { Availability } from "../planner";
import type { Context } from "../records";
import { DAY_MS } from "../time";

/**
 * The epoch milliseconds at which the user's current day in `context` ends. That is midnight, except
 * that hours which span midnight count as one night shift.
 */
export function getDayBoundary({ now, horizon, hours }: Availability, context: Context): number {
  const { start: dayStart, end: midnight } = horizon.today;
  const nightShift = hours[context].find(
    ({ start, end }) => start < midnight && midnight < end && end - start < DAY_MS,
  );
  if (!nightShift) return midnight;
  const isInPreviousShift = hours[context].some(
    ({ start, end }) => start === dayStart && now < end,
  );
  return isInPreviousShift ? nightShift.start : nightShift.end;
}
