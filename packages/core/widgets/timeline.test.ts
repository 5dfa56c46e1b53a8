import {
  at,
  aTask,
  instant,
  MONDAY_10,
  recordsOf,
  windowsOn,
  type Account,
} from "@test/support/builders";
import { BERLIN_TIMES, plannedAt } from "@test/support/plan-view";

import { EMPTY_SNAPSHOT, widgetContentAt, widgetSnapshot, type WidgetSnapshot } from ".";

const snapshotOf = (account: Account): WidgetSnapshot =>
  widgetSnapshot(plannedAt(MONDAY_10, recordsOf(account)), BERLIN_TIMES);

const linesAt = (snapshot: WidgetSnapshot, wall: string): string[] =>
  widgetContentAt(snapshot, at(wall)).tasks.map(({ time, title }) => `${time} ${title}`);

const NOTHING = { tasks: [], left: 0, fromEarlier: false };

const week = snapshotOf({
  tasks: [
    aTask({ title: "Dentist", context: "private", priority: "high", importance: 5 }),
    aTask({ title: "Report", importance: 5 }),
    aTask({ title: "Printer", importance: 4 }),
    aTask({ title: "Invoice", importance: 3 }),
    aTask({ title: "Slides", notBefore: instant("2027-01-12 00:00") }),
  ],
});

test("the top 3 are today's next three tasks in time order, whatever their scores", () => {
  expect(linesAt(week, MONDAY_10)).toEqual(["10:00 Report", "11:00 Printer", "12:00 Invoice"]);
  expect(widgetContentAt(week, at(MONDAY_10)).left).toBe(4);
});

test("the next task moves up when a block ends", () => {
  expect(linesAt(week, "2027-01-11 11:00")).toEqual([
    "11:00 Printer",
    "12:00 Invoice",
    "18:00 Dentist",
  ]);
});

test("a day whose blocks ended without a tick is not all clear", () => {
  expect(widgetContentAt(week, at("2027-01-11 22:00"))).toMatchObject({
    left: 4,
    fromEarlier: true,
  });
  expect(linesAt(week, "2027-01-11 22:00")).toEqual([
    "10:00 Report",
    "11:00 Printer",
    "12:00 Invoice",
  ]);
});

test("a snapshot written on Monday shows Tuesday's tasks on Tuesday", () => {
  expect(linesAt(week, "2027-01-12 00:00")).toEqual(["09:00 Slides"]);
  expect(widgetContentAt(week, at("2027-01-13 08:00"))).toEqual(NOTHING);
});

test("a task with two parts today is listed once, with the part that comes next", () => {
  const snapshot = snapshotOf({
    windows: [
      ...windowsOn([1], "10:00", "11:00", "work"),
      ...windowsOn([1], "13:00", "15:00", "work"),
    ],
    tasks: [
      aTask({ title: "Report", durationMin: 120, splittable: true, importance: 5 }),
      aTask({ title: "Invoice" }),
    ],
  });
  expect(linesAt(snapshot, MONDAY_10)).toEqual(["10:00 Report", "14:00 Invoice"]);
  expect(linesAt(snapshot, "2027-01-11 11:30")).toEqual(["13:00 Report", "14:00 Invoice"]);
});

test("a block that runs across midnight stays until it ends", () => {
  const snapshot = snapshotOf({
    windows: [
      ...windowsOn([1], "23:00", "24:00", "work"),
      ...windowsOn([2], "00:00", "02:00", "work"),
    ],
    tasks: [aTask({ title: "Night round", durationMin: 120 })],
  });
  expect(linesAt(snapshot, "2027-01-12 00:30")).toEqual(["23:00 Night round"]);
  expect(linesAt(snapshot, "2027-01-12 01:00")).toEqual([]);
});

test("the day changes at midnight in the Settings zone", () => {
  const zone = "America/New_York";
  const snapshot = snapshotOf({
    settings: { timeZone: zone },
    tasks: [aTask({ notBefore: instant("2027-01-12 00:00", zone) })],
  });
  expect(widgetContentAt(snapshot, at("2027-01-11 23:59", zone)).left).toBe(0);
  expect(widgetContentAt(snapshot, at("2027-01-12 00:00", zone)).left).toBe(1);
});

test("nothing is shown after the horizon, or before the app has written a snapshot", () => {
  const lastDay = snapshotOf({
    tasks: [aTask({ context: "private", notBefore: instant("2027-01-24 00:00") })],
  });
  expect(linesAt(lastDay, "2027-01-24 08:00")).toEqual(["18:00 Draft invoice"]);
  expect(widgetContentAt(lastDay, at("2027-01-25 00:00"))).toEqual(NOTHING);
  expect(widgetContentAt(EMPTY_SNAPSHOT, at(MONDAY_10))).toEqual(NOTHING);
});
