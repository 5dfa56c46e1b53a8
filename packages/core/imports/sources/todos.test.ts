import { BERLIN, instant } from "@test/support/builders";
import { component, vcalendar, vtodo } from "@test/support/ics";
import { draftsIn, skippedIn } from "@test/support/task-files";

const todo = (...lines: string[]): string =>
  vtodo("UID:ferns", "SUMMARY:Water the ferns", ...lines);
const PLAIN = { title: "Water the ferns", notes: "" };

describe("iCalendar to-dos", () => {
  it.each([
    [0, undefined],
    [1, "high"],
    [4, "high"],
    [5, "medium"],
    [6, "low"],
    [9, "low"],
  ])("have priority %i as %s", (level, priority) => {
    expect(draftsIn(vcalendar(todo(`PRIORITY:${level}`)))).toEqual([{ ...PLAIN, priority }]);
  });

  describe.each([BERLIN, "America/New_York"])("in %s", (zone) => {
    const CHICAGO = ";TZID=America/Chicago:20270201T180000";
    it.each([
      [["DUE;VALUE=DATE:20270201"], { deadline: instant("2027-02-01 23:59", zone) }],
      [["DUE:20270201T180000"], { deadline: instant("2027-02-01 18:00", zone) }],
      [[`DTSTART${CHICAGO}`, `DUE${CHICAGO}`], { deadline: "2027-02-02T00:00:00.000Z" }],
      [
        ["DTSTART;VALUE=DATE:20270130", "DURATION:P2D"],
        {
          notBefore: instant("2027-01-30 00:00", zone),
          deadline: instant("2027-02-01 23:59", zone),
        },
      ],
    ])("read %j", (lines, dates) => {
      expect(draftsIn(vcalendar(todo(...lines)), zone)).toEqual([{ ...PLAIN, ...dates }]);
    });
  });

  it("take their own notes and not an alarm's", () => {
    const alarm = component("VALARM", "UID:alarm", "DESCRIPTION:Reminder");
    const file = vcalendar(todo(alarm, "DESCRIPTION:Rain\r\n water\\, not tap.\\nTwo cans."));
    expect(draftsIn(file)).toEqual([{ ...PLAIN, notes: "Rainwater, not tap.\nTwo cans." }]);
  });

  it.each([
    ["STATUS:COMPLETED", "Already finished"],
    ["COMPLETED:20270105T100000Z", "Already finished"],
    ["PERCENT-COMPLETE:100", "Already finished"],
    ["STATUS:CANCELLED", "Deleted or cancelled"],
    ["DUE:someday", "Its dates can't be read"],
  ])("are skipped with %s", (line, reason) => {
    expect(skippedIn(vcalendar(todo(line)))).toEqual([`To-do 1: ${reason}`]);
  });

  describe("with a finished instance under the same UID", () => {
    const file = (count: number): string =>
      vcalendar(
        todo("DUE:20270111T170000", `RRULE:FREQ=WEEKLY;COUNT=${count}`),
        todo("RECURRENCE-ID:20270111T170000", "STATUS:COMPLETED"),
      );

    it("go on from the next date", () => {
      expect(draftsIn(file(3))).toMatchObject([
        { deadline: instant("2027-01-18 17:00"), repeat: { unit: "week", count: 2 } },
      ]);
    });

    it("are finished if that was the last", () => {
      expect(skippedIn(file(1))).toEqual([
        "To-do 1: Already finished",
        "To-do 2: Already finished",
      ]);
    });
  });
});
