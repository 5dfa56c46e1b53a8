import { keyOf, type Change, type RecordKey } from "@hourfern/core/records";

import type { Holdings, Ledger, StoredRecord } from "../store";
import { lackOfRoom, type Refusal } from "./capacity";
import { nextChangeTime } from "./change-time";
import { changeIn, resolveWrite } from "./verdict";

export interface Merged extends Holdings {
  winners: Change[];
  refusals: Map<Change, Refusal>;
}

function withWrite(
  ledger: Ledger,
  bytes: number,
  replaced: StoredRecord | undefined,
  now: number,
): Ledger {
  return {
    changedAt: nextChangeTime(ledger.changedAt, now),
    recordCount: ledger.recordCount + (replaced ? 0 : 1),
    byteCount: ledger.byteCount + bytes - Buffer.byteLength(replaced?.json ?? ""),
  };
}

/** Applies the merge rule to each change in turn, and gives the rows to write. */
export function mergeBatch(
  stored: Holdings,
  changes: Change[],
  sessionId: string,
  now: number,
): Merged {
  const current = new Map(stored.rows.map((row) => [row.key, row]));
  const lost = new Set<RecordKey>();
  const refusals = new Map<Change, Refusal>();
  let { ledger } = stored;

  for (const change of changes) {
    const key = keyOf(change);
    const row = current.get(key);
    const verdict = resolveWrite(change, row, now);
    if (verdict === "loses") lost.add(key);
    if (verdict === "loses" || verdict === "repeats") continue;

    const { json, overtakenHash } = verdict;
    const bytes = Buffer.byteLength(json);
    const next = withWrite(ledger, bytes, row, now);
    const refusal = lackOfRoom(ledger, next, bytes);
    if (refusal) {
      refusals.set(change, refusal);
      continue;
    }
    ledger = next;
    const boundTo = change.kind === "deviceEndpoint" ? sessionId : null;
    current.set(key, { key, json, overtakenHash, changedAt: ledger.changedAt, sessionId: boundTo });
  }

  const rows = [...current.values()];
  return {
    ledger,
    rows: rows.filter(({ changedAt }) => changedAt > stored.ledger.changedAt),
    winners: rows.filter(({ key }) => lost.has(key)).map(changeIn),
    refusals,
  };
}
