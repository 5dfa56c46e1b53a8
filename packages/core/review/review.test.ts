import { at, aTask, instant, recordsOf } from "@test/support/builders";
import { mondayAppointment, viewAt } from "@test/support/agenda";

import type { PlanView } from "../agenda";
import type { Task } from "../records";
import { deleteTask, finishTask, planAgain, releaseBlock, reopenTask } from "../tasks";
import { loadAhead, reviewWeek, slippingTasks } from ".";

/** [done, planned] minutes on Monday and on Tuesday. */
function hoursOf({ records, now }: PlanView): number[][] {
  const { days } = reviewWeek(records, "2027-01-17", now);
  return days.slice(0, 2).map((day) => [day.doneMin, day.plannedMin]);
}

describe("hours done against planned", () => {
  const task = aTask();
  const { records } = viewAt(recordsOf({ tasks: [task] }));

  it("counts a missed block as planned on its day, and the work on the day it was done", () => {
    const tuesday = viewAt(records, "2027-01-12 09:00", finishTask(task.id));
    expect(hoursOf(tuesday)).toEqual([
      [0, 60],
      [60, 60],
    ]);
  });

  it("counts a task once on a day when it was put off or planned again", () => {
    const putOff = viewAt(records, undefined, releaseBlock(records.plan.blocks[0].id));
    const again = viewAt(putOff.records, "2027-01-11 14:00", planAgain());
    expect(hoursOf(again)[0]).toEqual([0, 60]);
  });

  it("counts work that was ticked ahead of its block on the day of the tick", () => {
    const evening = viewAt(recordsOf({ tasks: [task] }), "2027-01-11 23:30", finishTask(task.id));
    expect(hoursOf(evening)).toEqual([
      [60, 60],
      [0, 0],
    ]);
  });

  it("forgets the work of a task that was reopened or deleted", () => {
    const done = viewAt(records, undefined, finishTask(task.id)).records;
    expect(hoursOf(viewAt(done, undefined, reopenTask(task.id)))[0]).toEqual([0, 60]);
    expect(hoursOf(viewAt(done, undefined, deleteTask(task.id)))[0]).toEqual([0, 0]);
  });

  it("divides the time done between work and private", () => {
    const run = aTask({ context: "private", durationMin: 45 });
    const first = viewAt(recordsOf({ tasks: [task, run] }), undefined, finishTask(task.id));
    const both = viewAt(first.records, undefined, finishTask(run.id));
    expect(reviewWeek(both.records, "2027-01-11", both.now)).toMatchObject({
      from: "2027-01-05",
      tasksDone: 2,
      doneMin: 105,
      doneMinBy: { work: 60, private: 45 },
    });
  });
});

it("counts a deadline once it is kept or has passed", () => {
  const due = (title: string, deadline: string, done?: string): Task =>
    aTask({
      title,
      deadline: instant(deadline),
      ...(done && { status: "done", completedAt: instant(done) }),
    });
  const tasks = [
    due("On the dot", "2027-01-08 17:00", "2027-01-08 17:00"),
    due("Well ahead", "2027-02-01 17:00", "2027-01-05 00:00"),
    due("Late", "2027-01-07 17:00", "2027-01-08 09:00"),
    due("Overdue", "2027-01-11 09:00"),
    due("Later today", "2027-01-11 17:00"),
    due("The week before", "2027-01-04 23:59"),
    { ...due("Given up", "2027-01-08 17:00"), status: "archived" as const },
  ];
  const { deadlines } = reviewWeek(recordsOf({ tasks }), "2027-01-11", at("2027-01-11 10:00"));
  expect(deadlines).toMatchObject({ kept: 2, missed: [{ title: "Late" }, { title: "Overdue" }] });
});

it("sets the next two weeks' load against the hours that appointments leave", () => {
  const tasks = [aTask({ durationMin: 90 }), aTask({ context: "private", durationMin: 240 })];
  const view = viewAt(recordsOf({ tasks, more: [mondayAppointment("Lunch", "12:00", "13:00")] }));
  expect(loadAhead(view)).toEqual([
    { context: "work", plannedMin: 90, availableMin: 78 * 60, unscheduledMin: 0 },
    { context: "private", plannedMin: 0, availableMin: 42 * 60, unscheduledMin: 240 },
  ]);
});

it("lists open tasks that slipped twice or more, with only the remedies that apply", () => {
  const tasks = [
    aTask({ rescheduleCount: 1 }),
    aTask({ rescheduleCount: 9, status: "done" }),
    aTask({ rescheduleCount: 2, durationMin: 20 }),
    aTask({ rescheduleCount: 5, durationMin: 60 }),
    aTask({ rescheduleCount: 3, durationMin: 480, splittable: true }),
  ];
  expect(slippingTasks(recordsOf({ tasks }))).toMatchObject([
    { task: { rescheduleCount: 5 }, canSplit: true, longerMin: 90 },
    { task: { rescheduleCount: 3 }, canSplit: false, longerMin: null },
    { task: { rescheduleCount: 2 }, canSplit: false, longerMin: 30 },
  ]);
});
