import type { Change } from "@hourfern/core/records";
import { compareVersions, replacesStored } from "@hourfern/core/sync";

import { digest } from "../auth/secrets";
import type { StoredRecord } from "../store";
import { toEpochMs } from "./change-time";

type Verdict = "repeats" | "loses" | Pick<StoredRecord, "json" | "overtakenHash">;

export function changeIn(row: StoredRecord): Change {
  return JSON.parse(row.json) as Change;
}

/** Puts one change to the merge rule, and gives what to store if it wins. */
export function resolveWrite(change: Change, row: StoredRecord | undefined, now: number): Verdict {
  const json = JSON.stringify(change);
  if (!row) return { json, overtakenHash: null };

  const stored = changeIn(row);
  const lead = compareVersions(change, stored);
  if (lead === 0) return "repeats";
  // Sent again, a version that gave way despite its later stamp would win by that stamp.
  if (row.overtakenHash !== null && row.overtakenHash === digest(json)) return "loses";
  if (lead > 0) return { json, overtakenHash: row.overtakenHash };
  if (!replacesStored(change, stored, { storedAt: toEpochMs(row.changedAt), now })) return "loses";
  return { json, overtakenHash: digest(row.json) };
}
