import { DAY_MS } from "../time";
import { propertiesOf, type Entry } from "./entry";
import { firstOccurrence, type Occurrence } from "./event";
import { ruleTimes } from "./rule";
import {
  dateOf,
  dayMeant,
  epochOf,
  lengthBetween,
  parseLength,
  parseTime,
  roughMs,
  timesOf,
  type IcalTime,
} from "./times";
import type { Wall, Zones } from "./zones";

interface WallRange {
  from: Wall;
  to: Wall;
}

function addedTimes(first: Occurrence, zones: Zones): Occurrence[] {
  return timesOf(first.entry, "RDATE", zones).map(({ periodEnd, ...time }) => {
    const timeOfDay = time.isDate ? first.start.wall - Date.parse(dateOf(first.start)) : 0;
    const zone = time.zone ?? first.start.zone;
    const start = { ...first.start, wall: time.wall + timeOfDay, zone };
    if (periodEnd === undefined) return { ...first, start };
    const length = periodEnd.includes("P")
      ? parseLength(periodEnd)
      : lengthBetween(start, parseTime(periodEnd), zone);
    return { ...first, start, length };
  });
}

/** A series as it was set up, before any instance was changed. It may reach beyond the range. */
function plannedTimes(first: Occurrence, zones: Zones, { from, to }: WallRange): Occurrence[] {
  const repeats = propertiesOf(first.entry, "RRULE")
    .flatMap(({ value }) => ruleTimes(value, first, from, to))
    .map((wall) => ({ ...first, start: { ...first.start, wall } }));
  const all = [first, ...repeats, ...addedTimes(first, zones)];
  return [...new Map(all.map((one) => [one.start.zone(one.start.wall), one])).values()];
}

/** Tells whether an instance is among `times`. Where either side is a whole day, dates decide. */
function among(times: IcalTime[], { start }: Occurrence): (one: Occurrence) => boolean {
  const keys = new Set(
    times.map((time) => (time.isDate || start.isDate ? dayMeant(time) : epochOf(time, start.zone))),
  );
  return (one) => keys.has(epochOf(one.start, start.zone)) || keys.has(dateOf(one.start));
}

/** From the instance at `since` on, a series is like `pattern` and moved by `shift`. */
interface Era {
  since: number;
  shift: number;
  pattern: Occurrence;
}

function erasOf(first: Occurrence, changed: Occurrence[], zones: Zones): Era[] {
  const { zone } = first.start;
  const later = changed.flatMap((pattern) => {
    const range = propertiesOf(pattern.entry, "RECURRENCE-ID")[0]?.parameters.range;
    if (range?.toUpperCase() !== "THISANDFUTURE") return [];
    return timesOf(pattern.entry, "RECURRENCE-ID", zones).map((original) => {
      const since = epochOf(original, zone);
      const isSameClock = (original.zone ?? zone) === pattern.start.zone;
      const shift = isSameClock
        ? pattern.start.wall - original.wall
        : epochOf(pattern.start, zone) - since;
      return { since, shift, pattern };
    });
  });
  return [
    { since: -Infinity, shift: 0, pattern: first },
    ...later.sort((a, b) => a.since - b.since),
  ];
}

function unchangedTimes(
  first: Occurrence,
  changed: Occurrence[],
  zones: Zones,
  range: WallRange,
): Occurrence[] {
  const isTakenOut = among(
    [
      ...timesOf(first.entry, "EXDATE", zones),
      ...changed.flatMap(({ entry }) => timesOf(entry, "RECURRENCE-ID", zones)),
    ],
    first,
  );
  return erasOf(first, changed, zones).flatMap(({ since, shift, pattern }, index, eras) => {
    const until = eras[index + 1]?.since ?? Infinity;
    const from = range.from - shift - roughMs(pattern.length);
    return plannedTimes(first, zones, { from, to: range.to - shift }).flatMap((one) => {
      const { wall, zone } = one.start;
      if (zone(wall) < since || zone(wall) >= until || isTakenOut(one)) return [];
      return pattern === first ? one : { ...pattern, start: { ...one.start, wall: wall + shift } };
    });
  });
}

/** The occurrences, near the range, of the events that share one UID. */
export function occurrencesNear(
  group: readonly Entry[],
  zones: Zones,
  from: number,
  to: number,
): Occurrence[] {
  // No zone is a day from UTC, so this spares converting the times of years gone by.
  const range = { from: from - DAY_MS, to: to + DAY_MS };
  const events = group.map((entry) => firstOccurrence(entry, zones));
  const changed = events.filter(({ entry }) => entry.has("RECURRENCE-ID"));
  const isSeries = ({ entry }: Occurrence): boolean =>
    !entry.has("RECURRENCE-ID") && (changed.length > 0 || entry.has("RRULE") || entry.has("RDATE"));
  return events
    .flatMap((event) => (isSeries(event) ? unchangedTimes(event, changed, zones, range) : event))
    .filter(
      ({ start, length }) => start.wall < range.to && start.wall + roughMs(length) > range.from,
    );
}
