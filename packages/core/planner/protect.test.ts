import { instant, newId } from "@test/support/builders";
import { HIGH, jan, LOW, planning } from "@test/support/planning";

import { changeSettings } from "../records";

const MONDAY_9 = { now: jan(11, "09:00") };
const PROTECT = changeSettings({ protectDeadlines: true });
const WHOLE_DAY = { ...HIGH, durationMin: 480 };
const TUESDAY_17 = instant(jan(12, "17:00"));

test("protection moves a task forward just far enough to save its deadline", () => {
  const plan = planning(
    { A: WHOLE_DAY, B: WHOLE_DAY, Due: { ...LOW, deadline: TUESDAY_17 } },
    MONDAY_9,
  );
  expect(plan.lines).toEqual(["11 09:00–17:00 A", "12 09:00–17:00 B", "13 09:00–10:00 Due"]);
  plan.edit(PROTECT);
  expect(plan.lines).toEqual(["11 09:00–17:00 A", "12 09:00–10:00 Due", "13 09:00–17:00 B"]);
  expect(plan.task("Due").atRisk).toBe(false);
});

test("protection changes nothing when no deadline is late, or none can be saved", () => {
  const plan = planning({
    A: HIGH,
    Kept: { ...LOW, deadline: TUESDAY_17 },
    Lost: { ...LOW, deadline: instant(jan(11, "10:30")) },
  });
  const before = plan.records.plan;
  expect(plan.edit(PROTECT).records.plan).toBe(before);
});

test("protection prefers the higher score when not all deadlines can be kept", () => {
  const due = { ...LOW, durationMin: 300, deadline: TUESDAY_17 };
  const plan = planning(
    { A: WHOLE_DAY, B: WHOLE_DAY, Lower: due, Higher: { ...due, importance: 2 } },
    MONDAY_9,
  );
  plan.edit(PROTECT);
  expect([plan.task("Higher").atRisk, plan.task("Lower").atRisk]).toEqual([false, true]);
});

test("protection never gives up a deadline that score order keeps, even for a higher score", () => {
  const deadline = instant(jan(11, "17:00"));
  const plan = planning(
    {
      A: { ...HIGH, durationMin: 300 },
      Higher: { ...LOW, importance: 2, durationMin: 480, deadline },
      Kept: { ...LOW, deadline },
    },
    { now: jan(10, "09:00") },
  ).edit(PROTECT);
  expect([plan.task("Kept").atRisk, plan.task("Higher").atRisk]).toEqual([false, true]);
});

test("tasks that move forward together stay in score order", () => {
  const plan = planning(
    {
      A: WHOLE_DAY,
      B: WHOLE_DAY,
      Sooner: { ...LOW, deadline: instant(jan(12, "12:00")) },
      Higher: { ...LOW, importance: 2, deadline: TUESDAY_17 },
    },
    MONDAY_9,
  ).edit(PROTECT);
  expect(plan.lines.slice(1, 3)).toEqual(["12 09:00–10:00 Higher", "12 10:00–11:00 Sooner"]);
});

test("a protected task brings along the task that it waits for", () => {
  const id = newId();
  const due = { ...LOW, deadline: TUESDAY_17, afterTaskIds: [id] };
  const plan = planning({ A: WHOLE_DAY, B: WHOLE_DAY, First: { ...LOW, id }, Due: due }, MONDAY_9);
  expect(plan.edit(PROTECT).lines.slice(1, 3)).toEqual([
    "12 09:00–10:00 First",
    "12 10:00–11:00 Due",
  ]);
});

test("protection moves no held block", () => {
  const plan = planning(
    { A: WHOLE_DAY, Due: { ...LOW, deadline: instant(jan(11, "17:00")) } },
    MONDAY_9,
  );
  expect(plan.edit(PROTECT).lines).toEqual(["11 09:00–17:00 A", "12 09:00–10:00 Due"]);
});
