import { newId } from "@test/support/builders";
import { HIGH, jan, LOW, planning } from "@test/support/planning";

import { deleteTask, finishTask, updateTask } from ".";

const [a, b, c] = [newId(), newId(), newId()];

test("a task starts only after those it waits for end, across contexts", () => {
  const plan = planning({ A: { id: a, context: "private" }, B: { afterTaskIds: [a] } });
  expect(plan.lines).toEqual(["11 18:00–19:00 A", "12 09:00–10:00 B"]);
});

test("an awaited task is planned early enough for the one that waits", () => {
  const plan = planning({ A: { ...LOW, id: a }, Other: {}, B: { ...HIGH, afterTaskIds: [a] } });
  expect(plan.lines).toEqual(["11 10:00–11:00 A", "11 11:00–12:00 B", "11 12:00–13:00 Other"]);
});

test("a held block moves behind a task that it is told to wait for", () => {
  const plan = planning({ A: {}, B: { id: b } }).onTask("A", updateTask, { afterTaskIds: [b] });
  expect(plan.lines).toEqual(["11 10:00–11:00 B", "11 11:00–12:00 A"]);
});

test("a block that has passed moves too when the task that it waits for was missed", () => {
  const plan = planning({ A: { id: a }, B: { afterTaskIds: [a] } }, { now: jan(11, "16:00") });
  expect(plan.at(jan(12, "11:00")).lines).toEqual(["12 11:00–12:00 A", "12 12:00–13:00 B"]);
});

test("a task that waits for an unscheduled one is listed too", () => {
  const plan = planning({
    A: { id: a, context: "private", durationMin: 240 },
    B: { afterTaskIds: [a] },
  });
  expect(plan.unscheduled).toEqual([
    "A: 240 min, no matching time window",
    "B: 60 min, horizon full",
  ]);
});

test.each([
  ["done", finishTask],
  ["deleted", deleteTask],
])("nothing waits for a task that is %s", (_state, edit) => {
  const plan = planning({ A: { id: a, context: "private" }, B: { afterTaskIds: [a] } });
  expect(plan.onTask("A", edit).lines).toEqual(["11 10:00–11:00 B"]);
});

test("a cycle is refused by name", () => {
  const plan = planning({
    A: { id: a },
    B: { id: b, afterTaskIds: [a] },
    C: { id: c, afterTaskIds: [b] },
  });
  expect(() => plan.onTask("A", updateTask, { afterTaskIds: [c] })).toThrow(
    "“A” can’t wait for “C”, which waits for “B”, which waits for “A”",
  );
  expect(() => plan.onTask("A", updateTask, { afterTaskIds: [a] })).toThrow(
    "“A” can’t wait for itself",
  );
});

test("a cycle that arose through sync hides no task and blocks no edit", () => {
  const plan = planning({ A: { id: a, afterTaskIds: [b] }, B: { id: b, afterTaskIds: [a] } });
  plan.onTask("A", updateTask, { title: "Renamed" });
  expect(plan.lines).toEqual(["11 10:00–11:00 B", "11 11:00–12:00 Renamed"]);
});
