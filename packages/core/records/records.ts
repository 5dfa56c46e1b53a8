import { defaultSettings, UNSTAMPED } from "./defaults";
import {
  LISTED_KINDS,
  type Change,
  type ListedKind,
  type RecordKey,
  type RecordOf,
  type SingleKind,
} from "./kinds";

type Lists = { readonly [K in ListedKind]: ReadonlyMap<string, RecordOf<K>> };

/**
 * All of a user's records by kind and id, deleted ones included. It is never changed in place, and
 * a kind that a change leaves alone keeps its identity, so results can be cached per map.
 */
export type Records = { readonly [K in SingleKind]: RecordOf<K> } & Lists;

export function emptyRecords(timeZone: string): Records {
  const lists = Object.fromEntries(LISTED_KINDS.map((kind) => [kind, new Map()]));
  return {
    ...(lists as unknown as Lists),
    settings: defaultSettings(timeZone),
    plan: { ...UNSTAMPED, planVersion: 0, blocks: [] },
  };
}

function splitKey(key: RecordKey): [ListedKind, string] {
  return key.split(":") as [ListedKind, string];
}

/**
 * Puts `changes` in, and takes the `dropped` records out without a trace. Dropping suits only
 * records that no other device has; the others are deleted by a change.
 */
export function withChanges(
  records: Records,
  changes: readonly Change[],
  dropped: readonly RecordKey[] = [],
): Records {
  if (changes.length === 0 && dropped.length === 0) return records;
  const next: Record<keyof Records, unknown> = { ...records };
  const listOf = (kind: ListedKind): Map<string, unknown> => {
    if (next[kind] === records[kind]) next[kind] = new Map<string, unknown>(records[kind]);
    return next[kind] as Map<string, unknown>;
  };
  for (const key of dropped) {
    if (key === "settings" || key === "plan") {
      next[key] = emptyRecords(records.settings.timeZone)[key];
    } else {
      const [kind, id] = splitKey(key);
      listOf(kind).delete(id);
    }
  }
  for (const { kind, record } of changes) {
    if (kind === "settings" || kind === "plan") next[kind] = record;
    else listOf(kind).set(record.id, record);
  }
  return next as Records;
}

/** The current version of a record, deleted or not. */
export function lookUp(records: Records, key: RecordKey): Change | undefined {
  if (key === "settings" || key === "plan") return { kind: key, record: records[key] } as Change;
  const [kind, id] = splitKey(key);
  const record = records[kind].get(id);
  return record && ({ kind, record } as Change);
}

export function everyRecord(records: Records): Change[] {
  const all: Change[] = [
    { kind: "settings", record: records.settings },
    { kind: "plan", record: records.plan },
  ];
  for (const kind of LISTED_KINDS) {
    for (const record of records[kind].values()) all.push({ kind, record } as Change);
  }
  return all;
}

/** The records of one kind that are not deleted. */
export function live<T extends { deleted: boolean }>(list: ReadonlyMap<string, T>): T[] {
  return [...list.values()].filter((record) => !record.deleted);
}

export function deletion<K extends ListedKind>(kind: K, record: RecordOf<K>): Change {
  return { kind, record: { ...record, deleted: true } } as Change;
}
