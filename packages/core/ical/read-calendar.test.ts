import { at, BERLIN, MONDAY_10, recordsOf } from "@test/support/builders";
import { busyIn, busyList, readingOf, withCalendar } from "@test/support/calendar-files";
import { meeting, vcalendar, vevent, vtodo } from "@test/support/ics";

import { everyRecord, live, RECORD_SCHEMAS } from "../records";
import { MAX_CALENDAR_BYTES } from "../text";
import { readCalendar } from "./read-calendar";

const review = (...lines: string[]): string => meeting("Review", "20270112T0900", "1000", ...lines);
const lunch = meeting("Lunch", "20270215T1200", "1300");
const FILE = vcalendar(review());

describe("reading a calendar file", () => {
  it.each([
    ["a byte-order mark", `\uFEFF${FILE}`],
    ["Unix line ends", FILE.replaceAll("\r\n", "\n")],
    ["old Mac line ends", FILE.replaceAll("\r\n", "\r")],
    ["empty lines and trailing spaces", FILE.replaceAll("\r\n", " \r\n\r\n")],
    ["lower-case names", FILE.replace(/^[A-Z-]+/gm, (name) => name.toLowerCase())],
    [
      "faults in lines that don't matter",
      vcalendar(review('LOCATION;X="open:Room 4', "stray words")),
    ],
  ])("takes %s", (_, text) => {
    expect(busyIn(text)).toEqual(["01-12 09:00–10:00"]);
  });

  it.each([
    ["an empty file", " \n", "The file is empty."],
    ["an oversized file", FILE.padEnd(MAX_CALENDAR_BYTES + 1), "The limit is 20 MB."],
    ["another kind of file", "Title,Due\nPay rent,2027-02-01", "not an iCalendar file"],
    ["a file that is cut off", FILE.slice(0, -40), "END:VEVENT is missing"],
    ["an event that never ends", FILE.replace("END:VEVENT", ""), "END:VEVENT is missing"],
    ["a list of to-dos", vcalendar(vtodo("SUMMARY:Pay rent")), "to-dos and no events"],
    [
      "a file with no readable event",
      FILE.replaceAll("20270112", "20270230"),
      "The times of “Review” could not be read.",
    ],
    [
      "a rule for every second",
      vcalendar(lunch, review("RRULE:FREQ=SECONDLY")),
      "“Review” repeats too often",
    ],
    [
      "a rule that never moves on",
      vcalendar(lunch, review("RRULE:FREQ=DAILY;INTERVAL=0")),
      "“Review” repeats too often",
    ],
  ])("refuses %s", (_, text, message) => {
    expect(() => readingOf(text)).toThrow(message);
  });

  it("names an unreadable event and keeps the others", () => {
    const { busyCount, warnings } = readingOf(
      vcalendar(lunch, vevent("SUMMARY:Odd", "DTSTART:soon")),
    );
    expect(busyCount).toBe(1);
    expect(warnings).toEqual([expect.stringContaining("“Odd” could not be read")]);
  });

  it("unescapes titles and makes each a short, single line", () => {
    const title = `SUMMARY:Plan\\, then\\nbuild\0 ${"🌿".repeat(80)}`;
    const { months } = readingOf(
      vcalendar(vevent(title, "DTSTART:20270112T090000Z", "DURATION:PT1H")),
    );
    expect(months[0]?.events[0]?.title).toBe(`Plan, then build ${"🌿".repeat(51)}…`);
  });

  describe("with a crowded month", () => {
    const events = Array.from({ length: 1000 }, (_, index) =>
      meeting(`${index}${"会".repeat(150)}`, "20270112T0900", "1000"),
    );
    const text = vcalendar(...events);

    it("pauses often, with rising progress", () => {
      const shares = [...readCalendar({ name: "work.ics", text }, BERLIN, at(MONDAY_10))];
      const gains = shares.map((share, index) => share - (shares[index - 1] ?? 0));
      expect(Math.min(...gains)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...gains)).toBeLessThan(0.1);
    });

    it("makes valid records of under 200 kB", () => {
      const records = withCalendar(recordsOf(), text);
      expect(busyList(records)).toHaveLength(1000);
      for (const { kind, record } of everyRecord(records)) {
        expect(Buffer.byteLength(JSON.stringify(RECORD_SCHEMAS[kind].parse(record)))).toBeLessThan(
          200_000,
        );
      }
    });
  });
});

describe("importing again", () => {
  const outlook = (...events: string[]): string => vcalendar("X-WR-CALNAME:Calendar", ...events);
  const first = withCalendar(recordsOf(), outlook(review(), lunch), "work.ics");
  const training = meeting("Training", "20270301T0900", "1700");

  it("replaces the copy from a file of the same name", () => {
    expect(busyList(withCalendar(first, outlook(training), "work.ics"))).toEqual([
      "03-01 09:00–17:00",
    ]);
  });

  it("knows the calendar by its events under another file name", () => {
    const records = withCalendar(first, outlook(lunch), "export-march.ics");
    expect(busyList(records)).toEqual(["02-15 12:00–13:00"]);
    expect(live(records.calendar)).toHaveLength(1);
  });

  it("keeps another calendar that merely has the same name", () => {
    expect(busyList(withCalendar(first, outlook(training), "club.ics"))).toHaveLength(3);
  });

  it("keeps another calendar that merely shares a meeting, and lists the meeting once", () => {
    const records = withCalendar(first, vcalendar(lunch), "invitation.ics");
    expect(live(records.calendar)).toHaveLength(2);
    expect(busyList(records)).toEqual(busyList(first));
  });

  it("changes nothing if the file is the same", () => {
    expect(withCalendar(first, outlook(review(), lunch))).toBe(first);
  });

  it("brings a month back under a new id, since its deletion stands", () => {
    const emptied = withCalendar(first, outlook(review()));
    const [deleted] = [...emptied.busyMonth.values()].filter((month) => month.deleted);
    const refilled = withCalendar(emptied, outlook(review(), lunch));
    expect(busyList(refilled)).toEqual(busyList(first));
    expect(refilled.busyMonth.get(deleted?.id ?? "")).toMatchObject({ deleted: true, events: [] });
  });
});
