import { readBackup, toBackup, type Backup } from "@hourfern/core/backup";
import { loadHolidays } from "@hourfern/core/holidays";
import { replan, withEdit, type Unscheduled } from "@hourfern/core/planner";
import { derivedId, type Edit } from "@hourfern/core/records";
import type { TextFile } from "@hourfern/core/text";
import { toInstant, type Instant } from "@hourfern/core/time";

import { naming } from "./input-file.mjs";

export interface Replay extends Backup {
  unscheduled: Pick<Unscheduled, "taskId" | "reason">[];
  busy: { start: Instant; end: Instant }[];
  replanMs: number;
}

/** Ids that follow from the export, so that the same command always prints the same plan. */
function idsFrom(text: string): () => string {
  let last = text;
  return () => (last = derivedId(last));
}

export async function replay({ name, text }: TextFile, edits: readonly Edit[]): Promise<Replay> {
  const { records, exportedAt } = naming(name, () => readBackup(text));
  const now = Date.parse(exportedAt);
  const holidays = await loadHolidays(records.settings);
  const context = { now, clockOffsetMs: 0, holidays, newId: idsFrom(text) };
  const edited = edits.reduce((sofar, edit) => withEdit(sofar, edit, context), records);

  const started = performance.now();
  const { records: planned, outlook } = replan(edited, context);
  const replanMs = performance.now() - started;

  return {
    ...toBackup(planned, now),
    unscheduled: outlook.unscheduled.map(({ taskId, reason }) => ({ taskId, reason })),
    busy: outlook.busy.map(({ start, end }) => ({ start: toInstant(start), end: toInstant(end) })),
    replanMs,
  };
}
