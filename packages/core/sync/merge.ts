import { dequal } from "dequal";

import type { Change } from "../records";
import { MINUTE_MS, toInstant } from "../time";
import { fingerprint, isDeletion, withFields } from "./content";

/** What a person did outranks what a rollover assumed. */
const BLOCK_STATE_RANK = { planned: 0, missed: 1, released: 2, done: 3 };

/** How far a stamp may run ahead of the server before it is put down to a wrong clock. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

function standing(change: Change): number[] {
  const { kind, record } = change;
  return [
    Number(isDeletion(change)),
    kind === "planBlock" ? BLOCK_STATE_RANK[record.state] : 0,
    kind === "plan" ? record.planVersion : 0,
    Date.parse(record.updatedAt),
  ];
}

/**
 * The one merge rule, as a total order over the versions of a record: positive if `one` wins,
 * negative if `other` does, and zero if they are the same version.
 */
export function compareVersions(one: Change, other: Change): number {
  const others = standing(other);
  const lead = standing(one)
    .map((value, index) => value - (others[index] ?? 0))
    .find((difference) => difference !== 0);
  if (lead !== undefined) return lead;
  if (dequal(one.record, other.record)) return 0;
  const [left, right] = [fingerprint(one), fingerprint(other)];
  return Number(left > right) - Number(left < right);
}

export function isSameVersion(one: Change | null | undefined, other: Change): boolean {
  return one ? compareVersions(one, other) === 0 : false;
}

/** The same content as if it had been written at `time`. */
export function restamped(change: Change, time: number): Change {
  const updatedAt = toInstant(time);
  return withFields(
    change,
    change.kind === "plan" ? { updatedAt, planVersion: time } : { updatedAt },
  );
}

export function stampOf({ kind, record }: Change): number {
  return kind === "plan" ? record.planVersion : Date.parse(record.updatedAt);
}

/**
 * The merge rule as a server applies it. A version that arrived stamped in the future counts, against
 * a write with a sound stamp, as written when it arrived. So a fast clock locks no record.
 */
export function replacesStored(
  incoming: Change,
  stored: Change,
  { storedAt, now }: { storedAt: number; now: number },
): boolean {
  const cameEarly = stampOf(stored) > storedAt + CLOCK_SLACK_MS;
  const isSound = stampOf(incoming) <= now + CLOCK_SLACK_MS;
  const lead = compareVersions(incoming, stored);
  if (lead >= 0 || !cameEarly || !isSound) return lead > 0;
  return compareVersions(incoming, restamped(stored, storedAt - 1)) > 0;
}
