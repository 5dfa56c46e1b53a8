import Papa from "papaparse";

import { live, type Records } from "../records";
import { dateAt, wallTimeAt, type Instant } from "../time";

const COLUMNS = [
  "Title",
  "Notes",
  "Context",
  "Duration (min)",
  "Priority",
  "Importance",
  "Deadline",
  "Earliest start",
  "Splittable",
  "Status",
  "Completed",
  "Created",
];

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
/** The library's own pattern misses a cell of several lines. */
const FORMULA = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Every task as a row, with times in the Settings zone. No cell can open as a formula. */
export function tasksToCsv({ task: tasks, settings: { timeZone } }: Records): string {
  function local(instant: Instant | null): string {
    if (instant === null) return "";
    const moment = Date.parse(instant);
    return `${dateAt(moment, timeZone)} ${wallTimeAt(moment, timeZone)}`;
  }

  const rows = live(tasks).map((task) => [
    task.title,
    task.notes,
    task.context,
    task.durationMin,
    task.priority,
    task.importance,
    local(task.deadline),
    local(task.notBefore),
    task.splittable ? "yes" : "no",
    task.status,
    local(task.completedAt),
    local(task.createdAt),
  ]);
  // Quoting every cell keeps it whole in a spreadsheet that also splits at semicolons.
  return (
    BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { quotes: true, escapeFormulae: FORMULA })
  );
}
