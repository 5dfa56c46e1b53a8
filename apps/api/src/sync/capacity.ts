import { MAX_RECORD_BYTES, MEGABYTE, type RefusedOp } from "@hourfern/core/contracts";

import type { Ledger } from "../store";

export const MAX_ACCOUNT_RECORDS = 200_000;
export const MAX_ACCOUNT_BYTES = 100 * MEGABYTE;

export type Refusal = Pick<RefusedOp, "code" | "reason" | "field">;

/** A full account still takes the writes that don't make it grow. */
export function lackOfRoom(
  before: Ledger,
  after: Ledger,
  recordBytes: number,
): Refusal | undefined {
  if (recordBytes > MAX_RECORD_BYTES) {
    return {
      code: "too_large",
      reason: `A record can take at most ${MAX_RECORD_BYTES / MEGABYTE} MB`,
    };
  }
  if (after.recordCount > Math.max(before.recordCount, MAX_ACCOUNT_RECORDS)) {
    const limit = MAX_ACCOUNT_RECORDS.toLocaleString("en");
    return { code: "account_full", reason: `An account can hold at most ${limit} records` };
  }
  if (after.byteCount > Math.max(before.byteCount, MAX_ACCOUNT_BYTES)) {
    const limit = MAX_ACCOUNT_BYTES / MEGABYTE;
    return { code: "account_full", reason: `An account can hold at most ${limit} MB` };
  }
  return undefined;
}
