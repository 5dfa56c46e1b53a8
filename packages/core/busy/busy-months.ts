import type { BusyMonth } from "../records";
import { mapInSteps, type Steps } from "../steps";
import { asTitle } from "../text";
import { toInstant } from "../time";
import { inTimeOrder, type BusyTime } from "./busy-time";

/** With the longest titles in any script, a record of this many events stays under 200 kB. */
const MAX_EVENTS_PER_RECORD = 400;

/** The content of one `busyMonth` record. */
export interface MonthPart extends Pick<BusyMonth, "month" | "events"> {
  index: number;
}

export function* splitByMonth(times: readonly BusyTime[]): Steps<MonthPart[]> {
  const parts: MonthPart[] = [];
  yield* mapInSteps([...times].sort(inTimeOrder), ({ start, end, title }) => {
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
  });
  return parts;
}
