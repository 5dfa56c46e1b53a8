import { mapInSteps, type Steps } from "../steps";
import { textOf, type Entry } from "./entry";
import type { IcalFile } from "./scan";

function addressIn(line: string): string {
  return line.slice(line.lastIndexOf(":") + 1).toLowerCase();
}

/**
 * The addresses that may be the user's own, which a file does not state. Google names the calendar
 * after it and Outlook adds X-OWNER. Otherwise it is whoever takes part in most of the meetings.
 */
export function* possibleOwners({ heading, events }: IcalFile): Steps<Set<string>> {
  const meetings = events.filter((event) => event.has("ATTENDEE"));
  const counts = new Map<string, number>();
  let most = 0;
  yield* mapInSteps(meetings, (meeting) => {
    const lines = ["ATTENDEE", "ORGANIZER"].flatMap((name) => meeting.get(name) ?? []);
    for (const address of new Set(lines.map(addressIn))) {
      const count = (counts.get(address) ?? 0) + 1;
      counts.set(address, count);
      most = Math.max(most, count);
    }
  });
  const stated = ["X-OWNER", "X-WR-CALNAME"]
    .map((name) => addressIn(textOf(heading, name)))
    .filter((address) => counts.has(address));
  if (stated.length > 0 || most <= meetings.length / 2) return new Set(stated);
  return new Set([...counts.keys()].filter((address) => counts.get(address) === most));
}

/** In doubt a meeting stays busy: it is declined only if all who may be the user declined it. */
export function isDeclined(event: Entry, owners: ReadonlySet<string>): boolean {
  const answers = (event.get("ATTENDEE") ?? []).filter((line) => owners.has(addressIn(line)));
  return answers.length > 0 && answers.every((line) => /;PARTSTAT="?DECLINED/i.test(line));
}
