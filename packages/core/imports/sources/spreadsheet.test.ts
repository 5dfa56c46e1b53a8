import { instant } from "@test/support/builders";
import { draftsIn, previewOf, skippedIn } from "@test/support/task-files";

const SHEET = "Title,Due Date,Priority\nPay rent,2027-02-01,High\nCall the bank,,low\n";
const column = (name: string, ...cells: string[]): string =>
  [`Title;${name}`, ...cells.map((cell, row) => `Task ${row};${cell}`)].join("\n");

describe("a spreadsheet", () => {
  it.each([
    ["commas", SHEET],
    ["semicolons", SHEET.replaceAll(",", ";")],
    ["tabs", SHEET.replaceAll(",", "\t")],
    ["a separator line", `sep=;\n${SHEET.replaceAll(",", ";")}`],
    ["a byte-order mark", `\uFEFF${SHEET}`],
    ["mixed line ends", SHEET.replace("\n", "\r\n").replace("High\n", "High\r")],
    ["other header case", SHEET.replace("Title,Due Date", " TITLE ,due_date")],
    ["empty rows", SHEET.replaceAll("\n", "\n,,\n\n")],
    ["a title above the header", `Tasks\nFebruary; as of Monday,,\n\n${SHEET}`],
    ["a rule and a total below", `${SHEET}-----,,\nTotal,,2`],
    ["a stray NUL", SHEET.replace("bank", "bank\0")],
    ["a repeated header", SHEET.replace("Call", "Title,Due Date,Priority\nCall")],
  ])("is read with %s", (_, text) => {
    expect(draftsIn(text)).toEqual([
      { title: "Pay rent", notes: "", priority: "high", deadline: instant("2027-02-01 23:59") },
      { title: "Call the bank", notes: "", priority: "low" },
    ]);
  });

  it("may come from Outlook", () => {
    const file = [
      "Subject,Start Date,Due Date,Date Completed,% Complete,Total Work,Categories,Notes,Priority,Status",
      'Audit,1/18/2027,2/3/2027,,0.500,90,Personal,"Bring\nreceipts",Normal,In Progress',
      "Order toner,None,1/1/4501,,0.000,0,,,High,Not Started",
      "Book train,,,1/5/2027,1.000,0,,,Low,Completed",
    ].join("\r\n");
    expect(draftsIn(file)).toEqual([
      {
        title: "Audit",
        notes: "Bring\nreceipts",
        notBefore: instant("2027-01-18 00:00"),
        deadline: instant("2027-02-03 23:59"),
        durationMin: 90,
        priority: "medium",
        context: "private",
      },
      { title: "Order toner", notes: "", priority: "high" },
    ]);
    expect(skippedIn(file)).toEqual(["Row 4: Already finished"]);
  });

  it("may have German column names", () => {
    expect(draftsIn("Betreff;Fällig am;Priorität\nMiete;01.02.2027;Hoch")).toEqual([
      { title: "Miete", notes: "", priority: "high", deadline: instant("2027-02-01 23:59") },
    ]);
  });

  it.each([
    ...[
      "2027/3/15",
      "20270315",
      "15.3.27",
      "15.3.",
      "3/15/2027",
      "Mon 15/03/2027",
      "15-Mar-27",
      "March 15, 2027",
      "46461",
      "2027-03-15 00:00:00",
    ].map((cell) => [cell, "23:59"]),
    ...[
      "2027-03-15T16:30:00Z",
      "2027-03-15T11:30:00-05:00",
      "15.03.2027 17:30",
      "3/15/2027 5:30:00 PM",
      "46461,729167",
    ].map((cell) => [cell, "17:30"]),
    ["2027-03-15 5pm", "17:00"],
    ["2027-03-15 00:00", "00:00"],
  ])("has %s as 15 March at %s", (cell, time) => {
    expect(draftsIn(column("Due", cell))).toMatchObject([
      { deadline: instant(`2027-03-15 ${time}`) },
    ]);
  });

  it.each([
    ["Duration", "90"],
    ["Duration", "1:30"],
    ["Duration", "1,5 h"],
    ["Duration", "86 min"],
    ["Estimate (h)", "1.5"],
    ["Hours", "1,5"],
  ])("has %s %s as 90 minutes", (name, cell) => {
    expect(draftsIn(column(name, cell))).toMatchObject([{ durationMin: 90 }]);
  });

  it.each(["1,200", "1.200", "1\u00a0200"])("has %s minutes as twenty hours", (cell) => {
    expect(draftsIn(column("Duration", cell))).toMatchObject([
      { durationMin: 480, notes: "Duration: 20 h" },
    ]);
  });

  it("marks finished rows with a tick, a word, a date or 100%", () => {
    const { tasks } = previewOf(
      column("Done", "x", "TRUE", "done", "2027-01-05", "5.1.27", "100%", "", "no", "50%"),
    );
    expect(tasks.map(({ place }) => place)).toEqual(["Row 8", "Row 9", "Row 10"]);
  });

  it("keeps what it can't read in the notes, and says so", () => {
    const [task] = previewOf("Title,Due,Priority\nPay rent,2027-02-30,whenever").tasks;
    expect(task?.draft).toEqual({
      title: "Pay rent",
      notes: "Deadline: 2027-02-30\nPriority: whenever",
    });
    expect(task?.remarks).toContain(
      "“Deadline: 2027-02-30” was not understood, and is kept in the notes",
    );
  });

  it("keeps the commas in a single column", () => {
    expect(draftsIn("Task\nBuy eggs, milk")).toEqual([{ title: "Buy eggs, milk", notes: "" }]);
  });

  it("accounts for every row when no column name is known", () => {
    const { tasks, skipped } = previewOf("Mow,open\nSweep,open\nDust,done", {
      columns: { title: 0, status: 1 },
    });
    expect(tasks.map(({ place }) => place)).toEqual(["Row 2"]);
    expect(skipped.map(({ reason }) => reason)).toEqual([
      "Taken for the column names",
      "Already finished",
    ]);
  });

  it("asks for the title's column when no name tells, and takes corrections", () => {
    const file = "Chore,When\nPay rent,2027-02-01";
    expect(previewOf(file)).toMatchObject({ question: { about: "title" }, tasks: [] });
    expect(previewOf(file, { columns: { title: 0, deadline: 1 } }).tasks).toMatchObject([
      { draft: { title: "Pay rent", deadline: instant("2027-02-01 23:59") } },
    ]);
  });
});

describe("the order of day and month", () => {
  it.each([
    [["03/04/2027"]],
    [["05/05/2027", "3-4-27 10:00"]],
    [["03/04/2027", "13/04/2027", "04/13/2027"]],
  ])("is asked about for %j", (cells) => {
    expect(previewOf(column("Due", ...cells))).toMatchObject({
      question: { about: "dateOrder" },
      tasks: [],
    });
  });

  it.each([
    ["dmy", "2027-04-03"],
    ["mdy", "2027-03-04"],
  ] as const)("follows the answer %s", (dateOrder, date) => {
    const [task] = previewOf(column("Due", "03/04/2027"), { dateOrder }).tasks;
    expect(task?.draft.deadline).toBe(instant(`${date} 23:59`));
  });

  it.each([
    ["13/04/2027", "2027-04-03"],
    ["04/13/2027", "2027-03-04"],
  ])("is taken from another row's %s", (other, date) => {
    expect(draftsIn(column("Due", "03/04/2027", other))[0]?.deadline).toBe(
      instant(`${date} 23:59`),
    );
  });
});
