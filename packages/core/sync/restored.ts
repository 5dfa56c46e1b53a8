import { dequal } from "dequal";

import { relink } from "../backup";
import { everyRecord, isGenerated, keyOf, type Change, type RecordKey } from "../records";
import type { Instant } from "../time";
import { isDeletion, withFields } from "./content";
import type { Draft } from "./draft";
import { restamped, stampOf } from "./merge";

function isEntered(change: Change): boolean {
  return !isDeletion(change) && !(change.kind === "task" && isGenerated(change.record));
}

function predates({ kind, record }: Change, exportedAt: Instant): boolean {
  return (kind === "task" || kind === "series") && record.createdAt <= exportedAt;
}

/**
 * A restore gives new ids only to what the device knows to be deleted. This does the same for the
 * deletions that the first pull after it has brought, so that restored tasks stay.
 */
export function keepRestored(draft: Draft): void {
  const { restoredFrom } = draft.before.local.sync;
  if (restoredFrom === null) return;

  const versions = everyRecord(draft.before.records)
    .filter(isEntered)
    .flatMap((had) => {
      const merged = draft.current(keyOf(had));
      if (!merged || (isDeletion(merged) && !predates(had, restoredFrom))) return [];
      return isDeletion(merged) ? withFields(had, { userId: merged.record.userId }) : merged;
    });

  const gone = new Set<RecordKey>();
  const relinked = (change: Change): Change => relink(change, (key) => gone.has(key));
  for (const version of versions.filter((change) => predates(change, restoredFrom))) {
    // An earlier restore's copy may have been deleted as well.
    for (let there; (there = draft.current(keyOf(relinked(version)))) && isDeletion(there);) {
      gone.add(keyOf(there));
    }
  }

  for (const version of versions) {
    const next = relinked(version);
    if (dequal(next, version)) continue;
    if (keyOf(next) === keyOf(version))
      draft.edit(restamped(next, stampOf(version) + 1), { automatic: false });
    else if (!draft.current(keyOf(next))) draft.edit(next, { automatic: false });
  }
}
