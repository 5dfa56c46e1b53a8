import { jan, planning } from "@test/support/planning";

import { addTasks, deleteTask, finishBlock, finishTask, updateTask } from ".";
import { EMPTY_TASK_DRAFT } from "../records";

test("equal tasks added as a list are planned in its order", () => {
  const titles = ["A", "B", "C", "D", "E"];
  const plan = planning({}).edit(addTasks(titles.map((title) => ({ ...EMPTY_TASK_DRAFT, title }))));
  expect(plan.lines.map((line) => line.at(-1))).toEqual(titles);
});

test("480 minutes are placed, and 485 are refused by name", () => {
  const plan = planning({}).add("A", { durationMin: 480 });
  expect(plan.lines).toEqual(["12 09:00–17:00 A"]);
  expect(() => plan.onTask("A", updateTask, { durationMin: 485 })).toThrow(/^Duration must/);
  expect(() => plan.add(" ")).toThrow("Title is required");
});

test.each([45, 60])("a duration of %i with 60 minutes done marks the task done", (durationMin) => {
  const plan = planning({ A: { durationMin: 120, splittable: true } }, { now: jan(11, "16:00") });
  plan.at(jan(11, "17:00")).onBlock("A", finishBlock).onTask("A", updateTask, { durationMin });
  expect([plan.task("A").status, plan.lines]).toEqual(["done", []]);
});

test("an edit of a task or block that is gone says so", () => {
  const plan = planning({ A: {} });
  const { id, taskId } = plan.block("A");
  plan.onTask("A", deleteTask);
  expect(() => plan.edit(finishTask(taskId))).toThrow("This task has been deleted");
  expect(() => plan.edit(finishBlock(id))).toThrow("This block is no longer in the plan");
});
