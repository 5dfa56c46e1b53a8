import { at, aTask, instant, momentAt, MONDAY_10, recordsOf } from "@test/support/builders";
import { plannedAt } from "@test/support/plan-view";

import { plannedEntries } from "../agenda";
import { minutesIn, tryEdit } from "../planner";
import type { Records, Task } from "../records";
import { deleteTask, extendBlock, reopenTask } from "../tasks";
import { finishShownBlock, releaseShownBlock, shownBlockOf, type ShownBlock } from ".";

const TICKED = "2027-01-11 10:45";
const WEDNESDAY = "2027-01-13 08:00";

function shownOnMonday(task: Task): { records: Records; shown: ShownBlock[]; first: ShownBlock } {
  const { records } = plannedAt(MONDAY_10, recordsOf({ tasks: [task] }));
  const shown = plannedEntries(records).map(shownBlockOf);
  const [first] = shown;
  if (!first) throw new Error("The task was not planned");
  return { records, shown, first };
}

const whole = aTask();
const split = aTask({ durationMin: 480, splittable: true });

test("a tick that arrives days later counts from when it was made, and nothing was missed", () => {
  const { records, first } = shownOnMonday(whole);
  const later = plannedAt(WEDNESDAY, records).records;
  const after = tryEdit(later, finishShownBlock(first, at(TICKED)), momentAt(WEDNESDAY)).records;
  expect(after.task.get(whole.id)).toMatchObject({
    status: "done",
    completedAt: instant(TICKED),
    rescheduleCount: 0,
  });
  expect([...after.planBlock.values()]).toMatchObject([
    { state: "done", start: instant(MONDAY_10) },
  ]);
  expect(after.plan.blocks).toEqual([]);
});

test("a late tick finishes the part that was shown, though the parts have been cut anew", () => {
  const { records, first } = shownOnMonday(split);
  const later = plannedAt(WEDNESDAY, records).records;
  const after = tryEdit(later, finishShownBlock(first, at(TICKED)), momentAt(WEDNESDAY)).records;
  expect(after.task.get(split.id)?.status).toBe("open");
  expect(minutesIn(after.plan.blocks)).toBe(60);
});

test("late ticks on every part finish the task", () => {
  const { records, shown } = shownOnMonday(split);
  const after = shown.reduce(
    (before, block) =>
      tryEdit(before, finishShownBlock(block, block.end), momentAt(WEDNESDAY)).records,
    plannedAt(WEDNESDAY, records).records,
  );
  expect(after.task.get(split.id)?.status).toBe("done");
});

test("Done finishes a block that has grown since its reminder", () => {
  const { records, first } = shownOnMonday(whole);
  const grown = tryEdit(records, extendBlock(first.blockId), momentAt(TICKED)).records;
  const after = tryEdit(grown, finishShownBlock(first, at(TICKED)), momentAt(TICKED)).records;
  expect(after.task.get(whole.id)?.status).toBe("done");
});

test.each([
  ["Done", (block: ShownBlock) => finishShownBlock(block, at(TICKED))],
  ["Not now", releaseShownBlock],
])("%s that is delivered twice acts once", (_name, answer) => {
  const { records, first } = shownOnMonday(split);
  const once = tryEdit(records, answer(first), momentAt(TICKED)).records;
  expect(once.planBlock.size).toBe(1);
  expect(answer(first)(once, momentAt(TICKED))).toEqual([]);
});

test("a Done that is delivered again doesn't undo a Reopen", () => {
  const { records, first } = shownOnMonday(whole);
  const done = finishShownBlock(first, at(TICKED));
  const finished = tryEdit(records, done, momentAt(TICKED)).records;
  const reopened = tryEdit(finished, reopenTask(whole.id), momentAt(TICKED)).records;
  expect(done(reopened, momentAt(TICKED))).toEqual([]);
});

test("a tick on a task that has been deleted changes nothing", () => {
  const { records, first } = shownOnMonday(whole);
  const deleted = tryEdit(records, deleteTask(whole.id), momentAt(TICKED)).records;
  expect(finishShownBlock(first, at(TICKED))(deleted, momentAt(TICKED))).toEqual([]);
});
