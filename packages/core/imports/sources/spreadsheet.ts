import { readRepeat } from "../../capture";
import { mapInSteps } from "../../steps";
import { dateFields } from "../cells/dates";
import { readMinutes } from "../cells/durations";
import {
  contextNamedBy,
  isTicked,
  readClosedStatus,
  readImportance,
  readPriority,
  readYesOrNo,
} from "../cells/keywords";
import { readRrule } from "../cells/rrule";
import { isKnownColumn, matchColumns, type ColumnField } from "../columns";
import { cellAt, type Row, type Table } from "../table";
import { FINISHED, valueReader, type Found, type ReadContext, type TaskFile } from "../task-file";

const IN_HOURS = /hour|stunde|heure|hora|\b(h|hrs?|std)\b/i;
const TOTAL = /^((grand )?totals?|sum|summe|gesamt):?$/i;

/** Exports, ours among them, put an apostrophe before text that would pass for a formula. */
const FORMULA_GUARD = /^'(?=\s*[=+\-@＝＋－＠\t])/;

function taskOf(row: Row, { header, rows }: Table, context: ReadContext): Found {
  const { columns, zone, when } = context;
  const cell = (field: ColumnField): string =>
    cellAt(row, columns[field]).replace(FORMULA_GUARD, "");
  const item = { place: row.place, title: cell("title") };
  const reason = readClosedStatus(cell("status")) ?? (isTicked(cell("done")) ? FINISHED : null);
  if (reason) return { ...item, reason };
  if (row === rows.at(-1) && TOTAL.test(item.title))
    return { ...item, reason: "A total, not a task" };

  const { read, unread } = valueReader();
  const due = read("Deadline", cell("deadline"), (day) =>
    when(`${day} ${cell("deadlineTime")}`.trim()),
  );
  const dates = dateFields(read("Start", cell("notBefore"), when), due, zone);
  const unitMin = IN_HOURS.test(header[columns.durationMin ?? -1] ?? "") ? 60 : 1;
  // A full date may be spelled anew when the sheet is saved, and "tomorrow" is a new date each day.
  const dueName = due && /\d{4}/.test(cell("deadline")) ? due.date : cell("deadline");
  return {
    ...item,
    notes: cell("notes"),
    identity: [item.title, cell("notes"), dueName],
    fields: {
      ...dates,
      durationMin: read("Duration", cell("durationMin"), (text) => readMinutes(text, unitMin)),
      priority: read("Priority", cell("priority"), readPriority),
      importance: read("Importance", cell("importance"), readImportance),
      splittable: read("Splittable", cell("splittable"), readYesOrNo),
      context: contextNamedBy(cell("context")),
      repeat: read("Repeat", cell("repeat"), (text) =>
        readYesOrNo(text) === false
          ? undefined
          : (readRrule(text, dates, context) ?? readRepeat(text)),
      ),
    },
    unread,
  };
}

/** Reports `leadingRows` as skipped when `header` has no known column name and is only a guess. */
function listGuessedHeaderRows({ header, leadingRows }: Table): Found[] {
  if (header.some(isKnownColumn)) return [];
  const reason = "Taken for the column names";
  return leadingRows.map(({ place, cells }) => ({ place, title: cells.join(" "), reason }));
}

export function spreadsheetFile(table: Table): TaskFile {
  return {
    source: "Spreadsheet",
    table: { header: table.header, columns: matchColumns(table.header) },
    typedDates: ({ deadline, notBefore }) =>
      table.rows.flatMap((row) => [cellAt(row, deadline), cellAt(row, notBefore)]),
    *find(context) {
      const found = yield* mapInSteps(table.rows, (row) => taskOf(row, table, context));
      return [...listGuessedHeaderRows(table), ...found];
    },
  };
}
