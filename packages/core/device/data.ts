import { emptyRecords, withChanges, type Change, type RecordKey, type Records } from "../records";
import { createLocalState, type LocalState } from "./local-state";

/** A record that waits to be sent. What goes out is its current version, so edits coalesce. */
export interface Unsent {
  /** The version that the edits started from, or null for a new record. */
  base: Change | null;
  /** Worked out by the app, not asked for by the user. It gives way to any pulled version. */
  automatic: boolean;
  /** The version in a push that has had no answer, so the server may or may not have it. */
  sent?: Change;
  /** Why the server turned it down. It stays back until it is edited or the user tries again. */
  refusal?: string;
}

/** Everything that a device stores. */
export interface DeviceData {
  records: Records;
  outbox: ReadonlyMap<RecordKey, Unsent>;
  local: LocalState;
}

/** One step from a `DeviceData` to the next. It is saved whole or not at all. */
export interface DevicePatch {
  changes?: readonly Change[];
  /** Taken out before `changes` go in. */
  dropped?: readonly RecordKey[];
  /** Null takes a record out of the outbox. */
  outbox?: ReadonlyMap<RecordKey, Unsent | null>;
  local?: Partial<LocalState>;
}

export function emptyDevice(timeZone: string): DeviceData {
  return { records: emptyRecords(timeZone), outbox: new Map(), local: createLocalState() };
}

export function applyPatch(data: DeviceData, patch: DevicePatch): DeviceData {
  let { outbox } = data;
  if (patch.outbox?.size) {
    const next = new Map(outbox);
    for (const [key, unsent] of patch.outbox) {
      if (unsent) next.set(key, unsent);
      else next.delete(key);
    }
    outbox = next;
  }
  return {
    records: withChanges(data.records, patch.changes ?? [], patch.dropped),
    outbox,
    local: patch.local ? { ...data.local, ...patch.local } : data.local,
  };
}
