import { readSchedule } from "../../capture";
import { MAX_DURATION_MIN, type RepeatRule } from "../../records";
import { occurrenceDates } from "../../repeats";
import { mapInSteps } from "../../steps";
import { addDays, dateAt } from "../../time";
import { dateFields, knownZone, type When } from "../cells/dates";
import { readMinutes } from "../cells/durations";
import { readPriority } from "../cells/keywords";
import { cellsByName, hasColumns, type Row, type Table } from "../table";
import { valueReader, type Found, type ReadContext, type TaskFile } from "../task-file";

const NO_PRIORITY = 4;

export function isTodoist(table: Table): boolean {
  return hasColumns(table, "type", "content", "priority");
}

/** Reads a date or a repeat, such as "10 Apr 17:15" or "ev sun". A repeat is due on its next date. */
function readDue(
  text: string,
  context: ReadContext,
): (When & { repeat?: RepeatRule }) | null | undefined {
  const once = context.when(text);
  const schedule = once === null ? readSchedule(text, context) : null;
  if (!schedule?.repeat) return once;
  const { repeat, time } = schedule;
  const from = schedule.date ?? dateAt(context.now, context.zone);
  const [date = from] = occurrenceDates({ ...repeat, interval: 1 }, from, from, addDays(from, 6));
  return { date, time, repeat };
}

export function todoistFile(table: Table): TaskFile {
  const cellOf = cellsByName(table);
  const typeOf = (row: Row): string => cellOf(row, "type").toLowerCase();

  const items: { row: Row; comments: string[] }[] = [];
  for (const row of table.rows) {
    const above = items.at(-1);
    const isComment = typeOf(row) === "note" && above && typeOf(above.row) === "task";
    if (isComment) above.comments.push(cellOf(row, "content"));
    else items.push({ row, comments: [] });
  }

  function taskOf(row: Row, comments: string[], context: ReadContext): Found {
    const cell = (name: string): string => cellOf(row, name);
    const item = { place: row.place, title: cell("content") };
    const isHeading = typeOf(row) === "section" || item.title.startsWith("* ");
    if (isHeading) return { ...item, reason: "A heading, not a task" };
    if (typeOf(row) !== "task") return { ...item, reason: "Not a task" };

    const { read, unread } = valueReader();
    const zone = knownZone(cell("timezone"));
    const due = read("Date", cell("date"), (text) => readDue(text, context));
    const planned = due && { zone, ...due };
    const deadline = read("Deadline", cell("deadline"), context.when);
    const unitMin = /^day/i.test(cell("durationunit")) ? MAX_DURATION_MIN : 1;
    const priority = Number(cell("priority")) === NO_PRIORITY ? "" : cell("priority");
    return {
      ...item,
      notes: [cell("description"), ...comments].filter(Boolean).join("\n\n"),
      identity: [item.title, cell("description"), cell("date")],
      fields: {
        // Beside a deadline, Todoist's date is the day on which the user meant to begin.
        ...dateFields(deadline && planned, deadline ?? planned, context.zone),
        repeat: due?.repeat,
        priority: read("Priority", priority, readPriority),
        durationMin: read("Duration", cell("duration"), (text) => readMinutes(text, unitMin)),
      },
      unread,
    };
  }

  return {
    source: "Todoist",
    // In Todoist a task without a flag ranks below all three flags.
    usualPriority: "low",
    typedDates: () => table.rows.flatMap((row) => [cellOf(row, "date"), cellOf(row, "deadline")]),
    find: (context) => mapInSteps(items, ({ row, comments }) => taskOf(row, comments, context)),
  };
}
