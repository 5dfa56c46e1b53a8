import { isIcal } from "../ical";
import { InputError } from "../records";
import type { Steps } from "../steps";
import { checkFileText, MAX_TASK_FILE_BYTES } from "../text";
import { googleTasksFile } from "./sources/google-tasks";
import { spreadsheetFile } from "./sources/spreadsheet";
import { isTickTick, tickTickFile } from "./sources/ticktick";
import { isTodoist, todoistFile } from "./sources/todoist";
import { todosFile } from "./sources/todos";
import { readTable } from "./table";
import { checkItemCount, type TaskFile } from "./task-file";

const NOT_A_TABLE: [test: (text: string) => boolean, message: string][] = [
  [
    (text) => text.startsWith("PK\x03\x04"),
    "This is a workbook or a zip archive. Save the sheet as CSV, or unpack the archive first.",
  ],
  [
    (text) => /^\s*(%PDF|<[!?a-z])/i.test(text),
    "This is a document, not a list of tasks. Choose a CSV, JSON or .ics export.",
  ],
  [
    (text) => text.slice(0, 10).includes("\0") || text.includes("\uFFFD"),
    "The file is not text in UTF-8. If it is a spreadsheet, save it as “CSV UTF-8”.",
  ],
];

/** Tells a file's source by its content, since its name often says nothing. */
export function* readTaskFile(written: string): Steps<TaskFile> {
  checkFileText(written, MAX_TASK_FILE_BYTES);
  const text = written.replace(/^\uFEFF+/, "").normalize();
  if (/^\s*(\{|\[\s*[[{"\]])/.test(text)) return googleTasksFile(text);
  if (isIcal(text)) return yield* todosFile(text);

  const [, refusal] = NOT_A_TABLE.find(([test]) => test(text)) ?? [];
  if (refusal) throw new InputError(refusal);
  const table = readTable(text);
  checkItemCount(table.rows.length);
  if (isTodoist(table)) return todoistFile(table);
  return isTickTick(table) ? tickTickFile(table) : spreadsheetFile(table);
}
