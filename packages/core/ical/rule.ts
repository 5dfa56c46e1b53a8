import { RRuleTemporal } from "rrule-temporal";

import { InputError } from "../records";
import { DAY_MS, toInstant } from "../time";
import { quotedTitle } from "./entry";
import type { Occurrence } from "./event";
import { dayMeant, epochOf, parseTime } from "./times";
import type { Wall } from "./zones";

/** Enough for every hour of a year, or for counting every day of forty years. */
const MAX_ITERATIONS = 15_000;
const MAX_CANDIDATES = 30_000;

const UNTIL = /UNTIL=([^;]*);?/;

/**
 * The wall times between `from` and `to` at which `rule` repeats an event. The rule runs in UTC, so
 * that it serves zones that only the file defines, and so UNTIL is applied here.
 */
export function ruleTimes(
  rule: string,
  { entry, start }: Occurrence,
  from: Wall,
  to: Wall,
): Wall[] {
  const untilText = UNTIL.exec(rule)?.[1];
  const until = untilText ? parseTime(untilText) : undefined;
  if (start.wall > to || (until && until.wall + DAY_MS < from)) return [];
  const isInTime = (wall: Wall): boolean => {
    if (!until || wall === start.wall) return true;
    if (until.isDate || start.isDate) return wall < Date.parse(dayMeant(until)) + DAY_MS;
    return start.zone(wall) <= epochOf(until, start.zone);
  };
  const endless = (): InputError =>
    new InputError(
      `${quotedTitle(entry)} repeats too often to plan around. Change or remove its repeat rule, then export the calendar again.`,
    );
  if (/INTERVAL=0+(;|$)/.test(rule)) throw endless();

  const first = toInstant(start.wall).replace(/[-:]|\.\d+/g, "");
  const recurrence = new RRuleTemporal({
    rruleString: `DTSTART:${first}\nRRULE:${rule.replace(UNTIL, "")}`,
    includeDtstart: true,
    maxIterations: MAX_ITERATIONS,
    maxCandidateEvaluations: MAX_CANDIDATES,
  });
  try {
    const times = recurrence.between(new Date(from), new Date(to), true);
    return times.map((time) => time.epochMilliseconds).filter(isInTime);
  } catch {
    throw endless();
  }
}
