import type { CaptureContext } from "../capture";
import { InputError, type TaskDraft } from "../records";
import type { Steps } from "../steps";
import { oneLine } from "../text";
import type { When } from "./cells/dates";
import type { Columns } from "./columns";

/** What a source says about a task. What it lacks is undefined. */
export type SourceFields = Partial<Omit<TaskDraft, "title" | "notes" | "afterTaskIds">>;

export interface FoundTask {
  /** Where it stands in the file, such as "Row 4". */
  place: string;
  title: string;
  notes: string;
  /** What stays the same when its file is exported or saved again. */
  identity: readonly string[];
  fields: SourceFields;
  /** Values that could not be read, such as "Deadline: next sprint". */
  unread: readonly string[];
}

export interface SkippedItem {
  place: string;
  title: string;
  reason: string;
}

export type Found = FoundTask | SkippedItem;

export const FINISHED = "Already finished";
export const DELETED = "Deleted or cancelled";

export interface ReadContext extends CaptureContext {
  columns: Columns;
  /** Reads a cell as a date. Null if it is none, and undefined if it stands for "no date". */
  when: (text: string) => When | null | undefined;
}

/** A file that has been recognised. Its tasks are read anew when the user changes a choice. */
export interface TaskFile {
  source: "Todoist" | "TickTick" | "Google Tasks" | "iCalendar to-dos" | "Spreadsheet";
  /** For a spreadsheet: its column names, and what each was taken for. */
  table?: { header: readonly string[]; columns: Columns };
  /** Where the source's lack of a priority stands for one. */
  usualPriority?: TaskDraft["priority"];
  /** The dates that were written for people, and so may have day and month either way round. */
  typedDates?: (columns: Columns) => string[];
  find: (context: ReadContext) => Steps<Found[]>;
}

const MAX_ITEMS = 20_000;

export function checkItemCount(count: number): void {
  if (count === 0) throw new InputError("The file holds no tasks.");
  if (count > MAX_ITEMS) {
    throw new InputError("The file has more than 20,000 rows. Split it, and import the parts.");
  }
}

interface ValueReader {
  /** Gives undefined for an empty value, and for one on which `parse` gives null. */
  read: <Value>(
    label: string,
    text: string,
    parse: (text: string) => Value | null,
  ) => Value | undefined;
  unread: string[];
}

const MAX_VALUE_LENGTH = 200;
const NOTHING = /^(|-+|[–—]|none|null|nan|#?n\/?a|no date|never|ohne|keine)$/i;

/** Reads the values of one task, and collects those that make no sense so that none is lost. */
export function valueReader(): ValueReader {
  const unread: string[] = [];
  return {
    unread,
    read(label, text, parse) {
      if (NOTHING.test(text)) return undefined;
      const value = text.length > MAX_VALUE_LENGTH ? null : parse(oneLine(text));
      if (value === null) unread.push(`${label}: ${text}`);
      return value ?? undefined;
    },
  };
}
