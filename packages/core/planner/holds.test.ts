import { mondayAppointment } from "@test/support/agenda";
import { instant } from "@test/support/builders";
import { blockedDate, HIGH, jan, LOW, planning } from "@test/support/planning";

import { archiveTask, deleteTask, finishTask, updateTask } from "../tasks";

describe("a held block", () => {
  test("stays while it is running", () => {
    const plan = planning({ A: LOW }).at(jan(11, "10:20")).add("B", HIGH);
    expect(plan.lines).toEqual(["11 10:00–11:00 A", "11 11:00–12:00 B"]);
  });

  test("is one that starts within 30 minutes, and no later one", () => {
    const firstAt = (time: string): string | undefined =>
      planning({ A: LOW }, { now: jan(11, time) }).add("B", HIGH).lines[0];
    expect([firstAt("08:30"), firstAt("08:29")]).toEqual(["11 09:00–10:00 A", "11 09:00–10:00 B"]);
  });

  test("stays after it has ended earlier today without a tick", () => {
    const plan = planning({ A: {} }).at(jan(11, "23:55"));
    expect([plan.lines, plan.history]).toEqual([["11 10:00–11:00 A"], []]);
  });

  test("does not move up when the task before it is done early", () => {
    const plan = planning({ A: {}, B: {} }).at(jan(11, "10:40")).onTask("A", finishTask);
    expect(plan.lines).toEqual(["11 11:00–12:00 B"]);
  });
});

describe("a task under 5 minutes old", () => {
  const WEIGHTS = { L: LOW, M: {}, H: HIGH };

  test.each(["LMH", "LHM", "MLH", "MHL", "HLM", "HML"])(
    "typed as %s lands in score order",
    (typed) => {
      const plan = planning({});
      for (const name of typed) plan.add(name, { ...WEIGHTS[name as "L"], durationMin: 15 });
      expect(plan.lines).toEqual(["11 10:00–10:15 H", "11 10:15–10:30 M", "11 10:30–10:45 L"]);
    },
  );

  test("gives way although its block is running, but not once it is 5 minutes old", () => {
    const linesAt = (time: string): string[] =>
      planning({}).add("A", LOW).at(jan(11, time)).add("B", HIGH).lines;
    expect(linesAt("10:04")).toEqual(["11 10:05–11:05 B", "11 11:05–12:05 A"]);
    expect(linesAt("10:05")).toEqual(["11 10:00–11:00 A", "11 11:00–12:00 B"]);
  });

  test("stays for a higher task that would not take its slot", () => {
    const plan = planning({}).add("A", LOW).at(jan(11, "10:02"));
    plan.add("B", { ...HIGH, durationMin: 480 });
    expect(plan.lines).toEqual(["11 10:00–11:00 A", "12 09:00–17:00 B"]);
  });

  test("stays for a task that only wins the tie", () => {
    const plan = planning({})
      .add("A")
      .add("B", { deadline: instant(jan(29, "17:00")) });
    expect(plan.lines).toEqual(["11 10:00–11:00 A", "11 11:00–12:00 B"]);
  });
});

describe("a hold ends", () => {
  test.each([
    ["done", finishTask],
    ["archived", archiveTask],
    ["deleted", deleteTask],
  ])("when its task is %s", (_state, edit) => {
    const plan = planning({ A: {}, B: {} }).at(jan(11, "10:10")).onTask("A", edit);
    expect(plan.lines).toEqual(["11 10:10–11:10 B"]);
  });

  test.each(["10:10", "14:00"])("when its context changes at %s", (time) => {
    const plan = planning({ A: {} }).at(jan(11, time));
    expect(plan.onTask("A", updateTask, { context: "private" }).lines).toEqual([
      "11 18:00–19:00 A",
    ]);
  });

  test("when the time still ahead of it is no longer open", () => {
    const plan = planning({ A: {} }).at(jan(11, "10:20"));
    expect(plan.edit(() => [blockedDate("2027-01-11")]).lines).toEqual(["12 09:00–10:00 A"]);
  });

  test("but not when only time behind it is taken", () => {
    const plan = planning({ A: {} }).at(jan(11, "10:20"));
    plan.edit(() => [mondayAppointment("Call", "10:00", "10:15")]);
    expect(plan.lines).toEqual(["11 10:00–11:00 A"]);
  });
});

describe("a changed duration", () => {
  test.each([false, true])("resizes the block in place (splittable: %s)", (splittable) => {
    const plan = planning({ A: { splittable } }).at(jan(11, "10:10")).add("B", HIGH);
    const { id } = plan.block("A");
    plan.onTask("A", updateTask, { durationMin: 90 });
    expect(plan.lines).toEqual(["11 10:00–11:30 A", "11 11:30–12:30 B"]);
    plan.onTask("A", updateTask, { durationMin: 45 });
    expect(plan.lines).toEqual(["11 10:00–10:45 A", "11 10:45–11:45 B"]);
    expect(plan.block("A").id).toBe(id);
  });

  test("places the task anew if it would run into another held block", () => {
    const plan = planning({ A: {}, B: {} }).at(jan(11, "10:40"));
    plan.onTask("A", updateTask, { durationMin: 90 });
    expect(plan.lines).toEqual(["11 11:00–12:00 B", "11 12:00–13:30 A"]);
  });

  test("places the task anew if it would leave its window", () => {
    const plan = planning({ A: {} }, { now: jan(11, "16:00") });
    expect(plan.onTask("A", updateTask, { durationMin: 90 }).lines).toEqual(["12 09:00–10:30 A"]);
  });

  test("places the task anew if its held block would be a stub", () => {
    const plan = planning({ A: { durationMin: 10, splittable: true } }, { now: jan(11, "16:50") });
    expect(plan.onTask("A", updateTask, { durationMin: 90 }).lines).toEqual(["12 09:00–10:30 A"]);
  });

  test("shrinks a held part rather than leave a stub", () => {
    const plan = planning({ A: { splittable: true } }, { now: jan(11, "16:00") });
    plan.at(jan(11, "16:10")).onTask("A", updateTask, { durationMin: 70 });
    expect(plan.lines).toEqual(["11 16:00–16:55 A", "12 09:00–09:15 A"]);
  });
});
