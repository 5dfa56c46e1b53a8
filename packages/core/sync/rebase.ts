import { dequal } from "dequal";

import { RECORD_SCHEMAS, type Change } from "../records";
import { isDeletion, shareable, withFields } from "./content";
import { compareVersions, restamped, stampOf } from "./merge";

/** Fields that only make sense together, so they come from one side. */
const BOUND_FIELDS = [
  ["status", "completedAt"],
  ["seriesId", "occurrenceDate"],
  ["rule", "startDate"],
  ["appliesFrom", "earlier"],
  ["holidayCountry", "holidayRegion"],
];

function valueOf({ record }: Change, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}

/** The fields in which a user's edits set two versions apart. */
export function changedFields(from: Change, to: Change): string[] {
  const [before, after] = [shareable(from), shareable(to)];
  return Object.keys(after.record)
    .filter((field) => field !== "updatedAt" && field !== "userId")
    .filter((field) => !dequal(valueOf(before, field), valueOf(after, field)))
    .flatMap((field) => BOUND_FIELDS.find((bound) => bound.includes(field)) ?? field);
}

/**
 * Writes an unsent edit again on top of a pulled version. A field that both changed goes to the later
 * record. The result is `theirs` itself when nothing of the edit is left to send.
 */
export function rebase(base: Change | null, mine: Change, theirs: Change): Change {
  const winner = compareVersions(mine, theirs) > 0 ? mine : theirs;
  const mergesWhole = mine.kind === "plan" || mine.kind === "planBlock" || isDeletion(winner);
  if (base === null || mergesWhole) return winner;

  const theirFields = changedFields(base, theirs);
  if (theirFields.length === 0 && winner === mine) return mine;

  const entered = shareable(mine);
  const kept = changedFields(base, mine)
    .filter((field) => winner === mine || !theirFields.includes(field))
    .map((field) => [field, valueOf(entered, field)] as const);
  const merged = withFields(shareable(theirs), Object.fromEntries(kept));
  if (winner === theirs && changedFields(theirs, merged).length === 0) return theirs;
  // Two sound edits can add up to nonsense, such as a window that ends before it starts.
  if (!RECORD_SCHEMAS[merged.kind].safeParse(merged.record).success) return winner;
  return restamped(merged, Math.max(stampOf(mine), stampOf(theirs) + 1));
}
