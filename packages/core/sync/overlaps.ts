import { without, type Stretch } from "../hours";
import { derivedId, keyOf, type Change } from "../records";
import type { Draft } from "./draft";
import { compareVersions, restamped, stampOf } from "./merge";

/** The window cut down to `parts`. Ids and stamps are derived, so every device writes the same. */
function cutTo(window: Change<"timeWindow">, parts: Stretch[]): Change[] {
  const { record } = window;
  const pieces = parts.map(({ start, end }, index) => {
    const id = index === 0 ? record.id : derivedId(`${record.id} ${record.updatedAt} ${start}`);
    return { ...record, id, start, end };
  });
  return (pieces.length > 0 ? pieces : [{ ...record, deleted: true }]).map((piece) =>
    restamped({ kind: "timeWindow", record: piece }, stampOf(window) + 1),
  );
}

/** Where windows from two devices overlap, the newer one keeps the overlap. */
export function settleOverlaps(draft: Draft, arrived: readonly Change[]): void {
  const keys = new Set(arrived.filter(({ kind }) => kind === "timeWindow").map(keyOf));
  if (keys.size === 0) return;
  for (const id of draft.before.records.timeWindow.keys()) keys.add(`timeWindow:${id}`);

  const newestFirst = [...keys]
    .map((key) => draft.current(key))
    .filter((change) => change?.kind === "timeWindow")
    .filter(({ record }) => !record.deleted)
    .sort((one, other) => compareVersions(other, one));

  for (const [index, window] of newestFirst.entries()) {
    const parts = newestFirst
      .slice(0, index)
      .filter(({ record }) => record.weekday === window.record.weekday)
      .reduce<Stretch[]>(
        (left, newer) => left.flatMap((part) => without(part, newer.record)),
        [window.record],
      );
    if (parts[0] === window.record) continue;
    for (const piece of cutTo(window, parts)) draft.edit(piece, { automatic: true });
  }
}
