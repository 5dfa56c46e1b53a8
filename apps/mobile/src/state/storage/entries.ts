import {
  applyPatch,
  localStateSchema,
  type DeviceData,
  type DevicePatch,
  type Unsent,
} from "@hourfern/core/device";
import { keyOf, lookUp, type Change, type RecordKey } from "@hourfern/core/records";

/** A device's data as flat entries: one per record, one per unsent change, one for local state. */
export type Entries = Map<string, unknown>;

const LOCAL = "local";
const UNSENT = "unsent-";

/** The part of an entry's key before the id, such as "task" or "unsent-task". */
export function groupOf(entryKey: string): string {
  const colon = entryKey.indexOf(":");
  return colon < 0 ? entryKey : entryKey.slice(0, colon);
}

export function entriesTouchedBy({ changes, dropped, outbox, local }: DevicePatch): string[] {
  return [
    ...(changes?.map(keyOf) ?? []),
    ...(dropped ?? []),
    ...[...(outbox?.keys() ?? [])].map((key) => UNSENT + key),
    ...(local ? [LOCAL] : []),
  ];
}

/** Undefined for an entry that is gone. */
export function entryOf(data: DeviceData, key: string): unknown {
  if (key === LOCAL) return data.local;
  if (key.startsWith(UNSENT)) return data.outbox.get(key.slice(UNSENT.length) as RecordKey);
  return lookUp(data.records, key as RecordKey)?.record;
}

export function withEntries(empty: DeviceData, entries: Entries): DeviceData {
  const changes: Change[] = [];
  const outbox = new Map<RecordKey, Unsent>();
  entries.forEach((value, key) => {
    if (key.startsWith(UNSENT)) outbox.set(key.slice(UNSENT.length) as RecordKey, value as Unsent);
    else if (key !== LOCAL) changes.push({ kind: groupOf(key), record: value } as Change);
  });
  const local = localStateSchema.parse(entries.get(LOCAL) ?? {});
  return applyPatch(empty, { changes, outbox, local });
}
