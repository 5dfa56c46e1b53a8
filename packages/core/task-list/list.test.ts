import { aTask, instant, recordsOf } from "@test/support/builders";
import { on, repeating } from "@test/support/repeats";

import { hasArchivedTasks, listTasks, searchTasks, type TaskEntry } from ".";

const titles = (entries: readonly TaskEntry[]): string[] => entries.map(({ task }) => task.title);

describe("the list of tasks", () => {
  const records = on(
    "01-11",
    recordsOf({
      tasks: [
        aTask({ title: "Paint the hallway", context: "private", durationMin: 240 }),
        aTask({ title: "Café in der Hauptstraße", context: "private" }),
        aTask({ title: "Draft invoice (50%)" }),
        aTask({ title: "Older", status: "done", completedAt: instant("2027-01-04 10:00") }),
        aTask({ title: "Newer", status: "done", completedAt: instant("2027-01-05 10:00") }),
        aTask({ title: "Shelved", status: "archived" }),
        aTask({ title: "Gone", deleted: true }),
      ],
    }),
  );

  it.each([
    ["all", ["Draft invoice (50%)", "Café in der Hauptstraße", "Paint the hallway"]],
    ["work", ["Draft invoice (50%)"]],
    ["done", ["Newer", "Older"]],
    ["archived", ["Shelved"]],
  ] as const)("has under %s: %j", (filter, expected) => {
    expect(titles(listTasks(records, filter))).toEqual(expected);
  });

  it.each([
    ["  STRASSE cafe ", ["Café in der Hauptstraße"]],
    ["(50%", ["Draft invoice (50%)"]],
    ["paint invoice", []],
  ])("finds %j whatever its case, accents and order", (query, expected) => {
    expect(titles(searchTasks(listTasks(records, "all"), query))).toEqual(expected);
  });

  it("shows a repeat once, as its current instance, and not its missed ones", () => {
    const daily = on("01-13", repeating({ unit: "day" }));
    expect(listTasks(daily, "all")).toMatchObject([{ task: { occurrenceDate: "2027-01-13" } }]);
    expect(hasArchivedTasks(daily)).toBe(false);
  });
});
