import { aTask, instant, momentAt, recordsOf, windowsOn } from "@test/support/builders";
import {
  aRule,
  instanceOf,
  on,
  openDays,
  openTasks,
  repeating,
  withInstance,
} from "@test/support/repeats";

import { replan, tryEdit } from "../planner";
import { changeSettings, EMPTY_TASK_DRAFT } from "../records";
import { addTasks, archiveTask, deleteTask, finishTask, postponeTask, reopenTask } from "../tasks";
import { dueInstances } from ".";

describe("a repeat with fixed dates", () => {
  it("plans each instance of the horizon on its own date", () => {
    const records = repeating({ unit: "week", weekdays: [2, 5] });
    const days = ["01-12", "01-15", "01-19", "01-22"];
    expect(openDays(records)).toEqual(days);
    expect(records.plan.blocks.map(({ start }) => start)).toEqual(
      days.map((day) => instant(`2027-${day} 18:00`)),
    );
  });

  it("gives each instance the same start time and time until due, across a clock change", () => {
    const first = { notBefore: instant("2027-01-11 19:00"), deadline: instant("2027-01-13 12:00") };
    expect(instanceOf(on("03-20", repeating({ unit: "week" }, first)), "03-29")).toMatchObject({
      notBefore: instant("2027-03-29 19:00"),
      deadline: instant("2027-03-31 12:00"),
    });
  });

  it("counts from the deadline, and returns to the 31st after February", () => {
    let records = repeating({ unit: "month" }, { deadline: instant("2027-01-31 23:59") });
    for (const today of ["01-31", "02-28"]) records = withInstance(records, { today }, finishTask);
    expect(openDays(records)).toEqual(["03-31"]);
  });

  it("does not list instances after the horizon's last work hours as unscheduled", () => {
    const records = repeating({ unit: "day" }, { context: "work" });
    expect(openDays(records).slice(-2)).toEqual(["01-23", "01-24"]);
    expect(replan(records, momentAt("2027-01-11 08:00")).outlook.unscheduled).toEqual([]);
  });

  it("keeps its next instance in sight beyond the horizon, without calling it unscheduled", () => {
    const records = withInstance(repeating({ unit: "year" }), { today: "01-11" }, finishTask);
    expect(openTasks(records)).toMatchObject([{ occurrenceDate: "2028-01-11" }]);
    expect(replan(records, momentAt("2027-01-12 08:00")).outlook.unscheduled).toEqual([]);
  });

  it("counts no date as missed that passed before it was entered", () => {
    const deadline = instant("2019-03-04 12:00");
    const records = repeating({ unit: "week" }, { deadline });
    expect(openTasks(records)).toMatchObject([
      { deadline, covers: 1 },
      { deadline: instant("2027-01-18 12:00") },
    ]);
  });

  it("refuses an end before its first date", () => {
    expect(() => repeating({ unit: "week", weekdays: [5], until: "2027-01-14" })).toThrow(
      "Repeat end must not be before the first date",
    );
  });

  it("follows a change of time zone", () => {
    const records = on(
      "01-11",
      repeating({ unit: "week" }),
      changeSettings({ timeZone: "Asia/Tokyo" }),
    );
    expect(instanceOf(records, "01-18").notBefore).toBe(instant("2027-01-18 00:00", "Asia/Tokyo"));
  });

  it("reads no task when there is no series", () => {
    const records = recordsOf({ tasks: [aTask()] });
    const values = jest.spyOn(records.task, "values");
    dueInstances(records, { now: 0 }, "2027-01-11", "2027-01-24");
    expect(values).not.toHaveBeenCalled();
  });
});

describe("missed instances", () => {
  it("leave only the latest open, which says how many it covers", () => {
    const records = on("01-14", repeating({ unit: "day", count: 5 }));
    expect(openDays(records)).toEqual(["01-14", "01-15"]);
    expect(openTasks(records).map(({ covers }) => covers)).toEqual([4, 1]);
  });

  it("don't pile up in storage over a year away", () => {
    const records = on("12-31", repeating({ unit: "day" }));
    expect(instanceOf(records, "12-31").covers).toBe(355);
    expect(records.task.size).toBeLessThan(30);
  });

  it.each([finishTask, archiveTask, deleteTask])("are settled with the latest by %p", (settle) => {
    const records = withInstance(repeating({ unit: "day", count: 5 }), { today: "01-14" }, settle);
    expect(openDays(records)).toEqual(["01-15"]);
    expect(openTasks(on("01-15", records))).toMatchObject([{ covers: 1 }]);
  });

  it("leave the last one open long after the repeat has ended", () => {
    const records = on("06-01", repeating({ unit: "day", count: 3 }));
    expect(openTasks(records)).toMatchObject([{ occurrenceDate: "2027-01-13", covers: 3 }]);
  });

  it("stay open when the next was skipped ahead of time", () => {
    const weekly = repeating({ unit: "week", count: 2 });
    const records = withInstance(weekly, { today: "01-11", day: "01-18" }, archiveTask);
    expect(openDays(on("01-19", records))).toEqual(["01-11"]);
  });

  it("don't include one that the user put off", () => {
    const daily = repeating({ unit: "day", count: 3 });
    const records = withInstance(daily, { today: "01-11" }, (id) => postponeTask(id, "nextWeek"));
    expect(openDays(on("01-13", records))).toEqual(["01-11", "01-13"]);
  });

  it("don't include one that is running through midnight", () => {
    const windows = [
      ...windowsOn([1], "23:00", "24:00", "work"),
      ...windowsOn([2], "00:00", "06:00", "work"),
    ];
    const draft = {
      ...EMPTY_TASK_DRAFT,
      title: "Rounds",
      durationMin: 120,
      repeat: aRule({ unit: "day", count: 2 }),
    };
    const { records } = tryEdit(
      recordsOf({ windows }),
      addTasks([draft]),
      momentAt("2027-01-11 22:00"),
    );
    expect(openDays(replan(records, momentAt("2027-01-12 00:30")).records)).toEqual([
      "01-11",
      "01-12",
    ]);
    expect(openDays(replan(records, momentAt("2027-01-12 01:00")).records)).toEqual(["01-12"]);
  });
});

describe("a repeat that counts from done", () => {
  const rule = { unit: "day", interval: 3, afterDone: true } as const;

  it("has one open instance, and the next falls after the day it was done", () => {
    expect(openDays(on("01-20", repeating(rule)))).toEqual(["01-11"]);
    expect(
      openDays(withInstance(repeating(rule), { today: "01-20", day: "01-11" }, finishTask)),
    ).toEqual(["01-23"]);
  });

  it("takes the next one back on Reopen", () => {
    const done = withInstance(repeating(rule), { today: "01-11" }, finishTask);
    expect(openDays(withInstance(done, { today: "01-11" }, reopenTask))).toEqual(["01-11"]);
  });

  it("goes on after a skip, and ends after its number of times", () => {
    let records = withInstance(repeating({ ...rule, count: 3 }), { today: "01-11" }, finishTask);
    records = withInstance(records, { today: "01-12", day: "01-14" }, archiveTask);
    expect(openDays(records)).toEqual(["01-17"]);
    expect(openDays(withInstance(records, { today: "01-17" }, finishTask))).toEqual([]);
  });
});
