import { dayMeant, UTC } from "../../ical";
import type { Priority } from "../../records";
import { mapInSteps } from "../../steps";
import { dateAt, wallTimeAt } from "../../time";
import { dateFields, knownZone, whenAt, type When } from "../cells/dates";
import { contextNamedBy, readYesOrNo } from "../cells/keywords";
import { readRrule } from "../cells/rrule";
import { cellsByName, hasColumns, type Table } from "../table";
import {
  DELETED,
  FINISHED,
  valueReader,
  type Found,
  type ReadContext,
  type TaskFile,
} from "../task-file";

type Cell = (name: string) => string;

const PRIORITIES: Partial<Record<number, Priority>> = { 1: "low", 3: "medium", 5: "high" };
const INSTANT = /^(2\d{3}-\d\d-\d\d)[T ]([\d:.]+)(?:Z|([+-]\d\d):?(\d\d))$/;

export function isTickTick(table: Table): boolean {
  return hasColumns(table, "listname", "title", "status", "isallday");
}

function readInstant(text: string, cell: Cell, context: ReadContext): When | null | undefined {
  const [, date, time, hours = "+00", minutes = "00"] = INSTANT.exec(text) ?? [];
  // A spreadsheet that saved the file again may have written the date its own way.
  if (date === undefined) return context.when(text);
  const epochMs = Date.parse(`${date}T${time}${hours}:${minutes}`);
  if (Number.isNaN(epochMs)) return null;

  const zone = knownZone(cell("timezone"));
  if (readYesOrNo(cell("isallday"))) {
    const day = zone
      ? dateAt(epochMs, zone)
      : dayMeant({ wall: epochMs, isDate: false, zone: UTC });
    return { date: day, time: null };
  }
  if (!zone || !readYesOrNo(cell("isfloating"))) return whenAt(epochMs);
  return { date: dateAt(epochMs, zone), time: wallTimeAt(epochMs, zone) };
}

function taskOf(place: string, cell: Cell, context: ReadContext): Found {
  const item = { place, title: cell("title") };
  const status = Number(cell("status"));
  if (status !== 0) return { ...item, reason: status < 0 ? DELETED : FINISHED };

  const { read, unread } = valueReader();
  const when = (text: string): When | null | undefined => readInstant(text, cell, context);
  const dates = dateFields(
    read("Start", cell("startdate"), when),
    read("Due", cell("duedate"), when),
    context.zone,
  );
  return {
    ...item,
    notes: cell("content"),
    // Its taskId only numbers the rows of one export.
    identity: [item.title, cell("listname"), cell("createdtime")],
    fields: {
      ...dates,
      priority: PRIORITIES[Number(cell("priority"))],
      context: contextNamedBy(cell("tags"), cell("listname"), cell("foldername")),
      repeat: read("Repeat", cell("repeat"), (text) => readRrule(text, dates, context)),
    },
    unread,
  };
}

export function tickTickFile(table: Table): TaskFile {
  const cellOf = cellsByName(table);
  return {
    source: "TickTick",
    typedDates: () =>
      table.rows.flatMap((row) => [cellOf(row, "startdate"), cellOf(row, "duedate")]),
    find: (context) =>
      mapInSteps(table.rows, (row) => taskOf(row.place, (name) => cellOf(row, name), context)),
  };
}
