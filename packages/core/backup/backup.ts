import { z } from "zod";

import {
  emptyRecords,
  InputError,
  instantField,
  live,
  RECORD_SCHEMAS,
  withChanges,
  type Change,
  type Plan,
  type PlanBlock,
  type Records,
} from "../records";
import { checkFileText, MEGABYTE } from "../text";
import { toInstant, type Instant } from "../time";

const FORMAT = "hourfern";
const VERSION = 1;
export const MAX_BACKUP_BYTES = 100 * MEGABYTE;

const backupSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  exportedAt: instantField("exportedAt"),
  settings: RECORD_SCHEMAS.settings,
  timeWindows: z.array(RECORD_SCHEMAS.timeWindow),
  blockedDates: z.array(RECORD_SCHEMAS.blockedDate),
  tasks: z.array(RECORD_SCHEMAS.task),
  planBlocks: z.array(RECORD_SCHEMAS.planBlock),
  series: z.array(RECORD_SCHEMAS.series).default([]),
  appointments: z.array(RECORD_SCHEMAS.appointment).default([]),
  calendars: z.array(RECORD_SCHEMAS.calendar).default([]),
  busyMonths: z.array(RECORD_SCHEMAS.busyMonth).default([]),
});

/** The JSON export. */
export type Backup = z.infer<typeof backupSchema>;

export interface BackupContents {
  exportedAt: Instant;
  records: Records;
}

export function toBackup(records: Records, now: number): Backup {
  const history = live(records.planBlock).filter(
    ({ taskId }) => !records.task.get(taskId)?.deleted,
  );
  return {
    format: FORMAT,
    version: VERSION,
    exportedAt: toInstant(now),
    settings: records.settings,
    timeWindows: live(records.timeWindow),
    blockedDates: live(records.blockedDate),
    // Only its tombstone keeps a deleted instance of a repeat from being made again.
    tasks: [...records.task.values()].filter(
      ({ deleted, seriesId }) => !deleted || records.series.get(seriesId ?? "")?.deleted === false,
    ),
    planBlocks: [...history, ...records.plan.blocks],
    // An ended repeat still keeps its missed instances archived.
    series: [...records.series.values()].filter(
      ({ deleted, closedBefore }) => !deleted || closedBefore,
    ),
    appointments: live(records.appointment),
    calendars: live(records.calendar),
    busyMonths: live(records.busyMonth),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new InputError("This is not a Hourfern export: it is not JSON, or it was cut short.");
  }
}

function parseBackup(text: string): Backup {
  checkFileText(text, MAX_BACKUP_BYTES);
  const json = parseJson(text);
  const header = z.object({ format: z.literal(FORMAT), version: z.number() }).safeParse(json).data;
  if (!header) {
    throw new InputError("This is not a Hourfern export: it lacks our format name or version.");
  }
  if (header.version > VERSION) {
    throw new InputError(
      "This export comes from a newer version of Hourfern. Update the app first.",
    );
  }
  const { data, error } = backupSchema.safeParse(json);
  if (data) return data;
  const field = z.core.toDotPath(error.issues[0]?.path ?? []);
  throw new InputError(`The export has a fault at ${field}: ${error.issues[0]?.message}`, field);
}

function planOf(planned: PlanBlock[], empty: Plan): Plan {
  const blocks = planned.sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  const { planVersion, updatedAt, userId } = blocks.reduce<Omit<Plan, "blocks">>(
    (latest, block) => (block.planVersion >= latest.planVersion ? block : latest),
    empty,
  );
  return { planVersion, updatedAt, userId, blocks };
}

/** The records of an export. Throws an `InputError` that names the first fault. */
export function readBackup(text: string): BackupContents {
  const backup = parseBackup(text);
  const empty = emptyRecords(backup.settings.timeZone);
  const planned = backup.planBlocks.filter(({ state }) => state === "planned");
  const byKind = {
    settings: [backup.settings],
    plan: [planOf(planned, empty.plan)],
    timeWindow: backup.timeWindows,
    blockedDate: backup.blockedDates,
    task: backup.tasks,
    planBlock: backup.planBlocks.filter(({ state }) => state !== "planned"),
    series: backup.series,
    appointment: backup.appointments,
    calendar: backup.calendars,
    busyMonth: backup.busyMonths,
  };
  const changes = Object.entries(byKind).flatMap(([kind, list]) =>
    list.map((record) => ({ kind, record }) as Change),
  );
  return { exportedAt: backup.exportedAt, records: withChanges(empty, changes) };
}
