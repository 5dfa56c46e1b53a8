import { at, aTask, instant, MONDAY_10 } from "@test/support/builders";
import { HIGH, jan, LOW, planning } from "@test/support/planning";

import { scoreParts } from ".";
import { HOUR_MS, toInstant } from "../time";

const NOW = at(MONDAY_10);

test("the score is 10 per priority step and 6 per point of importance, plus urgency", () => {
  const task = aTask({ priority: "high", importance: 4, deadline: instant(jan(11, "15:00")) });
  expect(scoreParts(task, NOW)).toEqual({ priority: 30, importance: 24, urgency: 40, total: 94 });
});

test.each([
  [-1, 60],
  [0, 40],
  [24 * HOUR_MS, 40],
  [24 * HOUR_MS + 1, 25],
  [72 * HOUR_MS, 25],
  [72 * HOUR_MS + 1, 10],
  [168 * HOUR_MS, 10],
  [168 * HOUR_MS + 1, 0],
])("a deadline %i ms away has urgency %i", (leftMs, urgency) => {
  expect(scoreParts(aTask({ deadline: toInstant(NOW + leftMs) }), NOW).urgency).toBe(urgency);
});

test("a low task due in 20 hours beats an undated high one, except high with importance 5", () => {
  const plan = planning({
    High: { priority: "high", importance: 4 },
    Urgent: { ...LOW, deadline: instant(jan(12, "06:00")) },
    Top: HIGH,
  });
  expect(plan.lines).toEqual([
    "11 10:00–11:00 Top",
    "11 11:00–12:00 Urgent",
    "11 12:00–13:00 High",
  ]);
});

test("ties go to the earlier deadline, then the earlier task, then the id", () => {
  const createdAt = instant(jan(5, "09:00"));
  const plan = planning({
    E: { createdAt, id: "bbbbbbbb-0000-4000-8000-000000000000" },
    D: { createdAt, id: "aaaaaaaa-0000-4000-8000-000000000000" },
    C: {},
    B: { deadline: instant(jan(30, "17:00")) },
    A: { deadline: instant(jan(29, "17:00")) },
  });
  expect(plan.lines.map((line) => line.at(-1))).toEqual(["A", "B", "C", "D", "E"]);
});

test("the plan expires when a deadline becomes more urgent, and at midnight at the latest", () => {
  const plan = planning({ A: { context: "private", deadline: instant(jan(12, "12:00")) } });
  expect(plan.outlook.expiresAt).toBe(at(jan(11, "12:00")));
  expect(planning({ A: {} }).outlook.expiresAt).toBe(at(jan(12, "00:00")));
});
