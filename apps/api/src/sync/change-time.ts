import { toInstant } from "@hourfern/core/time";

import type { ChangeTime } from "../store";

const MICROS_PER_MS = 1000;

/** Rises even while the clock stands still, steps back, or differs between server processes. */
export function nextChangeTime(previous: ChangeTime, now: number): ChangeTime {
  return Math.max(previous + 1, now * MICROS_PER_MS);
}

export function toEpochMs(time: ChangeTime): number {
  return Math.floor(time / MICROS_PER_MS);
}

/** An ISO instant with six decimals. */
export function toCursor(time: ChangeTime): string {
  const micros = String(time % MICROS_PER_MS).padStart(3, "0");
  return toInstant(toEpochMs(time)).replace("Z", `${micros}Z`);
}

export function fromCursor(cursor: string): ChangeTime {
  const micros = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? "";
  const time = Date.parse(cursor) * MICROS_PER_MS + Number(micros.padEnd(3, "0"));
  return Math.min(Math.max(time, 0), Number.MAX_SAFE_INTEGER);
}
