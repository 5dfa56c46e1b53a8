import { replaceCalendar } from "../busy";
import { live, type Calendar, type Edit, type Records } from "../records";
import type { CalendarReading } from "./read-calendar";

const MOSTLY = 0.75;

/**
 * The imported calendar of which this is a newer copy. Its name alone can't tell, since Outlook
 * calls everybody's "Calendar". Nor can one shared event, since two calendars can share a meeting.
 */
export function earlierCopy(
  records: Records,
  { calendar, uids }: CalendarReading,
): Calendar | undefined {
  const files = live(records.calendar).filter(({ source }) => source === "file");
  const shared = (file: Calendar): number =>
    file.sampleUids.filter((uid) => uids.includes(uid)).length;
  const namesakes = files.filter(({ name }) => name === calendar.name);
  return (
    namesakes.find(({ fileName }) => fileName === calendar.fileName) ??
    namesakes.find((file) => shared(file) > 0) ??
    files.find((file) => shared(file) > file.sampleUids.length * MOSTLY)
  );
}

/** Adds a calendar file's busy times, in place of the calendar `replacing` or of an earlier copy. */
export function importCalendar(reading: CalendarReading, replacing?: string): Edit {
  return (records, { newId }) => {
    const chosen = live(records.calendar).find(({ id }) => id === replacing);
    const earlier = chosen ?? earlierCopy(records, reading);
    return replaceCalendar(records, earlier?.id ?? newId(), reading);
  };
}
