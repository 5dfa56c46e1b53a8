import { instant, momentAt, MONDAY_10, windowsOn } from "@test/support/builders";
import { blockedDate, HIGH, jan, LOW, Planning, planning } from "@test/support/planning";

import { changeSettings } from "../records";
import { finishTask } from "../tasks";

const MONDAY_HOUR = windowsOn([1], "10:00", "11:00", "work");

describe("placing", () => {
  test("each task goes into the earliest slot of its own context", () => {
    const plan = planning({ Work: {}, Home: { ...HIGH, context: "private", durationMin: 30 } });
    expect(plan.lines).toEqual(["11 10:00–11:00 Work", "11 18:00–18:30 Home"]);
  });

  test("nothing new starts before now, rounded up to 5 minutes", () => {
    expect(planning({ A: {} }, { now: jan(11, "10:01") }).lines).toEqual(["11 10:05–11:05 A"]);
  });

  test("a task in one piece waits for a slot that holds it, and a lower one takes the gap", () => {
    const plan = planning({ Long: { ...HIGH, durationMin: 480 }, Short: LOW });
    expect(plan.lines).toEqual(["11 10:00–11:00 Short", "12 09:00–17:00 Long"]);
  });

  test("the horizon is today and the next 13 dates in the Settings zone", () => {
    const settings = { timeZone: "Pacific/Auckland" };
    const dates = planning({}, { settings, now: jan(11, "13:00") }).outlook.days.map((d) => d.date);
    expect([dates[0], dates.at(-1), dates.length]).toEqual(["2027-01-12", "2027-01-25", 14]);
  });
});

describe("splitting", () => {
  test.each([
    ["takes the earliest room", 120, "16:00", ["11 16:00–17:00 A", "12 09:00–10:00 A"]],
    ["shrinks a part to leave no stub", 70, "16:00", ["11 16:00–16:55 A", "12 09:00–09:15 A"]],
    ["skips a gap of under 15 minutes", 60, "16:50", ["12 09:00–10:00 A"]],
    ["places under 30 minutes whole", 25, "16:40", ["12 09:00–09:25 A"]],
  ])("%s", (_name, durationMin, time, lines) => {
    const plan = planning({ A: { durationMin, splittable: true } }, { now: jan(11, time) });
    expect(plan.lines).toEqual(lines);
  });

  test("a task that fits only in part keeps its parts and lists its rest", () => {
    const plan = planning({ A: { durationMin: 200, splittable: true } }, { windows: MONDAY_HOUR });
    expect(plan.lines).toEqual(["11 10:00–11:00 A", "18 10:00–11:00 A"]);
    expect(plan.unscheduled).toEqual(["A: 80 min, horizon full"]);
  });
});

describe("unscheduled", () => {
  test("“no matching time window” means that no empty window could take the task", () => {
    const plan = planning(
      { Long: { durationMin: 65 }, Home: { context: "private", splittable: true } },
      { windows: MONDAY_HOUR },
    );
    expect(plan.unscheduled).toEqual([
      "Long: 65 min, no matching time window",
      "Home: 60 min, no matching time window",
    ]);
  });

  test("“horizon full” means that the windows are taken", () => {
    const plan = planning({ A: {}, B: {}, C: {} }, { windows: MONDAY_HOUR });
    expect(plan.unscheduled).toEqual(["C: 60 min, horizon full"]);
  });
});

describe("at risk", () => {
  test.each([
    ["overdue", 60, jan(11, "09:59"), true],
    ["ending after its deadline", 60, jan(11, "10:55"), true],
    ["ending right at its deadline", 60, jan(11, "11:00"), false],
    ["partly unscheduled and due inside the horizon", 200, jan(24, "23:59"), true],
    ["partly unscheduled and due beyond the horizon", 200, jan(25, "09:00"), false],
  ])("a task that is %s", (_name, durationMin, due, atRisk) => {
    const task = { durationMin, splittable: true, deadline: instant(due) };
    const plan = planning({ A: task }, { windows: MONDAY_HOUR });
    expect(plan.task("A").atRisk).toBe(atRisk);
    expect(plan.lines[0]).toBe("11 10:00–11:00 A");
  });

  test("a done task is no longer at risk", () => {
    const plan = planning({ A: { deadline: instant(jan(10, "12:00")) } });
    expect(plan.onTask("A", finishTask).task("A").atRisk).toBe(false);
  });
});

describe("windows", () => {
  test("touching windows form one stretch across midnight, and a block has its start's date", () => {
    const windows = [
      ...windowsOn([1], "22:00", "24:00", "work"),
      ...windowsOn([2], "00:00", "06:00", "work"),
    ];
    expect(planning({ A: { durationMin: 480 } }, { windows }).lines).toEqual(["11 22:00–06:00 A"]);
  });

  test.each([
    ["2027-03-28", 120],
    ["2027-10-31", 240],
  ])("on %s in Berlin, 01:00–04:00 holds %i real minutes", (date, minutes) => {
    const windows = windowsOn([7], "01:00", "04:00", "work");
    const task = { durationMin: 480, splittable: true };
    const plan = planning({ A: task }, { windows, now: `${date} 00:00` });
    const { start, end } = plan.block("A");
    expect((Date.parse(end) - Date.parse(start)) / 60_000).toBe(minutes);
    expect(plan.lines.map((line) => line.slice(3))).toEqual(["01:00–04:00 A", "01:00–04:00 A"]);
  });

  test("a change of zone keeps windows' wall times and deadlines' instants", () => {
    const deadline = instant(jan(11, "12:00"));
    const plan = planning({ A: { deadline } });
    plan.edit(changeSettings({ timeZone: "America/New_York" }));
    expect(plan.lines).toEqual(["11 09:00–10:00 A"]);
    expect(plan.task("A")).toMatchObject({ deadline, atRisk: true });
  });

  test("a blocked date removes work windows and keeps private ones", () => {
    const more = [blockedDate("2027-01-11")];
    const plan = planning({ Work: {}, Home: { context: "private" } }, { more });
    expect(plan.lines).toEqual(["11 18:00–19:00 Home", "12 09:00–10:00 Work"]);
  });

  test("a holiday removes work windows only while holidays are skipped", () => {
    const { records } = planning({ Work: {}, Home: { context: "private" } });
    const holidays = new Map([["2027-01-11", "Founders' Day"]]);
    const plan = new Planning(records, momentAt(MONDAY_10, { holidays }));
    expect(plan.lines).toEqual(["11 10:00–11:00 Work", "11 18:00–19:00 Home"]);
    plan.edit(changeSettings({ skipHolidays: true }));
    expect(plan.lines).toEqual(["11 18:00–19:00 Home", "12 09:00–10:00 Work"]);
    expect(plan.outlook.days[0]?.dayOff).toEqual({ reason: "holiday", label: "Founders' Day" });
  });
});
