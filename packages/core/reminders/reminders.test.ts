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

import { toInstant } from "../time";
import {
  blockOf,
  morningSummaries,
  reconcile,
  reminderBlocks,
  remindersFor,
  type Reminder,
} from ".";

function remindersAt(wall: string, account: Account): Reminder[] {
  const view = plannedAt(wall, recordsOf(account));
  const { reminderLeadMin } = view.records.settings;
  return remindersFor(
    reminderBlocks(view, BERLIN_TIMES),
    reminderLeadMin,
    morningSummaries(view, BERLIN_TIMES),
  );
}

const pendingAt = (wall: string, account: Account): Reminder[] =>
  reconcile(remindersAt(wall, account), at(wall)).wanted;

const idsOf = (reminders: Reminder[]): string[] => reminders.map(({ id }) => id);

const atTwo = aTask({ notBefore: instant("2027-01-11 14:00") });

test("a 14:00 block reminds at 13:50 with the task's title", () => {
  expect(pendingAt(MONDAY_10, { tasks: [atTwo] })).toMatchObject([
    { at: at("2027-01-11 13:50"), title: "Draft invoice", body: "Starts in 10 min · 14:00–15:00" },
  ]);
});

test("without a lead time the reminder comes at the start", () => {
  expect(pendingAt(MONDAY_10, { tasks: [atTwo], settings: { reminderLeadMin: 0 } })).toMatchObject([
    { at: at("2027-01-11 14:00"), body: "Starts now · 14:00–15:00" },
  ]);
});

test("the lead is real minutes across a clock change", () => {
  const windows = windowsOn([7], "03:00", "05:00", "work");
  const [reminder] = pendingAt("2027-03-27 20:00", { tasks: [aTask()], windows });
  expect(toInstant(reminder?.at ?? 0)).toBe(instant("2027-03-28 01:50"));
});

test("each part of a split task has its own reminder", () => {
  const tasks = [aTask({ durationMin: 240, splittable: true, notBefore: atTwo.notBefore })];
  expect(pendingAt(MONDAY_10, { tasks }).map(({ body }) => body)).toEqual([
    "Starts in 10 min · 14:00–17:00 · Part 1 of 2",
    "Starts in 10 min · 09:00–10:00 · Part 2 of 2",
  ]);
});

test("the soonest 60 are pending, and none in the past", () => {
  const tasks = Array.from({ length: 100 }, () => aTask({ durationMin: 5 }));
  const times = pendingAt(MONDAY_10, { tasks }).map((reminder) => reminder.at);
  expect(times).toHaveLength(60);
  expect([times[0], times[59]]).toEqual([at("2027-01-11 10:05"), at("2027-01-11 15:00")]);
});

test("a reminder's id names its block, and a summary's names none", () => {
  const account = { tasks: [atTwo], settings: { morningSummary: true } };
  expect(idsOf(pendingAt("2027-01-11 07:00", account)).map(blockOf)).toMatchObject([
    null,
    { taskId: atTwo.id, start: at("2027-01-11 14:00"), end: at("2027-01-11 15:00") },
  ]);
});

describe("the morning summary", () => {
  const settings = { morningSummary: true };

  test("comes at the start of the day's first window, on days with tasks", () => {
    const tasks = [atTwo, aTask({ context: "private", durationMin: 30 })];
    const summaries = pendingAt("2027-01-11 07:00", { tasks, settings }).filter(
      ({ id }) => !blockOf(id),
    );
    expect(summaries).toMatchObject([
      {
        at: at("2027-01-11 09:00"),
        title: "Today: 2 tasks, 1 h 30 min",
        body: "First up at 14:00: Draft invoice",
      },
    ]);
  });

  test("counts within the 60", () => {
    const tasks = Array.from({ length: 100 }, () => aTask({ durationMin: 30 }));
    const pending = pendingAt("2027-01-11 07:00", { tasks, settings });
    expect(pending).toHaveLength(60);
    expect(pending.filter(({ id }) => !blockOf(id))).toHaveLength(4);
  });
});

describe("compared with what the system holds", () => {
  const reminders = remindersAt(MONDAY_10, { tasks: [atTwo] });
  const pending = { pending: idsOf(reminders), onShow: [] };
  const onShow = { pending: [], onShow: idsOf(reminders) };

  test("a renamed task's reminder is replaced", () => {
    const renamed = remindersAt(MONDAY_10, { tasks: [{ ...atTwo, title: "Send invoice" }] });
    expect(reconcile(renamed, at(MONDAY_10), pending)).toMatchObject({
      wanted: [{ title: "Send invoice" }],
      toCancel: idsOf(reminders),
    });
  });

  test("one that the system is late in delivering stays for an hour", () => {
    expect(reconcile(reminders, at("2027-01-11 14:05"), pending).toCancel).toEqual([]);
    expect(reconcile(reminders, at("2027-01-11 14:55"), pending).toCancel).toEqual(
      idsOf(reminders),
    );
  });

  test("a shorter lead doesn't announce a block that is on show again", () => {
    const sooner = remindersAt(MONDAY_10, { tasks: [atTwo], settings: { reminderLeadMin: 5 } });
    expect(reconcile(sooner, at("2027-01-11 13:52"), onShow)).toEqual({
      wanted: [],
      toCancel: [],
      toDismiss: [],
    });
  });

  test("a block that has moved is taken off show and announced again", () => {
    const moved = remindersAt(MONDAY_10, {
      tasks: [{ ...atTwo, notBefore: instant("2027-01-11 16:00") }],
    });
    expect(reconcile(moved, at("2027-01-11 13:52"), onShow)).toMatchObject({
      wanted: [{ at: at("2027-01-11 15:50") }],
      toDismiss: idsOf(reminders),
    });
  });
});
