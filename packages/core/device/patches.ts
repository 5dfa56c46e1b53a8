import { dequal } from "dequal";

import type { Replanned } from "../planner";
import { keyOf, lookUp, stampAfter, type Change, type Moment, type RecordKey } from "../records";
import type { DeviceData, DevicePatch, Unsent } from "./data";

/** What set a replan off. It decides whether the new plan is uploaded. */
export type ReplanCause = "edit" | "time" | "sync";

/** A device that never joined an account keeps no outbox: its first sign-in queues everything. */
function queue(data: DeviceData, changes: readonly Change[]): Map<RecordKey, Unsent> {
  const queued = new Map<RecordKey, Unsent>();
  if (data.local.sync.ownerId === null) return queued;
  for (const key of changes.map(keyOf)) {
    if (!data.outbox.has(key)) queued.set(key, { base: lookUp(data.records, key) ?? null });
  }
  return queued;
}

/** Stamps and queues what an edit changed. */
export function editPatch(
  data: DeviceData,
  edited: readonly Change[],
  moment: Moment,
): DevicePatch {
  const { ownerId, signedIn } = data.local.sync;
  const changes = edited.flatMap((change) => {
    const previous = lookUp(data.records, keyOf(change))?.record;
    if (dequal(previous, change.record)) return [];
    const userId = signedIn ? ownerId : (previous?.userId ?? null);
    const updatedAt = stampAfter(previous?.updatedAt, moment);
    return { kind: change.kind, record: { ...change.record, userId, updatedAt } } as Change;
  });
  return { changes, outbox: queue(data, changes) };
}

export function replanPatch(data: DeviceData, result: Replanned, cause: ReplanCause): DevicePatch {
  const uploads = result.changes.filter(({ kind }) => kind !== "plan" || cause !== "sync");
  return {
    changes: [...result.changes, ...result.derived],
    dropped: result.dropped,
    outbox: queue(data, uploads),
  };
}
