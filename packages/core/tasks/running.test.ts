import { mondayAppointment } from "@test/support/agenda";
import { instant, newId } from "@test/support/builders";
import { HIGH, jan, LOW, planning } from "@test/support/planning";

import { canStartNow, extendBlock, finishWorkForToday, releaseBlock, startNow } from ".";

describe("Start now", () => {
  test("starts the task this minute and pushes held blocks on", () => {
    const plan = planning({ A: HIGH, B: LOW }).at(jan(11, "10:12")).onTask("B", startNow);
    expect(plan.lines).toEqual(["11 10:12–11:12 B", "11 11:12–12:12 A"]);
    expect(plan.history).toEqual([]);
  });

  test("keeps the block of a new task against a higher-scored one", () => {
    const plan = planning({ A: HIGH }).add("B", LOW).onTask("B", startNow).add("C", HIGH);
    expect(plan.lines[0]).toBe("11 10:00–11:00 B");
  });

  test("outranks an earliest start, an order, Not now and Done for today", () => {
    const id = newId();
    const plan = planning({
      A: { id },
      B: { afterTaskIds: [id], notBefore: instant(jan(14, "09:00")) },
    });
    plan.onBlock("B", releaseBlock).edit(finishWorkForToday()).onTask("B", startNow);
    expect(plan.lines).toEqual(["11 10:00–11:00 B", "12 09:00–10:00 A"]);
  });

  test("stops at the next appointment and plans the rest after it", () => {
    const plan = planning({ A: {} }, { more: [mondayAppointment("Call", "10:30", "11:00")] });
    expect(plan.onTask("A", startNow).lines).toEqual(["11 10:00–10:30 A", "11 11:00–11:30 A"]);
  });

  test("is offered only within the task's own hours", () => {
    const plan = planning({ Work: {}, Home: { context: "private" } });
    const offered = ["Work", "Home"].filter((title) =>
      canStartNow(plan.task(title), plan.outlook, plan.context.now),
    );
    expect(offered).toEqual(["Work"]);
    expect(() => plan.onTask("Home", startNow)).toThrow("only in free private hours");
  });
});

describe("+15 min", () => {
  test("lengthens the running block and pushes the next ones on in their order", () => {
    const plan = planning({ A: {}, B: { durationMin: 15 }, C: {} }).at(jan(11, "10:50"));
    plan.onBlock("A", extendBlock);
    expect(plan.lines).toEqual(["11 10:00–11:15 A", "11 11:15–11:30 B", "11 11:30–12:30 C"]);
    expect(plan.task("A").durationMin).toBe(75);
  });

  test("keeps its block at the end of the hours, and plans the extra time later", () => {
    const plan = planning({ A: {} }, { now: jan(11, "16:00") }).at(jan(11, "16:50"));
    expect(plan.onBlock("A", extendBlock).lines).toEqual(["11 16:00–17:00 A", "12 09:00–09:15 A"]);
  });

  test("is refused beyond the longest duration", () => {
    const plan = planning({ A: { durationMin: 470 } }, { now: jan(11, "09:00") });
    expect(() => plan.onBlock("A", extendBlock)).toThrow("A task can take at most 8 h");
  });
});
