import type { z } from "zod";

import { blockedDateSchema } from "./blocked-date";
import { appointmentSchema, busyMonthSchema, calendarSchema } from "./busy";
import { deviceEndpointSchema } from "./device-endpoint";
import { planBlockSchema, planSchema } from "./plan";
import { seriesSchema } from "./series";
import { settingsSchema } from "./settings";
import { taskSchema } from "./task";
import { timeWindowSchema } from "./time-window";

/** Every kind of record that is stored and synced. */
export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  plan: planSchema,
  timeWindow: timeWindowSchema,
  blockedDate: blockedDateSchema,
  task: taskSchema,
  /** Done, missed and released blocks. Planned ones are in `plan`. */
  planBlock: planBlockSchema,
  series: seriesSchema,
  appointment: appointmentSchema,
  calendar: calendarSchema,
  busyMonth: busyMonthSchema,
  deviceEndpoint: deviceEndpointSchema,
};

export type Kind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;

/** A user has exactly one record of these kinds, and it has no id. */
export type SingleKind = "settings" | "plan";
export type ListedKind = Exclude<Kind, SingleKind>;

function isSingleKind(kind: Kind): kind is SingleKind {
  return kind === "settings" || kind === "plan";
}

export const KINDS = Object.keys(RECORD_SCHEMAS) as Kind[];
export const LISTED_KINDS = KINDS.filter((kind): kind is ListedKind => !isSingleKind(kind));

/** A new version of one record. */
export type Change<K extends Kind = Kind> = { [P in K]: { kind: P; record: RecordOf<P> } }[K];

/** Names one record among all of a user's. */
export type RecordKey = SingleKind | `${ListedKind}:${string}`;

export function keyOf(change: Change): RecordKey {
  return change.kind === "settings" || change.kind === "plan"
    ? change.kind
    : `${change.kind}:${change.record.id}`;
}
