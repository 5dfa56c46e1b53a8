import { blocksTime, type BusyTime, type EventMarks } from "../busy";
import { DAY_MS } from "../time";
import { keywordOf, propertiesOf, textOf, type Entry } from "./entry";
import { isDeclined } from "./owner";
import { lengthBetween, parseLength, timesOf, type IcalTime, type Length } from "./times";
import type { Zone, Zones } from "./zones";

/** An event at one of its times. */
export interface Occurrence {
  entry: Entry;
  start: IcalTime & { zone: Zone };
  length: Length;
}

export function firstOccurrence(entry: Entry, zones: Zones): Occurrence {
  const [start] = timesOf(entry, entry.has("DTSTART") ? "DTSTART" : "RECURRENCE-ID", zones);
  if (!start) throw new RangeError("An event needs a DTSTART");
  const zone = start.zone ?? zones.home;
  const [end] = timesOf(entry, "DTEND", zones);
  const [duration] = propertiesOf(entry, "DURATION");
  let length: Length = { days: start.isDate ? 1 : 0, ms: 0 };
  if (end) length = lengthBetween(start, end, zone);
  else if (duration) length = parseLength(duration.value);
  return { entry, start: { ...start, zone }, length };
}

export function spanOf({ start: { wall, zone }, length }: Occurrence): Omit<BusyTime, "title"> {
  return { start: zone(wall), end: zone(wall + length.days * DAY_MS) + length.ms };
}

const SHOWN_AS: Partial<Record<string, EventMarks["shownAs"]>> = {
  BUSY: "busy",
  OOF: "busy",
  OPAQUE: "busy",
  FREE: "free",
  WORKINGELSEWHERE: "free",
  TRANSPARENT: "free",
};

export function isBusy({ entry, start }: Occurrence, owners: ReadonlySet<string>): boolean {
  const outlookStatus = SHOWN_AS[keywordOf(entry, "X-MICROSOFT-CDO-BUSYSTATUS")];
  return blocksTime({
    uid: textOf(entry, "UID"),
    notes: textOf(entry, "DESCRIPTION"),
    allDay: start.isDate || keywordOf(entry, "X-MICROSOFT-CDO-ALLDAYEVENT") === "TRUE",
    shownAs: outlookStatus ?? SHOWN_AS[keywordOf(entry, "TRANSP")] ?? "unmarked",
    cancelled: keywordOf(entry, "STATUS") === "CANCELLED",
    declined: isDeclined(entry, owners),
  });
}
