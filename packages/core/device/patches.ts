import { dequal } from "dequal";

import type { Replanned } from "../planner";
import {
  asEntered,
  keyOf,
  lookUp,
  stampAfter,
  type Change,
  type Moment,
  type RecordKey,
} from "../records";
import type { DeviceData, DevicePatch, Unsent } from "./data";

/**
 * What set a replan off, which decides what becomes of the new plan. After an "edit" it competes with
 * other devices' plans. After "time" or a "merge" it is uploaded unless another plan arrives first.
 * After "sync" it stays on the device, so that two devices never answer each other's plans.
 */
export type ReplanCause = "edit" | "time" | "merge" | "sync";

/** A device that never joined an account keeps no outbox: its first sign-in queues everything. */
function queue(
  data: DeviceData,
  changes: readonly Change[],
  isAutomatic: (change: Change) => boolean,
): Map<RecordKey, Unsent> {
  const queued = new Map<RecordKey, Unsent>();
  if (data.local.sync.ownerId === null) return queued;
  for (const change of changes) {
    const key = keyOf(change);
    const waiting = data.outbox.get(key) ?? {
      base: lookUp(data.records, key) ?? null,
      automatic: true,
    };
    const automatic = waiting.automatic && isAutomatic(change);
    const unsent = { base: waiting.base, automatic, ...(waiting.sent && { sent: waiting.sent }) };
    if (!dequal(unsent, data.outbox.get(key))) queued.set(key, unsent);
  }
  return queued;
}

/** A record made while signed out has no owner, which lets it join any account later. */
function ownerOf({ local, records }: DeviceData, change: Change): string | null {
  const { ownerId, signedIn } = local.sync;
  return signedIn ? ownerId : (lookUp(records, keyOf(change))?.record.userId ?? null);
}

/** Stamps and queues what an edit changed. */
export function editPatch(
  data: DeviceData,
  edited: readonly Change[],
  moment: Moment,
): DevicePatch {
  const changes = edited.flatMap((change) => {
    const previous = lookUp(data.records, keyOf(change))?.record;
    if (dequal(previous, change.record)) return [];
    const userId = ownerOf(data, change);
    const updatedAt = stampAfter(previous?.updatedAt, moment);
    // The replan works the rest out again, as it will on every device that pulls this version.
    const entered = change.kind === "task" ? asEntered(change.record) : change.record;
    return { kind: change.kind, record: { ...entered, userId, updatedAt } } as Change;
  });
  return { changes, outbox: queue(data, changes, () => false) };
}

export function replanPatch(data: DeviceData, result: Replanned, cause: ReplanCause): DevicePatch {
  const uploads = result.changes.filter(({ kind }) => kind !== "plan" || cause !== "sync");
  return {
    changes: [...result.changes, ...result.derived],
    dropped: result.dropped,
    outbox: queue(data, uploads, ({ kind }) => kind !== "plan" || cause !== "edit"),
  };
}
