import { busyIn } from "@test/support/calendar-files";
import { meeting, vcalendar, vevent } from "@test/support/ics";

const standUp = (...lines: string[]): string =>
  meeting("Stand-up", "20270111T0900", "0930", ...lines);
const days = (...events: string[]): string[] =>
  busyIn(vcalendar(...events)).map((busy) => busy.slice(0, 5));
const THREE_DAYS = "RRULE:FREQ=DAILY;COUNT=3";
const SECOND = "RECURRENCE-ID;TZID=Europe/Berlin:20270112T090000";

describe("repeating events", () => {
  it.each([
    ["a count", "COUNT=2"],
    ["a time in UTC", "UNTIL=20270112T080000Z"],
    ["a second before an instance", "UNTIL=20270113T075959Z;INTERVAL=1"],
    ["a floating time", "UNTIL=20270113T000000"],
    ["a date", "UNTIL=20270112"],
  ])("end at %s", (_, end) => {
    expect(days(standUp(`RRULE:FREQ=DAILY;${end}`))).toEqual(["01-11", "01-12"]);
  });

  it("without an end are read from yesterday to a year ahead, however old", () => {
    const all = days(meeting("Walk", "19900101T0700", "0730", "RRULE:FREQ=DAILY"));
    expect([all[0], all.at(-1), all.length]).toEqual(["01-10", "12-31", 356]);
  });

  it("follow rules such as the last workday of a month", () => {
    const rule = "RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3";
    expect(days(meeting("Closing", "20270129T1500", "1600", rule))).toEqual([
      "01-29",
      "02-26",
      "03-31",
    ]);
  });

  it.each([
    "EXDATE;TZID=Europe/Berlin:20270112T090000,20270120T090000",
    "EXDATE:20270112T080000Z",
    "EXDATE:20270112T090000",
    "EXDATE;VALUE=DATE:20270112",
    "EXDATE:20270112",
  ])("leave out %s", (exception) => {
    expect(days(standUp(THREE_DAYS, exception))).toEqual(["01-11", "01-13"]);
  });

  it("gain added times, dates and periods, and none twice", () => {
    const added = standUp(
      "RRULE:FREQ=DAILY;COUNT=2",
      "RDATE:20270112T080000Z,20270114T130000Z",
      "RDATE;VALUE=DATE:20270115",
      "RDATE;VALUE=PERIOD:20270116T100000Z/PT2H,20270117T100000Z/20270117T101500Z",
    );
    expect(busyIn(vcalendar(added))).toEqual([
      "01-11 09:00–09:30",
      "01-12 09:00–09:30",
      "01-14 14:00–14:30",
      "01-15 09:00–09:30",
      "01-16 11:00–13:00",
      "01-17 11:00–11:15",
    ]);
  });

  it("block a moved instance at its new time alone, wherever it stands in the file", () => {
    const moved = meeting("Stand-up", "20270114T1400", "1600", SECOND);
    expect(busyIn(vcalendar(moved, standUp(THREE_DAYS)))).toEqual([
      "01-11 09:00–09:30",
      "01-13 09:00–09:30",
      "01-14 14:00–16:00",
    ]);
  });

  it("free a cancelled instance, even if it gives no times", () => {
    const cancelled = vevent("UID:Stand-up", SECOND, "STATUS:CANCELLED");
    expect(days(standUp(THREE_DAYS), cancelled)).toEqual(["01-11", "01-13"]);
  });

  it("move every later instance with THISANDFUTURE", () => {
    const moved = meeting(
      "Stand-up",
      "20270112T1100",
      "1200",
      SECOND.replace(";", ";RANGE=THISANDFUTURE;"),
    );
    expect(busyIn(vcalendar(standUp(THREE_DAYS), moved))).toEqual([
      "01-11 09:00–09:30",
      "01-12 11:00–12:00",
      "01-13 11:00–12:00",
    ]);
  });

  it.each(["Europe/Berlin", "America/New_York"])(
    "read Exchange's moved all-day instance in %s",
    (zone) => {
      const away = (date: string, line: string): string =>
        vevent("UID:away", `DTSTART;VALUE=DATE:${date}`, "X-MICROSOFT-CDO-BUSYSTATUS:OOF", line);
      const file = vcalendar(
        away("20270112", "RRULE:FREQ=WEEKLY;UNTIL=20270125T230000Z"),
        away("20270120", "RECURRENCE-ID;TZID=W. Europe Standard Time:20270119T000000"),
      );
      expect(busyIn(file, zone)).toEqual([
        "01-12 00:00–01-13 00:00",
        "01-20 00:00–01-21 00:00",
        "01-26 00:00–01-27 00:00",
      ]);
    },
  );

  it("include an instance that began long before and is still under way", () => {
    const leave = vevent("DTSTART:20251220T090000", "DURATION:P30D", "RRULE:FREQ=YEARLY;COUNT=2");
    expect(busyIn(vcalendar(leave))).toEqual(["12-20 09:00–01-19 09:00"]);
  });
});

describe("events that share a UID", () => {
  it("count once if they are copies", () => {
    expect(days(standUp(), standUp())).toEqual(["01-11"]);
  });

  it("count in their latest revision", () => {
    expect(
      days(meeting("Stand-up", "20270115T0900", "0930", "SEQUENCE:2"), standUp("SEQUENCE:1")),
    ).toEqual(["01-15"]);
  });

  it("all count if none replaces another", () => {
    expect(days(standUp(), meeting("Stand-up", "20270115T0900", "0930"))).toEqual([
      "01-11",
      "01-15",
    ]);
  });
});
