import {
  createLocalState,
  type DeviceData,
  type DevicePatch,
  type LocalState,
  type Unsent,
} from "@hourfern/core/device";
import { keyOf, LISTED_KINDS, lookUp, type RecordKey } from "@hourfern/core/records";

/** Stored values by group and id. A group is a record kind, its unsent changes, or the local state. */
export type Entries = Map<string, Map<string, unknown>>;

const LOCAL = "local";
const UNSENT = "unsent-";

/** In such a group an entry's id is that of its record. Elsewhere it is the entry's whole key. */
export function isRecordList(group: string): boolean {
  return (LISTED_KINDS as readonly string[]).includes(group);
}

export function listTouchedKeys({ changes, dropped, outbox, local }: DevicePatch): string[] {
  return [
    ...(changes?.map(keyOf) ?? []),
    ...(dropped ?? []),
    ...[...(outbox?.keys() ?? [])].map((key) => UNSENT + key),
    ...(local ? [LOCAL] : []),
  ];
}

function getValue(data: DeviceData, key: string): unknown {
  if (key === LOCAL) return data.local;
  if (key.startsWith(UNSENT)) return data.outbox.get(key.slice(UNSENT.length) as RecordKey);
  return lookUp(data.records, key as RecordKey)?.record;
}

/** The entries of `data` for `keys`, with undefined for one that it no longer has. */
export function selectEntries(data: DeviceData, keys: readonly string[]): Entries {
  const entries: Entries = new Map();
  for (const key of keys) {
    const [group = key, recordId = key] = key.split(":");
    const values = entries.get(group) ?? new Map<string, unknown>();
    entries.set(group, values.set(isRecordList(group) ? recordId : key, getValue(data, key)));
  }
  return entries;
}

export function toDeviceData(entries: Entries, empty: DeviceData): DeviceData {
  const storedRecords: Record<string, unknown> = {};
  const outbox = new Map<RecordKey, Unsent>();
  for (const [group, values] of entries) {
    if (group.startsWith(UNSENT)) {
      for (const [key, value] of values) {
        outbox.set(key.slice(UNSENT.length) as RecordKey, value as Unsent);
      }
    } else if (group !== LOCAL) {
      storedRecords[group] = isRecordList(group) ? values : values.get(group);
    }
  }
  const local = createLocalState(entries.get(LOCAL)?.get(LOCAL) as LocalState | undefined);
  return { records: { ...empty.records, ...storedRecords }, outbox, local };
}
