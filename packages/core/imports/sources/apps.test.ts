import { BERLIN, instant } from "@test/support/builders";
import { draftsIn, skippedIn } from "@test/support/task-files";

const ZONES = [BERLIN, "America/New_York"];

describe("a Todoist export", () => {
  const todoist = (...rows: string[]): string =>
    ["TYPE,CONTENT,PRIORITY,DATE,TIMEZONE,DURATION,DURATION_UNIT,DEADLINE", ...rows].join("\n");

  it("gives tasks with their comments, and skips what is no task", () => {
    const file = todoist(
      "meta,view_style=list",
      "section,Garden",
      "task,* Read this first",
      "note,Hello",
      ",,,,",
      "task,Mow",
      "note,Mind the hedgehog",
      "note,Empty the box",
    );
    expect(draftsIn(file)).toEqual([{ title: "Mow", notes: "Mind the hedgehog\n\nEmpty the box" }]);
    expect(skippedIn(file)).toEqual([
      "Row 2: Not a task",
      "Row 3: A heading, not a task",
      "Row 4: A heading, not a task",
    ]);
  });

  it("has 1 as its highest priority and 4 as none", () => {
    const drafts = draftsIn(todoist("task,A,1", "task,B,2", "task,C,3", "task,D,4"));
    expect(drafts.map(({ priority }) => priority)).toEqual(["high", "medium", "low", undefined]);
  });

  it("counts durations in minutes or days", () => {
    const drafts = draftsIn(todoist("task,A,4,,,2,minute", "task,B,4,,,1,day"));
    expect(drafts.map(({ durationMin }) => durationMin)).toEqual([5, 480]);
  });

  describe.each(ZONES)("in %s", (zone) => {
    it.each([
      ["9 Apr", { deadline: instant("2027-04-09 23:59", zone) }],
      ["20 Dec", { deadline: instant("2026-12-20 23:59", zone) }],
      ["10 Apr 17:15", { deadline: instant("2027-04-10 17:15", zone) }],
      ["today at 17:30,Europe/London", { deadline: "2027-01-11T17:30:00.000Z" }],
      [
        "ev sun",
        { deadline: instant("2027-01-17 23:59", zone), repeat: { unit: "week", weekdays: [7] } },
      ],
      [
        "every 3 days",
        { deadline: instant("2027-01-11 23:59", zone), repeat: { unit: "day", interval: 3 } },
      ],
      [
        "tomorrow,,,,2027-01-20",
        {
          notBefore: instant("2027-01-12 00:00", zone),
          deadline: instant("2027-01-20 23:59", zone),
        },
      ],
    ])("reads the date %s", (date, fields) => {
      expect(draftsIn(todoist(`task,Mow,4,${date}`), zone)).toMatchObject([fields]);
    });
  });
});

describe("a TickTick backup", () => {
  const tickTick = (...rows: string[]): string =>
    [
      '"Date: 2027-01-10+0000"\n"Status: \n0 Normal\n1 Completed"',
      "List Name,Title,Status,Priority,Start Date,Due Date,Timezone,Is All Day,Is Floating,Repeat",
      ...rows,
    ].join("\n");

  it("gives the open tasks with their priorities and the context that a list names", () => {
    const file = tickTick(
      "Inbox,A,0,0",
      "Personal,B,0,1",
      "Work,C,0,3",
      "Inbox,D,0,5",
      "Inbox,E,2,0",
      "Inbox,F,-1,0",
    );
    expect(draftsIn(file).map(({ priority, context }) => [priority, context])).toEqual([
      [undefined, undefined],
      ["low", "private"],
      ["medium", "work"],
      ["high", undefined],
    ]);
    expect(skippedIn(file)).toEqual(["Row 8: Already finished", "Row 9: Deleted or cancelled"]);
  });

  describe.each(ZONES)("in %s", (zone) => {
    const EVE = "2027-03-09T23:00:00+0000";
    it.each([
      [
        "an all-day date",
        `${EVE},${EVE},Europe/Copenhagen,true`,
        instant("2027-03-10 23:59", zone),
      ],
      ["an all-day date without a zone", `,${EVE},,true`, instant("2027-03-10 23:59", zone)],
      ["a time", `${EVE},${EVE},Europe/Copenhagen,false`, "2027-03-09T23:00:00.000Z"],
      ["a floating time", `,${EVE},Asia/Tokyo,false,true`, instant("2027-03-10 08:00", zone)],
    ])("reads %s", (_, cells, deadline) => {
      expect(draftsIn(tickTick(`Inbox,Mow,0,0,${cells}`), zone)).toEqual([
        { title: "Mow", notes: "", deadline },
      ]);
    });
  });

  const repeating = (rule: string): string =>
    tickTick(`Inbox,Mow,0,0,,2027-01-31T09:00:00+0000,,false,false,"${rule}"`);

  it.each([
    ["FREQ=WEEKLY;INTERVAL=2;WKST=MO;BYDAY=TU,SU", { unit: "week", interval: 2, weekdays: [2, 7] }],
    ["RRULE:FREQ=DAILY;BYDAY=SA,SU;COUNT=4", { unit: "week", weekdays: [6, 7], count: 4 }],
    ["FREQ=MONTHLY;BYMONTHDAY=-1;UNTIL=20270630T215959Z", { unit: "month", until: "2027-06-30" }],
    ["FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=31", { unit: "year" }],
  ])("takes over the repeat %s", (rule, repeat) => {
    expect(draftsIn(repeating(rule))).toMatchObject([{ repeat }]);
  });

  it.each(["FREQ=MONTHLY;BYDAY=2TU", "FREQ=MONTHLY;BYMONTHDAY=1,15", "FREQ=HOURLY"])(
    "adds a task with the repeat %s once, and keeps the rule in its notes",
    (rule) => {
      const [draft] = draftsIn(repeating(rule));
      expect([draft?.repeat, draft?.notes]).toEqual([undefined, `Repeat: ${rule}`]);
    },
  );
});

describe("a Google Tasks export", () => {
  const items = [
    {
      id: "a",
      title: "Renew passport",
      notes: "Two photos",
      status: "needsAction",
      due: "2027-03-20T00:00:00.000Z",
    },
    { id: "b", title: "Buy stamps", status: "completed" },
    { id: "c", title: "Learn Latin", status: "needsAction", deleted: true },
    { id: "d", status: "needsAction" },
  ];
  const file = JSON.stringify({
    kind: "tasks#taskLists",
    items: [{ title: "Errands", items }, { title: "Empty" }],
  });

  it.each(ZONES)("is due on the written date in %s", (zone) => {
    expect(draftsIn(file, zone)).toEqual([
      { title: "Renew passport", notes: "Two photos", deadline: instant("2027-03-20 23:59", zone) },
    ]);
  });

  it("skips finished, deleted and untitled items", () => {
    expect(skippedIn(file)).toEqual([
      "Errands, item 2: Already finished",
      "Errands, item 3: Deleted or cancelled",
      "Errands, item 4: No title",
    ]);
  });
});
