import type { BusyTime } from "../busy";
import { InputError } from "../records";
import { mapInSteps, stage, type Steps } from "../steps";
import { textOf, type Entry } from "./entry";
import { isBusy, spanOf } from "./event";
import { occurrencesNear } from "./occurrences";
import { possibleOwners } from "./owner";
import { groupByUid, latestRevisions } from "./revisions";
import type { IcalFile } from "./scan";
import type { Zones } from "./zones";

const MAX_OCCURRENCES = 100_000;

export interface BusyInFile {
  times: BusyTime[];
  uids: string[];
  /** The events that were left out because their times make no sense. */
  unreadable: Entry[];
}

export function* busyInFile(
  file: IcalFile,
  zones: Zones,
  from: number,
  to: number,
): Steps<BusyInFile> {
  const owners = yield* stage(0, 0.1, possibleOwners(file));
  const groups = yield* stage(0.1, 0.2, groupByUid(file.events));
  const times: BusyTime[] = [];
  const unreadable: Entry[][] = [];
  let occurrenceCount = 0;

  function collect(group: Entry[]): void {
    try {
      for (const occurrence of occurrencesNear(latestRevisions(group), zones, from, to)) {
        occurrenceCount++;
        const { start, end } = spanOf(occurrence);
        if (end < start) throw new RangeError("An event ends before it starts");
        if (start >= to || end <= Math.max(from, start) || !isBusy(occurrence, owners)) continue;
        times.push({ start, end, title: textOf(occurrence.entry, "SUMMARY") });
      }
    } catch (error) {
      if (error instanceof InputError) throw error;
      unreadable.push(group);
    }
    if (occurrenceCount > MAX_OCCURRENCES) {
      throw new InputError("The calendar has more than 100,000 events in the coming year.");
    }
  }

  yield* stage(0.2, 1, mapInSteps([...groups.values()], collect));
  const uids = [...groups.keys()].filter((key) => typeof key === "string");
  return { times, uids, unreadable: unreadable.flat() };
}
