import { at, instant, MONDAY_10 } from "@test/support/builders";
import { HIGH, jan, planning } from "@test/support/planning";

import { replan } from ".";
import { deletion, live, repeatRuleSchema, withChanges } from "../records";
import { finishBlock } from "../tasks";
import { HOUR_MS } from "../time";

test("a replan that changes nothing writes nothing and returns the same records", () => {
  const { records, context } = planning({ A: {}, B: { durationMin: 480, splittable: true } });
  const again = replan(records, { ...context, now: context.now + HOUR_MS });
  expect(again).toMatchObject({ changes: [], derived: [], dropped: [] });
  expect(again.records).toBe(records);
});

test("atRisk and rescheduleCount are written without a stamp and are not synced", () => {
  const plan = planning({ A: { deadline: instant(jan(11, "17:00")) } });
  const { updatedAt } = plan.task("A");
  plan.at(jan(12, "08:00"));
  expect(plan.task("A")).toMatchObject({ atRisk: true, rescheduleCount: 1, updatedAt });
  expect(plan.result.changes.map(({ kind }) => kind)).toEqual(["planBlock", "plan"]);
});

test("planVersion is the corrected time of the replan, and above any version before", () => {
  const plan = planning({});
  plan.context.clockOffsetMs = HOUR_MS;
  const corrected = at(MONDAY_10) + HOUR_MS;
  expect(plan.add("A").records.plan.planVersion).toBe(corrected);
  expect(plan.lines).toEqual(["11 10:00–11:00 A"]);

  plan.context.clockOffsetMs = 0;
  const versions = plan.add("B").records.plan.blocks.map(({ planVersion }) => planVersion);
  expect(versions).toEqual([corrected + 1, corrected + 1]);
});

test("a missed block keeps its id and the version of its plan", () => {
  const plan = planning({ A: {} });
  const { id, planVersion } = plan.block("A");
  plan.at(jan(12, "08:00"));
  expect(plan.records.planBlock.get(id)).toMatchObject({ state: "missed", planVersion });
  expect(plan.block("A").id).not.toBe(id);
});

test("a block whose tick was undone keeps its hold under a new id", () => {
  const plan = planning({ A: {} }).at(jan(11, "10:20")).add("B", HIGH);
  const block = plan.block("A");
  plan.edit(() => [deletion("planBlock", { ...block, state: "done" })]);
  expect(plan.lines[0]).toBe("11 10:00–11:00 A");
  expect(plan.block("A").id).not.toBe(block.id);
});

test("a block whose tick was undone is missed under a new id, and its tombstone stays", () => {
  const plan = planning({ A: {} });
  const block = plan.block("A");
  plan.context.now = at(jan(12, "08:00"));
  plan.edit(() => [deletion("planBlock", { ...block, state: "done" })]);
  expect(plan.history).toEqual(["missed 11 10:00–11:00 A"]);
  expect(plan.records.planBlock.get(block.id)?.deleted).toBe(true);
});

test("a repeat's instance beyond the horizon is not listed as unscheduled", () => {
  const plan = planning({}).add("A", { repeat: repeatRuleSchema.parse({ unit: "year" }) });
  plan.onBlock("A", finishBlock);
  expect(live(plan.records.task).map(({ status }) => status)).toEqual(["done", "open"]);
  expect([plan.lines, plan.unscheduled]).toEqual([[], []]);
});

test("an instance that other devices worked off is saved as done when it is first made here", () => {
  const plan = planning({}).add("A", { repeat: repeatRuleSchema.parse({ unit: "week" }) });
  const block = plan.onBlock("A", finishBlock).block("A");
  const ticked = { kind: "planBlock", record: { ...block, state: "done" } } as const;
  const synced = withChanges(plan.records, [ticked], [`task:${block.taskId}`]);
  const { changes, derived, dropped } = replan(synced, plan.context);
  const saved = withChanges(synced, [...changes, ...derived], dropped);
  expect(saved.task.get(block.taskId)?.status).toBe("done");
});

describe("two devices that each tick a block of one task", () => {
  const twoDevices = () => {
    const phone = planning(
      { A: { durationMin: 120, splittable: true } },
      { now: jan(11, "16:00") },
    );
    const tablet = phone.fork();
    const sync = () =>
      phone.edit(() =>
        live(tablet.records.planBlock).map((record) => ({ kind: "planBlock", record })),
      );
    return { phone, tablet, sync };
  };

  test("count the same part once, even if each had planned it at another time", () => {
    const { phone, tablet, sync } = twoDevices();
    tablet
      .at(jan(11, "16:05"))
      .edit(({ plan }) => [{ kind: "plan", record: { ...plan, blocks: [] } }]);
    phone.onBlock("A", finishBlock);
    tablet.onBlock("A", finishBlock);
    expect(sync().history).toEqual(["done 11 16:05–17:00 A"]);
    expect(phone.task("A").status).toBe("open");
  });

  test("finish the task when their parts add up to it", () => {
    const { phone, tablet, sync } = twoDevices();
    phone.onBlock("A", finishBlock);
    tablet.edit(finishBlock(tablet.records.plan.blocks[1]?.id ?? ""));
    expect([sync().task("A").status, phone.lines]).toEqual(["done", []]);
  });
});
