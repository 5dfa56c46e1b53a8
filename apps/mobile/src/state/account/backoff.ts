const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/** The wait after some failures in a row. The clock's odd milliseconds keep devices out of step. */
export function backoffMs(failures: number, now: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS) + (now % FIRST_WAIT_MS);
}
