import { momentAt, MONDAY_10, recordsOf, windowsOn } from "@test/support/builders";
import fc from "fast-check";

import { InputError, withChanges, type Edit, type Records } from "../records";
import { toWallTime } from "../time";
import { groupWindows, weeklyMinutes, weeklyWindows } from "./week";
import { removeWindows, saveWindows, type WindowDraft } from "./window-edits";

const after = (records: Records, edit: Edit): Records =>
  withChanges(records, edit(records, momentAt(MONDAY_10)));
const week = (records: Records): string[] =>
  weeklyWindows(records).map(
    ({ weekday, start, end, context }) => `${weekday} ${start}-${end} ${context}`,
  );
const work = (weekdays: number[], start: string, end: string): WindowDraft => ({
  weekdays,
  start,
  end,
  context: "work",
});

const windows = windowsOn([1, 2], "09:00", "17:00", "work");
const ids = windows.map(({ id }) => id);
const twoDays = recordsOf({ windows });
const noWindows = recordsOf({ windows: [] });

test("a window is added to each chosen day", () => {
  expect(week(after(noWindows, saveWindows(work([5, 3], "08:00", "12:00"))))).toEqual([
    "3 08:00-12:00 work",
    "5 08:00-12:00 work",
  ]);
});

test.each([
  ["16:00", "18:00"],
  ["08:00", "09:01"],
  ["10:00", "11:00"],
  ["00:00", "24:00"],
  ["09:00", "17:00"],
])("%s to %s is refused beside 09:00 to 17:00, though another chosen day is free", (start, end) => {
  const edit = saveWindows({ weekdays: [6, 2], start, end, context: "private" });
  expect(() => after(twoDays, edit)).toThrow(
    expect.objectContaining({ message: "Windows may not overlap", taken: windows[1] }),
  );
});

test("windows may touch, and may end at 24:00", () => {
  expect(week(after(twoDays, saveWindows(work([1], "17:00", "24:00"))))).toContain(
    "1 17:00-24:00 work",
  );
});

test.each([
  [work([1], "22:00", "06:00"), "end", "End must be after start"],
  [work([1], "09:00", "09:00"), "end", "End must be after start"],
  [work([], "09:00", "10:00"), "weekdays", "Days must include at least one day"],
  [work([1], "9", "10:00"), "start", "Start must be a time such as 09:00"],
])("a bad draft is refused with the name of its field (%#)", (draft, field, message) => {
  expect(() => after(noWindows, saveWindows(draft))).toThrow(
    expect.objectContaining({ field, message }),
  );
});

test("a night shift is split at midnight, and Sunday's ends on Monday", () => {
  const edit = saveWindows(work([6, 7], "22:00", "06:00"), { splitAtMidnight: true });
  expect(week(after(noWindows, edit))).toEqual([
    "1 00:00-06:00 work",
    "6 22:00-24:00 work",
    "7 00:00-06:00 work",
    "7 22:00-24:00 work",
  ]);
});

test("a night shift is refused when its morning overlaps the next day", () => {
  const edit = saveWindows(work([1], "22:00", "10:00"), { splitAtMidnight: true });
  expect(() => after(twoDays, edit)).toThrow("Windows may not overlap");
});

test("a shift that ends at midnight leaves no empty window behind", () => {
  const edit = saveWindows(work([1], "22:00", "00:00"), { splitAtMidnight: true });
  expect(week(after(noWindows, edit))).toEqual(["1 22:00-24:00 work"]);
});

test("an edited window keeps its id and leaves other days alone", () => {
  const edited = after(
    twoDays,
    saveWindows(work([1], "10:00", "18:00"), { editing: ids.slice(0, 1) }),
  );
  expect(week(edited)).toEqual(["1 10:00-18:00 work", "2 09:00-17:00 work"]);
  expect([...edited.timeWindow.keys()]).toEqual(ids);
});

test("applying an edit to more days changes the same hours there too", () => {
  const edit = saveWindows(work([1, 2, 3], "10:00", "18:00"), { editing: ids.slice(0, 1) });
  expect(week(after(twoDays, edit))).toEqual([
    "1 10:00-18:00 work",
    "2 10:00-18:00 work",
    "3 10:00-18:00 work",
  ]);
});

test("a day taken out of an edit loses its window", () => {
  expect(week(after(twoDays, saveWindows(work([2], "09:00", "17:00"), { editing: ids })))).toEqual([
    "2 09:00-17:00 work",
  ]);
});

test("a removed window stays as a deletion, for other devices", () => {
  const removed = after(twoDays, removeWindows(ids.slice(1)));
  expect([...removed.timeWindow.values()].map(({ deleted }) => deleted)).toEqual([false, true]);
});

test("the default week is two groups of 40 and 21 hours", () => {
  const usual = weeklyWindows(recordsOf());
  expect(groupWindows(usual).map((group) => [group.context, group.windows.length])).toEqual([
    ["work", 5],
    ["private", 7],
  ]);
  expect([weeklyMinutes(usual, "work"), weeklyMinutes(usual, "private")]).toEqual([
    40 * 60,
    21 * 60,
  ]);
});

test("no series of saves leaves two windows overlapping", () => {
  const time = fc.integer({ min: 0, max: 24 }).map((hour) => toWallTime(hour * 60));
  const save = fc.tuple(fc.subarray([1, 2, 7]), time, time, fc.nat(6));
  fc.assert(
    fc.property(fc.array(save, { minLength: 8 }), (saves) => {
      let records = twoDays;
      for (const [weekdays, start, end, index] of saves) {
        const editing = weeklyWindows(records)
          .slice(index, index + 1)
          .map(({ id }) => id);
        try {
          records = after(
            records,
            saveWindows(work(weekdays, start, end), { editing, splitAtMidnight: true }),
          );
        } catch (error) {
          if (!(error instanceof InputError)) throw error;
        }
      }
      const edges = weeklyWindows(records).flatMap(({ weekday, start, end }) => [
        weekday + start,
        weekday + end,
      ]);
      expect(edges).toEqual([...edges].sort());
    }),
    { seed: 1 },
  );
});
