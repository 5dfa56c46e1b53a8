import type { RecordKey } from "../records";
import type { Draft } from "./draft";
import { restamped, stampOf } from "./merge";

/** The server's time, and the device's own just before and after it asked. */
export interface ClockReading {
  askedAt: number;
  serverTime: number;
  answeredAt: number;
}

/** Clocks drift. A smaller step than this is not worth stamping records again. */
const DRIFT_MS = 10_000;

/** The offset nearest to the known one that fits the reading, so a slow answer does not move it. */
export function offsetFrom(
  known: number,
  { askedAt, serverTime, answeredAt }: ClockReading,
): number {
  return Math.min(Math.max(known, serverTime - answeredAt), serverTime - askedAt);
}

/** Corrects unsent stamps that were made before the device knew how wrong its clock is. */
export function correctStamps(
  draft: Draft,
  keys: Iterable<RecordKey>,
  reading: ClockReading,
): void {
  const { clockOffsetMs, lastSyncedAt } = draft.before.local.sync;
  const shift = offsetFrom(clockOffsetMs, reading) - clockOffsetMs;
  if (Math.abs(shift) <= DRIFT_MS) return;

  // The clock was set at some point since the last sync. A stamp that fits that span predates it.
  const lastSure = lastSyncedAt === null ? Infinity : lastSyncedAt + clockOffsetMs + DRIFT_MS;
  for (const key of keys) {
    const change = draft.current(key);
    const stamp = change ? stampOf(change) : 0;
    if (!change || stamp === 0 || (lastSure <= stamp && stamp <= reading.serverTime)) continue;
    const base = draft.unsent(key)?.base;
    const corrected = Math.min(stamp + shift, reading.serverTime);
    draft.write(restamped(change, Math.max(corrected, base ? stampOf(base) + 1 : 1)));
  }
}
