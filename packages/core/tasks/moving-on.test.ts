import { windowsOn } from "@test/support/builders";
import { jan, planning } from "@test/support/planning";

import { finishWorkForToday, postponeTask, releaseBlock, resumeWork, startNow } from ".";

describe("Not now", () => {
  test("keeps the task away for an hour from the release, and is no reschedule", () => {
    const plan = planning({ A: {}, B: { durationMin: 30 } }).at(jan(11, "10:20"));
    expect(plan.onBlock("A", releaseBlock).lines).toEqual(["11 10:20–10:50 B", "11 11:20–12:20 A"]);
    expect(plan.history).toEqual(["released 11 10:00–11:00 A"]);
    expect(plan.task("A").rescheduleCount).toBe(0);
  });

  test("counts the hour from the block's start if that is later", () => {
    const plan = planning({ A: { context: "private" } }).onBlock("A", releaseBlock);
    expect(plan.lines).toEqual(["11 19:00–20:00 A"]);
  });

  test("on a later part leaves the task's held block alone", () => {
    const plan = planning({ A: { durationMin: 120, splittable: true } }, { now: jan(11, "16:00") });
    plan.edit(releaseBlock(plan.records.plan.blocks[1]?.id ?? ""));
    expect(plan.lines).toEqual(["11 16:00–17:00 A", "12 10:00–11:00 A"]);
  });

  test.each([
    ["tomorrow", 11, "12 09:00–10:00 A"],
    ["nextWeek", 11, "18 09:00–10:00 A"],
    ["nextWeek", 17, "18 09:00–10:00 A"],
  ] as const)("until %s, chosen on the %ith, sets the earliest start", (until, day, line) => {
    const plan = planning({ A: {} }, { now: jan(day, "10:00") });
    expect(plan.onTask("A", postponeTask, until).lines).toEqual([line]);
  });
});

describe("during a night shift", () => {
  const windows = [
    ...windowsOn([1, 2], "22:00", "24:00", "work"),
    ...windowsOn([2, 3], "00:00", "06:00", "work"),
  ];

  test.each([jan(11, "22:30"), jan(12, "04:00")])(
    "Done for today at %s moves work to the next shift",
    (now) => {
      const plan = planning({ A: {} }, { windows, now }).edit(finishWorkForToday());
      expect(plan.lines).toEqual(["12 22:00–23:00 A"]);
    },
  );

  test("Done for today still applies after midnight", () => {
    const plan = planning({ A: {} }, { windows, now: jan(11, "22:30") }).edit(finishWorkForToday());
    expect(plan.at(jan(12, "00:30")).lines).toEqual(["12 22:00–23:00 A"]);
  });

  test("Tomorrow skips the rest of the shift", () => {
    const plan = planning({ A: {} }, { windows, now: jan(11, "22:30") });
    expect(plan.onTask("A", postponeTask, "tomorrow").lines).toEqual(["12 22:00–23:00 A"]);
  });
});

describe("Done for today", () => {
  test("ends at midnight when work hours cover whole days", () => {
    const windows = windowsOn([1, 2, 3], "00:00", "24:00", "work");
    const plan = planning({ A: {} }, { windows }).edit(finishWorkForToday());
    expect(plan.lines).toEqual(["12 00:00–01:00 A"]);
  });

  test("moves the rest of today's work on without a miss, and leaves the evening", () => {
    const plan = planning({ A: {}, B: {}, Home: { context: "private" } });
    plan.onTask("A", startNow).at(jan(11, "10:20")).edit(finishWorkForToday());
    expect(plan.lines).toEqual(["11 18:00–19:00 Home", "12 09:00–10:00 A", "12 10:00–11:00 B"]);
    expect(plan.history).toEqual([]);
  });

  test("lasts until it is taken back or the day ends", () => {
    const plan = planning({}).edit(finishWorkForToday()).add("A");
    expect(plan.fork().at(jan(12, "08:00")).lines).toEqual(["12 09:00–10:00 A"]);
    expect(plan.edit(resumeWork()).lines).toEqual(["11 10:00–11:00 A"]);
  });
});
