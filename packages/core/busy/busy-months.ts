import type { BusyMonth } from "../records";
import { mapInSteps, stage, type Steps } from "../steps";
import { asTitle } from "../text";
import { DAY_MS, toInstant } from "../time";
import { inTimeOrder, type BusyTime } from "./busy-time";

/** With the longest titles in any script, a record of this many events stays under 200 kB. */
const MAX_EVENTS_PER_RECORD = 400;

/** The content of one `busyMonth` record. */
export interface MonthPart extends Pick<BusyMonth, "month" | "events"> {
  index: number;
}

/** Sorts day by day, so that no step is long. */
function* inOrder(times: readonly BusyTime[]): Steps<BusyTime[]> {
  const byDay = new Map<number, BusyTime[]>();
  for (const busy of times) {
    const day = Math.floor(busy.start / DAY_MS);
    if (byDay.has(day)) byDay.get(day)?.push(busy);
    else byDay.set(day, [busy]);
  }
  const days = [...byDay].sort(([a], [b]) => a - b);
  return (yield* mapInSteps(days, ([, ofDay]) => ofDay.sort(inTimeOrder))).flat();
}

export function* splitByMonth(times: readonly BusyTime[]): Steps<MonthPart[]> {
  const parts: MonthPart[] = [];
  function add({ start, end, title }: BusyTime): void {
    const event = {
      start: toInstant(start),
      end: toInstant(end),
      title: asTitle(title),
    };
    const month = event.start.slice(0, 7);
    const last = parts.at(-1);
    if (last?.month !== month) parts.push({ month, index: 0, events: [event] });
    else if (last.events.length < MAX_EVENTS_PER_RECORD) last.events.push(event);
    else parts.push({ month, index: last.index + 1, events: [event] });
  }
  const sorted = yield* stage(0, 0.3, inOrder(times));
  yield* stage(0.3, 1, mapInSteps(sorted, add));
  return parts;
}
