import { cached } from "../cache";
import {
  derivedId,
  InputError,
  live,
  type EditContext,
  type Records,
  type TaskDraft,
} from "../records";
import { mapInSteps, stage, type Steps } from "../steps";
import { addTasks } from "../tasks";
import { asTitle, oneLine } from "../text";
import { orderOf, type DayOrder } from "./cells/date-order";
import { readWhen } from "./cells/dates";
import type { Columns } from "./columns";
import { fitTask } from "./fit-task";
import { draftOf, importedKeys, usualDefaults, type KeyedTask } from "./import-tasks";
import type { Found, SkippedItem, TaskFile } from "./task-file";

/** The user's corrections and answers. */
export interface ImportChoices {
  columns?: Columns;
  dateOrder?: DayOrder;
}

export interface ImportPreview {
  /** What has to be answered before anything can be added. */
  question: { about: "title" | "dateOrder"; message: string } | null;
  /** A date of the file that could be read in two ways, answered or not. */
  dateInDoubt?: string;
  tasks: KeyedTask[];
  skipped: SkippedItem[];
}

const ONLY_FILLER = /^[ `*_=.–—-]*$/;

/** Numbers equal names, so that two rows that say the same stay two tasks. */
function numbered(): (name: string) => string {
  const counts = new Map<string, number>();
  return (name) => {
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return `${name}\n${count}`;
  };
}

function contentOf({ title, notes, deadline }: Partial<TaskDraft>): string {
  return [title, notes, deadline].join("\n");
}

function sorter(
  file: TaskFile,
  records: Records,
  context: EditContext,
): (found: Found) => KeyedTask | SkippedItem {
  const imported = importedKeys(records);
  // Our own CSV export carries no keys, so its rows are known by what they say.
  const open = live(records.task).filter(({ status }) => status === "open");
  const present = new Set(open.map(contentOf).map(numbered()));
  const [numberIdentity, numberContent] = [numbered(), numbered()];

  return (found) => {
    const skip = (reason: string): SkippedItem => ({
      place: found.place,
      title: asTitle(found.title),
      reason,
    });
    if ("reason" in found) return skip(found.reason);
    if (ONLY_FILLER.test(oneLine(found.title))) return skip("No title");

    const importKey = derivedId(
      numberIdentity([file.source, ...found.identity.map(oneLine)].join("\n")),
    );
    const task = { ...fitTask(found), importKey };
    const isPresent = present.has(numberContent(contentOf(task.draft)));
    if (imported.has(importKey)) return skip("Imported before");
    if (isPresent) return skip("Already among your tasks");
    if (!task.draft.repeat) return task;
    try {
      // A trial, so that a repeat that can't start doesn't stop the others.
      addTasks([draftOf(task, usualDefaults(file))])(records, {
        ...context,
        newId: () => importKey,
      });
      return task;
    } catch (error) {
      if (error instanceof InputError) return skip(error.message);
      throw error;
    }
  };
}

/** Works out what an import would add and skip. It changes nothing. */
export function* previewImport(
  file: TaskFile,
  choices: ImportChoices,
  records: Records,
  context: EditContext,
): Steps<ImportPreview> {
  const columns = choices.columns ?? file.table?.columns ?? {};
  if (file.table && columns.title === undefined) {
    const message = "No column is named Title, Task or Subject.";
    return { question: { about: "title", message }, tasks: [], skipped: [] };
  }
  const { order, inDoubt: dateInDoubt } = orderOf(file.typedDates?.(columns) ?? []);
  if (dateInDoubt !== undefined && !choices.dateOrder) {
    const message = `The date ${dateInDoubt} is ambiguous: the file doesn't show whether the day or the month comes first.`;
    return { question: { about: "dateOrder", message }, dateInDoubt, tasks: [], skipped: [] };
  }

  const dateOrder = (dateInDoubt && choices.dateOrder) || order;
  const capture = { now: context.now, zone: records.settings.timeZone, dateOrder };
  const when = cached((text: string) => readWhen(text, capture));
  const found = yield* stage(0, 0.5, file.find({ ...capture, columns, when }));
  const items = yield* stage(0.5, 1, mapInSteps(found, sorter(file, records, context)));
  return {
    question: null,
    dateInDoubt,
    tasks: items.filter((item) => "draft" in item),
    skipped: items.filter((item) => "reason" in item),
  };
}
