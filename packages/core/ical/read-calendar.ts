import { splitByMonth, type CalendarCopy } from "../busy";
import { InputError, MAX_SAMPLE_UIDS, MAX_TITLE_LENGTH } from "../records";
import { stage, type Steps } from "../steps";
import { asTitle, checkFileText, MAX_CALENDAR_BYTES, type TextFile } from "../text";
import { addDays, dateAt, epochAt } from "../time";
import { busyInFile } from "./busy-in-file";
import { quotedTitle, textOf, type Entry } from "./entry";
import { isIcal, scanIcal } from "./scan";
import { zonesOf } from "./zones";

const DAYS_AHEAD = 365;

export interface CalendarReading extends CalendarCopy {
  busyCount: number;
  uids: string[];
  /** What was left out or assumed, in sentences for the user. */
  warnings: string[];
}

function unreadableTimes([first, ...others]: Entry[]): string | undefined {
  if (!first) return undefined;
  const more = others.length > 0 ? ` and ${others.length} more` : "";
  return `The times of ${quotedTitle(first)}${more} could not be read`;
}

/** Taken evenly from the whole file, so that some are still there in a later export. */
function sampleOf(uids: string[]): string[] {
  const stride = Math.ceil(uids.length / MAX_SAMPLE_UIDS);
  return uids.filter((_, index) => index % stride === 0);
}

/** Works out the busy times of an .ics file, from yesterday to a year from today. */
export function* readCalendar(
  { name, text }: TextFile,
  zone: string,
  now: number,
): Steps<CalendarReading> {
  checkFileText(text, MAX_CALENDAR_BYTES);
  if (!isIcal(text)) {
    throw new InputError(
      "This is not an iCalendar file. Choose the .ics file that your calendar exports.",
    );
  }
  const file = yield* stage(0, 0.4, scanIcal(text));
  if (file.events.length === 0 && file.todos.length > 0) {
    throw new InputError("The file holds to-dos and no events. Bring them in with “Import tasks”.");
  }

  const today = dateAt(now, zone);
  const until = addDays(today, DAYS_AHEAD);
  const [from, to] = [epochAt(addDays(today, -1), "00:00", zone), epochAt(until, "24:00", zone)];
  const zones = zonesOf(file.zones, zone);
  const found = yield* stage(0.4, 0.9, busyInFile(file, zones, from, to));
  const fault = unreadableTimes(found.unreadable);
  if (fault && found.unreadable.length === file.events.length) throw new InputError(`${fault}.`);

  // Exchange's long UIDs differ at their ends.
  const uids = found.uids.map((uid) => uid.slice(-MAX_TITLE_LENGTH));
  const plainFileName = name.replace(/( ?\(\d+\))?\.\w+$/, "");
  return {
    calendar: {
      source: "file",
      name: asTitle(
        textOf(file.heading, "X-WR-CALNAME").replace(/\\([,;])/g, "$1") || plainFileName,
      ),
      fileName: asTitle(name),
      sampleUids: sampleOf(uids),
      until,
    },
    months: yield* stage(0.9, 1, splitByMonth(found.times)),
    busyCount: found.times.length,
    uids,
    warnings: [
      ...(fault ? [`${fault}, so nothing is blocked for them.`] : []),
      ...[...zones.unknown]
        .slice(0, 3)
        .map((tzid) => `The time zone “${asTitle(tzid)}” is unknown, so ${zone} was used.`),
    ],
  };
}
