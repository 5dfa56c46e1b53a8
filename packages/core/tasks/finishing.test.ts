import { instant, windowsOn } from "@test/support/builders";
import { jan, planning, type Planning } from "@test/support/planning";

import { archiveTask, finishBlock, finishTask, reopenBlock, reopenTask, updateTask } from ".";

/** A task in three parts of an hour, at the end of the first. */
function threeParts(weekdays = [1, 2, 3]): Planning {
  const windows = windowsOn(weekdays, "10:00", "11:00", "work");
  return planning({ A: { durationMin: 180, splittable: true } }, { windows }).at(jan(11, "11:00"));
}

const LATER_PARTS = ["12 10:00–11:00 A", "13 10:00–11:00 A"];

describe("Done", () => {
  test("on a block finishes that part, and the last part finishes the task", () => {
    const plan = threeParts().onBlock("A", finishBlock);
    expect([plan.task("A").status, plan.lines]).toEqual(["open", LATER_PARTS]);
    plan.onBlock("A", finishBlock).onBlock("A", finishBlock);
    expect(plan.task("A")).toMatchObject({
      status: "done",
      completedAt: instant(jan(11, "11:00")),
    });
  });

  test("on a task finishes every part, and each keeps its times", () => {
    const plan = threeParts().onTask("A", finishTask);
    expect(plan.history).toEqual(
      ["11 10:00–11:00 A", ...LATER_PARTS].map((line) => `done ${line}`),
    );
    expect([plan.task("A").status, plan.lines]).toEqual(["done", []]);
  });

  test("frees whatever of the block lies in the future", () => {
    const plan = planning({ A: {}, B: {} }).at(jan(11, "10:12")).onBlock("A", finishBlock);
    expect([plan.history, plan.lines]).toEqual([["done 11 10:00–11:00 A"], ["11 10:15–11:15 B"]]);
  });
});

describe("Reopen", () => {
  test("plans the work that the last Done took away, and no earlier part", () => {
    const plan = threeParts().onBlock("A", finishBlock).onTask("A", finishTask);
    plan.onTask("A", reopenTask);
    expect([plan.history, plan.lines]).toEqual([["done 11 10:00–11:00 A"], LATER_PARTS]);
    expect(plan.task("A")).toMatchObject({ status: "open", completedAt: null });
  });

  test("plans all of a task that was partly unscheduled when it was finished", () => {
    const plan = threeParts([1]).onTask("A", finishTask).onTask("A", reopenTask);
    expect([plan.history, plan.unscheduled]).toEqual([[], ["A: 120 min, horizon full"]]);
  });

  test("never snaps back to done, even after the duration was cut below the time done", () => {
    const plan = threeParts().onBlock("A", finishBlock);
    plan.onTask("A", updateTask, { durationMin: 30 }).onTask("A", reopenTask).at(jan(11, "12:00"));
    expect([plan.task("A").status, plan.lines]).toEqual(["open", ["12 10:00–10:30 A"]]);
  });

  test("keeps the done parts of an archived task", () => {
    const plan = threeParts().onBlock("A", finishBlock).onTask("A", archiveTask);
    expect(plan.onTask("A", reopenTask).lines).toEqual(LATER_PARTS);
  });

  test("of one part plans that part again and opens its task", () => {
    const plan = threeParts();
    const { id } = plan.block("A");
    plan.onTask("A", finishTask).edit(reopenBlock(id));
    expect([plan.task("A").status, plan.lines]).toEqual(["open", ["12 10:00–11:00 A"]]);
  });
});
