import { mapInSteps, type Steps } from "../steps";
import { textOf, type Entry } from "./entry";

/** A repeating entry and its changed instances share a UID. An entry without one stands alone. */
export function* groupByUid(entries: readonly Entry[]): Steps<Map<string | Entry, Entry[]>> {
  const groups = new Map<string | Entry, Entry[]>();
  yield* mapInSteps(entries, (entry) => {
    const key = textOf(entry, "UID") || entry;
    if (groups.has(key)) groups.get(key)?.push(entry);
    else groups.set(key, [entry]);
  });
  return groups;
}

/** Of entries that share a UID, leaves out copies and those that a higher SEQUENCE replaced. */
export function latestRevisions(group: readonly Entry[]): readonly Entry[] {
  if (group.length === 1) return group;
  const instanceOf = (entry: Entry): string => entry.get("RECURRENCE-ID")?.[0] ?? "";
  const sequenceOf = (entry: Entry): number => Number(textOf(entry, "SEQUENCE"));
  const oldestFirst = [...group].sort((a, b) => sequenceOf(a) - sequenceOf(b));
  const highest = new Map(oldestFirst.map((entry) => [instanceOf(entry), sequenceOf(entry)]));
  const latest = group.filter((entry) => sequenceOf(entry) === highest.get(instanceOf(entry)));
  // Some programs give different events one UID, so a copy must match in start and title too.
  const sameness = (entry: Entry): string =>
    [instanceOf(entry), entry.get("DTSTART"), entry.get("SUMMARY")].join();
  return [...new Map(latest.map((entry) => [sameness(entry), entry])).values()];
}
