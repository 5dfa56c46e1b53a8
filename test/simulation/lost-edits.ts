import assert from "node:assert/strict";

import {
  isGenerated,
  lookUp,
  type Change,
  type RecordKey,
  type Records,
  type Task,
} from "@hourfern/core/records";
import { isDeletion } from "@hourfern/core/sync";

import type { Ledger } from "./ledger";
import { haveSame, unreplaced, valueIn, type Write } from "./writes";

function isRightlyDeletedOrKept(final: Change, writes: Write[]): boolean {
  if (writes.some(({ change }) => isDeletion(change))) return isDeletion(final);
  // Sync itself deletes a window that a newer one covers, and a miss that was none.
  return !isDeletion(final) || final.kind === "timeWindow" || valueIn(final, "state") === "missed";
}

function keptItsTick(final: Change, writes: Write[]): boolean {
  const isDone = (change: Change): boolean => valueIn(change, "state") === "done";
  return isDone(final) || !unreplaced(writes).some(({ change }) => isDone(change));
}

/** The writes whose value the merge rule allows a field to end up with. */
function listAllowedWrites(field: string, writes: Write[], clocksHeld: boolean): Write[] {
  // A record that a restore makes on two devices has no common base, and so merges whole.
  // Two devices with different zones or series versions generate different values for an instance.
  const hasOwnGeneratedValue = ({ previous }: Write): boolean =>
    previous?.kind === "task" &&
    isGenerated(previous.record) &&
    !haveSame(field, writes[0]?.previous, previous);
  const competingWrites = writes.filter(
    (write) => write.fields.includes(field) || !write.previous || hasOwnGeneratedValue(write),
  );
  const last = competingWrites.at(-1) as Write;
  const metLaterRecord = writes
    .slice(writes.indexOf(last) + 1)
    .some(({ seen }) => !seen.includes(last));
  const onlyTookBack = competingWrites.some(({ previous }) =>
    haveSame(field, previous, last.change),
  );
  const mayLose = !clocksHeld || metLaterRecord || onlyTookBack;
  return [
    ...(mayLose ? unreplaced(competingWrites) : [last]),
    ...competingWrites.filter(({ rewritten }) => rewritten),
  ];
}

/** The fields of a task that the app may have set by itself after a merge. */
function settledByApp(task: Task, stored: Records, ledger: Ledger): string[] {
  const writesOf = (key: RecordKey): Write[] => ledger.writes.get(key) ?? [];
  const own = writesOf(`task:${task.id}`);
  const ofBlocks = [...stored.planBlock.values()]
    .filter(({ taskId }) => taskId === task.id)
    .flatMap(({ id }) => writesOf(`planBlock:${id}`));
  const entered = (field: string): unknown[] =>
    own
      .filter(({ fields }) => fields.includes(field))
      .flatMap(({ change }) => valueIn(change, field));

  // Parts that were ticked on different devices add up to the whole.
  const isUsedUp =
    task.status === "done" &&
    !entered("completedAt").includes(task.completedAt) &&
    new Set([...own, ...ofBlocks].map(({ device }) => device)).size > 1;
  // A task that a restore keeps alive gets a new id.
  const isRelinked = task.afterTaskIds.some((id) => !entered("afterTaskIds").includes(id));
  return [...(isUsedUp ? ["status", "completedAt"] : []), ...(isRelinked ? ["afterTaskIds"] : [])];
}

/** Each edit stands, or gave way as the merge rule allows. */
export function expectNoEditLost(ledger: Ledger, stored: Records): void {
  for (const [key, writes] of ledger.writes) {
    const final = lookUp(stored, key);
    assert(final, `${key} never reached the server`);
    const expectThat = (holds: boolean, fault: string): void =>
      assert(holds, `${key} ${fault}: ${JSON.stringify(final.record)}`);

    expectThat(isRightlyDeletedOrKept(final, writes), "has the wrong deleted flag");
    if (isDeletion(final) || final.kind === "timeWindow") continue;
    if (final.kind === "planBlock") expectThat(keptItsTick(final, writes), "lost its tick");
    if (final.kind === "planBlock" || ledger.crossed.has(key)) continue;

    const fields = new Set(writes.flatMap((write) => write.fields));
    if (final.kind === "task")
      settledByApp(final.record, stored, ledger).forEach((field) => fields.delete(field));
    for (const field of fields) {
      const allowed = listAllowedWrites(field, writes, ledger.clocksHeld);
      expectThat(
        allowed.some(({ change }) => haveSame(field, change, final)),
        `lost an edit of ${field}`,
      );
    }
  }
}
