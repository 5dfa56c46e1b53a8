import { mondayAppointment } from "@test/support/agenda";
import { at, instant, windowsOn } from "@test/support/builders";
import { HIGH, jan, LOW, planning } from "@test/support/planning";

import { changeSettings, repeatRuleSchema } from "../records";
import { planAgain } from "../tasks";

describe("rollover", () => {
  test("makes yesterday's planned block missed and plans its task again", () => {
    const plan = planning({ A: {} }).at(jan(12, "00:00"));
    expect(plan.history).toEqual(["missed 11 10:00–11:00 A"]);
    expect(plan.lines).toEqual(["12 09:00–10:00 A"]);
    expect(plan.task("A")).toMatchObject({ status: "open", rescheduleCount: 1 });
  });

  test("waits for the end of a block that runs through midnight", () => {
    const windows = windowsOn([1, 2], "00:00", "24:00", "work");
    const plan = planning({ A: {} }, { windows, now: jan(11, "23:30") }).at(jan(12, "00:10"));
    expect([plan.lines, plan.history]).toEqual([["11 23:30–00:30 A"], []]);
    expect(plan.outlook.expiresAt).toBe(at(jan(12, "00:30")));
    expect(plan.at(jan(12, "00:30")).history).toEqual(["missed 11 23:30–00:30 A"]);
  });

  test("changes nothing when run twice, and does the same on two devices", () => {
    const phone = planning({ A: {} });
    const tablet = phone.fork().at(jan(12, "08:00"));
    expect(phone.at(jan(12, "08:00")).records).toEqual(tablet.records);
    expect(phone.at(jan(12, "08:00")).result.changes).toEqual([]);
  });

  test("rolls nothing over twice after a change of zone", () => {
    const plan = planning({ A: {} }).at(jan(12, "01:00"));
    plan.edit(changeSettings({ timeZone: "America/New_York" })).at(jan(12, "07:00"));
    expect([plan.history.length, plan.task("A").rescheduleCount]).toEqual([1, 1]);
  });

  test("records the missed block of a repeat's instance that the next one covers", () => {
    const plan = planning({}).add("A", { repeat: repeatRuleSchema.parse({ unit: "day" }) });
    expect(plan.at(jan(12, "08:00")).history).toEqual(["missed 11 10:00–11:00 A"]);
    expect(plan.lines.slice(0, 2)).toEqual(["12 09:00–10:00 A", "13 09:00–10:00 A"]);
  });

  test("“Plan again” makes the ended blocks missed and replans at once", () => {
    const plan = planning({ A: {}, B: {} }).at(jan(11, "11:30")).edit(planAgain());
    expect(plan.history).toEqual(["missed 11 10:00–11:00 A"]);
    expect(plan.lines).toEqual(["11 11:00–12:00 B", "11 12:00–13:00 A"]);
  });

  test("rescheduleCount is the number of dates with a missed block, whatever was stored", () => {
    const plan = planning({ A: { rescheduleCount: 7 } });
    plan.at(jan(11, "12:00")).edit(planAgain()).at(jan(12, "08:00"));
    expect([plan.history.length, plan.task("A").rescheduleCount]).toEqual([2, 1]);
    expect(plan.at(jan(13, "08:00")).task("A").rescheduleCount).toBe(2);
  });
});

describe("an unticked block", () => {
  test.each([jan(11, "17:00"), jan(12, "09:30")])(
    "of a task due %s becomes missed by itself 30 minutes after its end",
    (due) => {
      const plan = planning({ A: { deadline: instant(due) } }).at(jan(11, "11:29"));
      expect([plan.history, plan.outlook.expiresAt]).toEqual([[], at(jan(11, "11:30"))]);
      expect(plan.at(jan(11, "11:30")).history).toEqual(["missed 11 10:00–11:00 A"]);
      expect(plan.lines).toEqual(["11 11:30–12:30 A"]);
    },
  );

  test("becomes missed when a higher task fills the hours between midnight and its deadline", () => {
    const plan = planning({
      A: { ...LOW, deadline: instant(jan(12, "17:00")) },
      B: { ...HIGH, durationMin: 480 },
    });
    expect(plan.at(jan(11, "11:30")).lines).toEqual(["11 11:30–12:30 A", "12 09:00–17:00 B"]);
  });

  test("waits if only its own part needs tomorrow, and that is in time", () => {
    const task = { durationMin: 300, splittable: true, deadline: instant(jan(12, "10:00")) };
    const plan = planning({ A: task }, { more: [mondayAppointment("Call", "11:00", "13:00")] });
    expect(plan.at(jan(11, "11:30")).lines).toEqual(["11 10:00–11:00 A", "11 13:00–17:00 A"]);
  });

  test.each([
    ["can still be met tomorrow", jan(12, "10:00")],
    ["is lost either way", jan(11, "11:15")],
  ])("waits for midnight when its deadline %s", (_name, due) => {
    const plan = planning({ A: { deadline: instant(due) } }).at(jan(11, "12:00"));
    expect([plan.lines, plan.history]).toEqual([["11 10:00–11:00 A"], []]);
  });
});
