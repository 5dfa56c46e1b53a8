import { aTask, instant, momentAt, MONDAY_10, recordsOf } from "@test/support/builders";
import { meeting, vcalendar } from "@test/support/ics";
import { previewOf, skippedIn, withImport } from "@test/support/task-files";
import fc from "fast-check";
import Papa from "papaparse";

import { toBackup } from "../backup";
import { deletion, EMPTY_TASK_DRAFT, live, taskDraftSchema, withChanges } from "../records";
import { tasksToCsv } from "../task-csv";
import { MAX_TASK_FILE_BYTES } from "../text";
import { importTasks } from ".";

const SHEET = "Title,Due,Repeat\nPay rent,2027-02-01,monthly\nCall the bank,,\nCall the bank,,";

describe("an import", () => {
  it("uses the chosen defaults only for what the file lacks", () => {
    const { tasks } = previewOf("Title,Priority,Duration\nPay rent,high,\nCall the bank,,20");
    const defaults = {
      context: "private",
      durationMin: 45,
      priority: "low",
      importance: 2,
    } as const;
    expect(importTasks(tasks, defaults)(recordsOf(), momentAt(MONDAY_10))).toMatchObject([
      { record: { ...defaults, title: "Pay rent", priority: "high" } },
      { record: { ...defaults, title: "Call the bank", durationMin: 20 } },
    ]);
  });

  it("never ranks an unflagged Todoist task above a flagged one", () => {
    const { task } = withImport(recordsOf(), "TYPE,CONTENT,PRIORITY\ntask,Flagged,3\ntask,Plain,4");
    expect(live(task).map(({ priority }) => priority)).toEqual(["low", "low"]);
  });

  it("shortens an overlong title and keeps the whole in the notes", () => {
    const title = "Sort the attic ".repeat(10).trim();
    const [task] = previewOf(`Title,Notes\n${title},Wear gloves`).tasks;
    expect(task?.draft).toEqual({
      title: `${title.slice(0, 119)}…`,
      notes: `${title}\n\nWear gloves`,
    });
  });

  it("brings durations and notes within their limits, and says so", () => {
    const { tasks } = previewOf(`Title,Duration,Notes\nA,1\nB,31\nC,600\nD,30,${"x".repeat(2001)}`);
    expect(tasks.map(({ draft, remarks }) => [draft.durationMin, ...remarks])).toEqual([
      [5, "Duration rounded up"],
      [35, "Duration rounded up"],
      [480, "Duration cut to 8 h, the longest there is"],
      [30, "Notes cut to 2000 characters"],
    ]);
  });

  it("skips a row that breaks a rule, and adds the others", () => {
    const file = "Title,Due,Repeat\nA,2027-02-01,FREQ=DAILY;UNTIL=20270101\nB,,";
    expect(skippedIn(file)).toEqual(["Row 2: Repeat end must not be before the first date"]);
    expect(live(withImport(recordsOf(), file).task)).toMatchObject([{ title: "B" }]);
  });

  it("can add whatever its preview shows, however odd the cells", () => {
    const cell = fc.oneof(
      fc.string({ unit: "grapheme", maxLength: 150 }).map((text) => text.replaceAll("\uFFFD", "")),
      fc.stringMatching(/^\d{1,4}[./:-]\d\d?([./-]\d{1,4})?([ T]\d\d:\d\d(Z|[+-]\d\d| pm)?)?$/),
      fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
      fc.double().map(String),
      fc.constantFrom("9999-12-31", "29 Feb", "every 999 days", "FREQ=DAILY;UNTIL=0", "weekly", ""),
    );
    fc.assert(
      fc.property(fc.array(cell, { minLength: 7, maxLength: 7 }), (cells) => {
        const file = `Title,Notes,Due,Start,Duration,Importance,Repeat\nPlain\n${Papa.unparse([cells])}`;
        const { tasks } = previewOf(file, { dateOrder: "dmy" });
        const changes = importTasks(tasks, EMPTY_TASK_DRAFT)(recordsOf(), momentAt(MONDAY_10));
        expect(changes.filter(({ kind }) => kind === "task")).toHaveLength(tasks.length);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it.each([
    ["an empty file", "\uFEFF\n", "The file is empty."],
    ["a header alone", "Title,Due\n", "The file holds no tasks."],
    ["an oversized file", "Title\n".padEnd(MAX_TASK_FILE_BYTES + 1, "x"), "The limit is 10 MB."],
    ["too many rows", `Title${"\nx".repeat(20_001)}`, "more than 20,000 rows"],
    [
      "an open quotation",
      'Title,Notes\nA,\n"B,\nC,',
      "Row 3 has a quotation mark that is never closed.",
    ],
    ["plain prose", "Dear diary\nIt rained", "no column such as Title or Subject"],
    ["a workbook", "PK\x03\x04\0\0", "Save the sheet as CSV"],
    ["a web page", "<!doctype html><title>a,b</title>", "not a list of tasks"],
    ["another encoding", "Title\nB\uFFFDro", "not text in UTF-8"],
    ["broken JSON", '{"items": [', "not valid JSON"],
    ["a Hourfern export", JSON.stringify(toBackup(recordsOf(), 0)), "use Restore"],
    [
      "a calendar of events",
      vcalendar(meeting("Review", "20270112T0900", "1000")),
      "events and no to-dos",
    ],
  ])("refuses %s", (_, text, message) => {
    expect(() => previewOf(text)).toThrow(message);
  });
});

describe("importing twice", () => {
  const once = withImport(recordsOf(), SHEET);

  it("adds nothing, although two equal rows were two tasks", () => {
    expect(live(once.task)).toHaveLength(3);
    expect(skippedIn(SHEET, once)).toEqual([2, 3, 4].map((row) => `Row ${row}: Imported before`));
  });

  it("adds nothing after the tasks were changed and the file saved another way", () => {
    const changed = withChanges(
      once,
      live(once.task).map((task) => ({
        kind: "task",
        record: { ...task, title: "Renamed", status: "done" },
      })),
    );
    expect(
      withImport(changed, SHEET.replaceAll(",", ";").replace("2027-02-01", "01.02.2027")),
    ).toBe(changed);
  });

  it("adds only the new rows of a longer file", () => {
    const { tasks } = previewOf(SHEET.replace("\n", "\nBuy stamps,,\n"), {}, once);
    expect(tasks.map(({ draft }) => draft.title)).toEqual(["Buy stamps"]);
  });

  it("brings back a deleted task, but not a repeat that still goes on", () => {
    const emptied = withChanges(
      once,
      live(once.task).map((task) => deletion("task", task)),
    );
    expect(skippedIn(SHEET, emptied)).toEqual(["Row 2: Imported before"]);
  });

  it("adds nothing that arrived between the preview and the tap", () => {
    expect(
      importTasks(previewOf(SHEET).tasks, EMPTY_TASK_DRAFT)(once, momentAt(MONDAY_10)),
    ).toEqual([]);
  });
});

describe("our own CSV export", () => {
  const tasks = [
    aTask({
      title: '=1+1, "quoted"',
      notes: "- first\n- second",
      context: "private",
      priority: "high",
      importance: 5,
      splittable: true,
      deadline: instant("2027-01-15 00:00"),
      notBefore: instant("2027-01-12 09:30"),
    }),
    aTask({ createdAt: instant("2027-01-02 09:00") }),
  ];
  const records = recordsOf({
    tasks: [
      ...tasks,
      aTask({ title: "Old", status: "done" }),
      aTask({ title: "Older", status: "archived" }),
    ],
  });

  it("brings back the open tasks as they were", () => {
    const imported = live(withImport(recordsOf(), tasksToCsv(records)).task);
    expect(imported.map((task) => taskDraftSchema.parse(task))).toEqual(
      tasks.map((task) => taskDraftSchema.parse(task)),
    );
  });

  it("adds nothing on the device that it came from", () => {
    expect(withImport(records, tasksToCsv(records))).toBe(records);
  });
});
