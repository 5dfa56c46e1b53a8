import { mondayAppointment } from "@test/support/agenda";
import { instant, windowsOn } from "@test/support/builders";
import { HIGH, jan, LOW, planning } from "@test/support/planning";

import { finishTask, updateTask } from "../tasks";

describe("busy time", () => {
  test("tasks of both contexts flow around it", () => {
    const more = [mondayAppointment("Workshop", "10:30", "18:30")];
    const plan = planning({ Work: { splittable: true }, Home: { context: "private" } }, { more });
    expect(plan.lines).toEqual([
      "11 10:00–10:30 Work",
      "11 18:30–19:30 Home",
      "12 09:00–09:30 Work",
    ]);
  });

  test("the margin keeps both sides of it free", () => {
    const plan = planning(
      { A: { splittable: true, durationMin: 90 } },
      {
        more: [mondayAppointment("Call", "11:00", "12:00")],
        settings: { appointmentMarginMin: 10 },
      },
    );
    expect(plan.lines).toEqual(["11 10:00–10:50 A", "11 12:10–12:50 A"]);
  });
});

describe("an earliest start", () => {
  test("keeps a task back and leaves the time before it to others", () => {
    const plan = planning({ A: { ...HIGH, notBefore: instant(jan(11, "13:00")) }, B: LOW });
    expect(plan.lines).toEqual(["11 10:00–11:00 B", "11 13:00–14:00 A"]);
  });

  test("ends a hold that lies before it", () => {
    const notBefore = instant(jan(13, "12:00"));
    const plan = planning({ A: {} }).onTask("A", updateTask, { notBefore });
    expect(plan.lines).toEqual(["13 12:00–13:00 A"]);
  });
});

describe("a break", () => {
  const settings = { breakMin: 10 };

  test("lies between blocks, and not at the ends of a window", () => {
    const plan = planning({ A: {}, B: { durationMin: 350 } }, { settings });
    expect(plan.lines).toEqual(["11 10:00–11:00 A", "11 11:10–17:00 B"]);
  });

  test("also lies between a work block and a private one", () => {
    const windows = [
      ...windowsOn([1], "10:00", "11:00", "work"),
      ...windowsOn([1], "11:00", "13:00", "private"),
    ];
    const plan = planning({ Work: {}, Home: { context: "private" } }, { settings, windows });
    expect(plan.lines).toEqual(["11 10:00–11:00 Work", "11 11:10–12:10 Home"]);
  });
});

describe("the daily limit", () => {
  const settings = { dailyWorkLimitMin: 90 };

  test("caps each day's work and leaves private tasks alone", () => {
    const plan = planning(
      { A: {}, B: { splittable: true }, Home: { context: "private", durationMin: 120 } },
      { settings },
    );
    expect(plan.lines).toEqual([
      "11 10:00–11:00 A",
      "11 11:00–11:30 B",
      "11 18:00–20:00 Home",
      "12 09:00–09:30 B",
    ]);
  });

  test("counts the work already done today", () => {
    const plan = planning({ A: {}, B: {} }, { settings }).at(jan(11, "11:00"));
    expect(plan.onTask("A", finishTask).lines).toEqual(["12 09:00–10:00 B"]);
  });

  test("does not count a block that was ticked off a day ahead", () => {
    const plan = planning({ A: {}, B: {}, C: {} }, { settings });
    plan.onTask("B", finishTask).onTask("A", finishTask).at(jan(12, "08:00"));
    expect(plan.lines).toEqual(["12 09:00–10:00 C"]);
  });

  test("starts afresh at midnight in hours that run through it", () => {
    const windows = windowsOn([1, 2], "00:00", "24:00", "work");
    const plan = planning({ A: {}, B: {} }, { settings, windows });
    expect(plan.lines).toEqual(["11 10:00–11:00 A", "12 00:00–01:00 B"]);
  });
});
