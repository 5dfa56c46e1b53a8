import { EMPTY_TASK_DRAFT, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type TaskDraft } from "../records";
import { oneLine, shorten } from "../text";
import type { CaptureContext } from "./context";
import { parseLine } from "./parse-line";

/** Shortens an overlong title, and keeps the whole of it at the top of the notes. */
export function fitTitle(text: string, notes: string): Pick<TaskDraft, "title" | "notes"> {
  const whole = oneLine(text);
  const title = shorten(whole, MAX_TITLE_LENGTH);
  return { title, notes: title === whole ? notes : `${whole}\n\n${notes}`.trim() };
}

/** The task that a line stands for, with the editor's defaults for what it doesn't say. */
export function draftOfLine(line: string, context: CaptureContext): TaskDraft {
  // A paragraph is no line to look for details in, and validation will refuse it.
  const parsed = line.length > MAX_NOTES_LENGTH ? null : parseLine(line, context);
  return parsed?.title
    ? { ...EMPTY_TASK_DRAFT, ...parsed.fields, ...fitTitle(parsed.title, "") }
    : { ...EMPTY_TASK_DRAFT, ...fitTitle(line, "") };
}
