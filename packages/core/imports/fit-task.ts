import { fitDuration, fitTitle } from "../capture";
import { MAX_DURATION_MIN, MAX_NOTES_LENGTH, type TaskDraft } from "../records";
import { oneLine, shorten } from "../text";
import { formatDuration } from "../time";
import type { FoundTask } from "./task-file";

/** A task that an import will add. */
export interface IncomingTask {
  place: string;
  /** What the source says. The import's defaults fill the rest. */
  draft: Partial<TaskDraft> & Pick<TaskDraft, "title" | "notes">;
  /** What had to be changed or could not be read. */
  remarks: string[];
}

const MAX_REMARK_LENGTH = 80;

/** Brings what a source says within a task's limits. What doesn't fit is kept in the notes. */
export function fitTask({ place, fields, unread, ...found }: FoundTask): IncomingTask {
  const remarks = unread.map(
    (value) =>
      `“${shorten(oneLine(value), MAX_REMARK_LENGTH)}” was not understood, and is kept in the notes`,
  );
  const kept = [...unread];

  const minutes = fields.durationMin;
  const durationMin = minutes === undefined ? undefined : fitDuration(minutes);
  if (minutes !== undefined && minutes > MAX_DURATION_MIN) {
    kept.push(`Duration: ${formatDuration(Math.ceil(minutes))}`);
    remarks.push(`Duration cut to ${formatDuration(MAX_DURATION_MIN)}, the longest there is`);
  } else if (durationMin !== minutes) remarks.push("Duration rounded up");

  const wholeTitle = oneLine(found.title);
  const wholeNotes = [...kept, found.notes]
    .join("\n")
    .replace(/[^\P{Cc}\n\t]/gu, "")
    .trim();
  const { title, notes } = fitTitle(wholeTitle, wholeNotes);
  if (title !== wholeTitle) remarks.push("Title shortened, and kept whole in the notes");
  if (notes.length > MAX_NOTES_LENGTH) remarks.push(`Notes cut to ${MAX_NOTES_LENGTH} characters`);

  const given = Object.entries({ ...fields, durationMin }).filter(
    ([, value]) => value !== undefined,
  );
  return {
    place,
    draft: { ...Object.fromEntries(given), title, notes: shorten(notes, MAX_NOTES_LENGTH) },
    remarks,
  };
}
