import type { DeviceData } from "../device";
import { lookUp, type Change, type RecordKey, type Records } from "../records";

type Queue = Pick<DeviceData, "outbox" | "records">;

/** The record that a user would say they changed: a block's task, or a month's calendar. */
function subjectOf(records: Records, key: RecordKey): RecordKey {
  const change = lookUp(records, key);
  if (change?.kind === "planBlock") return `task:${change.record.taskId}`;
  return change?.kind === "busyMonth" ? `calendar:${change.record.calendarId}` : key;
}

/** How many of the user's changes wait to be sent. A Done is one, though it writes three records. */
export function pendingOps({ outbox, records }: Queue): number {
  const subjects = new Set<RecordKey>();
  for (const [key, { automatic, refusal }] of outbox) {
    if (!automatic && refusal === undefined) subjects.add(subjectOf(records, key));
  }
  if (subjects.size > 1) subjects.delete("plan");
  return subjects.size;
}

export interface RefusedChange {
  key: RecordKey;
  subject: Change;
  reason: string;
}

export function refusedChanges({ outbox, records }: Queue): RefusedChange[] {
  const refused = new Map<RecordKey, RefusedChange>();
  for (const [own, { refusal }] of outbox) {
    if (refusal === undefined) continue;
    const key = subjectOf(records, own);
    const subject = lookUp(records, key) ?? lookUp(records, own);
    if (subject) refused.set(key, { key, subject, reason: refusal });
  }
  return [...refused.values()];
}
