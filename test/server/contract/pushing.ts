import type { Ledger } from "@hourfern/api/store";
import { MAX_ACCOUNT_BYTES, MAX_ACCOUNT_RECORDS } from "@hourfern/api/sync/capacity";
import { everyRecord } from "@hourfern/core/records";

import { aTask, newId, recordsOf } from "../../support/builders";
import { planOp, taskOp } from "../ops";
import { times, type World } from "../world";

const OPTIONAL_FIELDS = ["notBefore", "afterTaskIds", "seriesId", "occurrenceDate", "importKey"];

export function describePushing(world: World): void {
  it("gives a whole account's records to a second device", async () => {
    const phone = await world.device();
    const ops = everyRecord(recordsOf({ tasks: [aTask()] }));
    expect(await phone.push(ops)).toEqual({ refused: [], winners: [], serverTime: world.stamp() });
    const { changes } = await (await world.device(phone.email)).pull();
    expect(changes).toEqual(
      ops.map(({ kind, record }) => ({ kind, record: { ...record, userId: phone.userId } })),
    );
  });

  it("fills in a task's optional fields and drops unknown ones", async () => {
    const phone = await world.device();
    const task = aTask();
    const leftOut = Object.fromEntries(OPTIONAL_FIELDS.map((field) => [field, undefined]));
    await phone.push([taskOp(task, { ...leftOut, isAdmin: true })]);
    expect(await phone.tasks()).toEqual([{ ...task, userId: phone.userId }]);
  });

  it.each([
    "a\0b",
    "half \ud83d",
    "🌿 ü 漢",
    "'); drop table records; --",
    '{"a\\"},NULL',
    "<b>\u2028x",
  ])("keeps the text %j as it is", async (text) => {
    const phone = await world.device();
    await phone.push([taskOp(aTask(), { title: text, notes: text })]);
    expect(await phone.tasks()).toMatchObject([{ title: text, notes: text }]);
  });

  it("changes nothing when a push is repeated", async () => {
    const phone = await world.device();
    const ops = [taskOp(aTask()), planOp(newId())];
    await phone.push(ops);
    const { pulledAt } = await phone.pull();
    expect(await phone.push(ops)).toMatchObject({ refused: [], winners: [] });
    expect(await phone.pull(pulledAt)).toMatchObject({ changes: [], pulledAt });
  });

  it("names each refused op and applies the rest", async () => {
    const phone = await world.device();
    const [first, bad, last] = [aTask(), aTask(), aTask()];
    const { refused } = await phone.push([
      taskOp(first),
      taskOp(bad, { durationMin: 485 }),
      { kind: "constructor", record: bad },
      null,
      { kind: "task" },
      taskOp(bad, { id: 7 }),
      taskOp(last),
    ]);
    expect(refused).toMatchObject([
      { index: 1, kind: "task", id: bad.id, code: "invalid", field: "durationMin" },
      { index: 2, kind: "constructor", id: bad.id, field: "kind" },
      { index: 3, kind: null, id: null },
      { index: 4, kind: "task", reason: "record must be an object" },
      { index: 5, id: null, reason: "id must be a UUID" },
    ]);
    expect(await phone.tasks()).toMatchObject([{ id: first.id }, { id: last.id }]);
  });

  it("takes 500 of the longest tasks, and refuses 501 whole", async () => {
    const phone = await world.device();
    const ops = times(501, () => taskOp(aTask({ notes: "\u0001".repeat(2000) })));
    expect(await phone.call("POST /sync", { ops })).toMatchObject({
      status: 400,
      body: { field: "ops", message: "ops must hold at most 500 changes" },
    });
    expect(await phone.tasks()).toEqual([]);
    expect((await phone.push(ops.slice(1))).refused).toEqual([]);
  });

  it("refuses a record of over 2 MB", async () => {
    const phone = await world.device();
    const plan = planOp(newId());
    plan.record.blocks = times(8000, () => plan.record.blocks).flat();
    const { refused } = await phone.push([plan, taskOp(aTask())]);
    expect(refused).toMatchObject([{ index: 0, kind: "plan", code: "too_large" }]);
  });

  it.each<[Partial<Ledger>, string]>([
    [{ recordCount: MAX_ACCOUNT_RECORDS }, "An account can hold at most 200,000 records"],
    [{ byteCount: MAX_ACCOUNT_BYTES }, "An account can hold at most 100 MB"],
  ])("takes no new record at %j, and still takes a deletion", async (totals, reason) => {
    const phone = await world.device();
    const task = aTask();
    await phone.push([taskOp(task)]);
    await world.services.store.records.update(
      phone.userId,
      [`task:${task.id}`],
      ({ ledger, rows }) => ({
        ledger: { ...ledger, ...totals },
        rows,
      }),
    );
    const { refused } = await phone.push([taskOp(aTask()), taskOp(task, { deleted: true })]);
    expect(refused).toMatchObject([{ index: 0, code: "account_full", reason }]);
    expect(await phone.tasks()).toMatchObject([{ id: task.id, deleted: true }]);
  });
}
