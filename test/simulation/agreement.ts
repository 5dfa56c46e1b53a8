import assert from "node:assert/strict";

import { overlaps, weeklyWindows } from "@hourfern/core/hours";
import { isOpen } from "@hourfern/core/planner";
import { everyRecord, keyOf, live, UNSTAMPED, type Records } from "@hourfern/core/records";
import { shareable } from "@hourfern/core/sync";

import type { Client } from "../sync/client";
import { getLastDateWithHours } from "../support/planning";

function synced(records: Records): object {
  const entered = everyRecord(records).filter(
    ({ kind, record }) => kind !== "plan" && record.updatedAt !== UNSTAMPED.updatedAt,
  );
  return Object.fromEntries(
    entered.map((change) => [keyOf(change), { ...shareable(change).record, userId: null }]),
  );
}

/** Each device holds what the server holds, has nothing left to send, and hides no task. */
export function expectConverged(clients: readonly Client[], stored: Records): void {
  for (const { state, account } of clients) {
    const { records, outbox, outlook } = state();
    assert.equal(account.status.getState().failure, null);
    assert.deepEqual([...outbox], []);
    assert.deepEqual(synced(records), synced(stored));

    const shown = new Set(
      [...records.plan.blocks, ...outlook.unscheduled].map(({ taskId }) => taskId),
    );
    const due = live(records.task).filter(
      (task) =>
        isOpen(task) && (task.notBefore ?? "") < getLastDateWithHours(outlook, task.context),
    );
    assert.deepEqual(
      due.filter(({ id }) => !shown.has(id)),
      [],
      "An open task is neither planned nor listed",
    );
  }
  const windows = weeklyWindows(stored);
  const clashes = windows.filter((one) =>
    windows.some((other) => one !== other && one.weekday === other.weekday && overlaps(one, other)),
  );
  assert.deepEqual(clashes, []);
}

/** Devices that agree on the time also show the same plan, instances and counts. */
export function expectSameView(clients: readonly Client[]): void {
  const [first, ...others] = clients.map(({ state }) => {
    const { plan, task } = state().records;
    return {
      blocks: plan.blocks.map(({ id, taskId, start, end }) => `${start} ${end} ${taskId} ${id}`),
      tasks: Object.fromEntries(
        live(task).map((record) => [record.id, { ...record, userId: null }]),
      ),
    };
  });
  for (const other of others) assert.deepEqual(other, first);
}
