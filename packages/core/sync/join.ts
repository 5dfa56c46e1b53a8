import type { DeviceData, DevicePatch, SyncMeta } from "../device";
import {
  everyRecord,
  keyOf,
  lookUp,
  UNSTAMPED,
  type Change,
  type Moment,
  type Records,
} from "../records";
import { correctStamps } from "./clock";
import { withFields } from "./content";
import { Draft } from "./draft";
import { mergePull, type Pull } from "./pull";

/** Signing in as `userId` would clear what this device has kept of another account. */
export function holdsOtherAccount({ local }: DeviceData, userId: string): boolean {
  return local.sync.ownerId !== null && local.sync.ownerId !== userId;
}

/** The record, or the one that it is a part of, has been in an account. */
function isOwned(records: Records, { kind, record }: Change): boolean {
  if (kind === "planBlock") {
    const task = lookUp(records, `task:${record.taskId}`);
    return !task || isOwned(records, task);
  }
  if (record.userId !== null || kind === "settings" || kind === "plan") return true;
  if (kind === "busyMonth") return records.calendar.get(record.calendarId)?.userId !== null;
  if (kind === "task" && record.seriesId !== null) {
    return Boolean(records.series.get(record.seriesId)?.userId);
  }
  return false;
}

/** What an account already has replaces a new device's settings and windows, and is not doubled. */
function replacedBy({ changes }: Pull): (change: Change) => boolean {
  const kinds = new Set(changes.map(({ kind }) => kind));
  const blocked = new Set(
    changes.flatMap(({ kind, record }) =>
      kind === "blockedDate" && !record.deleted ? record.date : [],
    ),
  );
  return ({ kind, record }) => {
    if (kind === "blockedDate") return blocked.has(record.date);
    return (kind === "settings" || kind === "timeWindow") && kinds.has(kind);
  };
}

/**
 * Signs the device in, given a pull of everything in the account. Whatever the account lacks is
 * queued, which also refills a server that was restored from an older backup.
 */
export function joinPatch(
  data: DeviceData,
  account: Pick<SyncMeta, "email" | "server">,
  pull: Pull,
  moment: Moment,
): DevicePatch {
  const { userId } = pull;
  const isNew = data.local.sync.ownerId !== userId;
  const isSwitch = holdsOtherAccount(data, userId);
  const isReplaced = replacedBy(pull);
  const draft = new Draft(data);

  const joining = everyRecord(data.records).flatMap((change) => {
    const key = keyOf(change);
    if ((isSwitch && isOwned(data.records, change)) || (isNew && isReplaced(change))) {
      draft.forget(key);
      return [];
    }
    // Nobody has touched it: default settings, an empty plan or a generated instance of a repeat.
    if (change.record.updatedAt === UNSTAMPED.updatedAt) return [];
    if (change.record.userId !== userId) draft.write(withFields(change, { userId }));
    if (draft.unsent(key)) return [];
    draft.queue(key, { base: null, automatic: key === "plan" });
    return key;
  });
  if (isNew) correctStamps(draft, joining, pull.clock);

  const meta = { ...account, ownerId: userId, signedIn: true, sessionLost: false };
  const patch = draft.toPatch({ ...meta, ...mergePull(draft, pull, moment) });
  const linked = Object.entries(data.local.phoneCalendars).filter(([, id]) =>
    draft.current(`calendar:${id}`),
  );
  return { ...patch, local: { ...patch.local, phoneCalendars: Object.fromEntries(linked) } };
}

/** Ends sync and keeps the records and the queue, for when the same user signs in again. */
export function leavePatch(
  { local }: DeviceData,
  { sessionLost }: Pick<SyncMeta, "sessionLost">,
): DevicePatch {
  // The server deletes a session's endpoint with it, and a deleted id can't be used again.
  return { local: { endpointId: null, sync: { ...local.sync, signedIn: false, sessionLost } } };
}
