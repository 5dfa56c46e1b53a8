import { keyOf, type Change } from "@hourfern/core/records";

import { signedOutError } from "../http/api-error";
import type { Services } from "../services";
import type { Session } from "../store";
import { mergeBatch, type Merged } from "./merge-batch";

/** The one way in which records are written: merge under the account's lock, then tell devices. */
export async function saveChanges(
  { store, now }: Services,
  { id, userId }: Session,
  changes: Change[],
): Promise<Merged> {
  const merged = await store.records.update(userId, changes.map(keyOf), (stored) =>
    mergeBatch(stored, changes, id, now()),
  );
  if (!merged) throw signedOutError();
  if (merged.rows.length > 0) store.signals.publish({ userId, changedAt: merged.ledger.changedAt });
  return merged;
}
