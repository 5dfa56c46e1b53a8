import type { z } from "zod";

import type { RECORD_SCHEMAS } from "./schemas";

/** A user has exactly one record of these kinds, and it has no id. */
const SINGLE_KINDS = ["settings", "plan"] as const;
export const LISTED_KINDS = [
  "timeWindow",
  "blockedDate",
  "task",
  "planBlock",
  "series",
  "appointment",
  "calendar",
  "busyMonth",
  "deviceEndpoint",
] as const;
/** Every kind of record that is stored and synced. */
export const KINDS = [...SINGLE_KINDS, ...LISTED_KINDS] as const;

export type SingleKind = (typeof SINGLE_KINDS)[number];
export type ListedKind = (typeof LISTED_KINDS)[number];
export type Kind = SingleKind | ListedKind;
export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;

/** A new version of one record. */
export type Change<K extends Kind = Kind> = { [P in K]: { kind: P; record: RecordOf<P> } }[K];

/** Names one record among all of a user's. */
export type RecordKey = SingleKind | `${ListedKind}:${string}`;

export function keyOf(change: Change): RecordKey {
  return change.kind === "settings" || change.kind === "plan"
    ? change.kind
    : `${change.kind}:${change.record.id}`;
}
