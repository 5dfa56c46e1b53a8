import { busyIn, readingOf } from "@test/support/calendar-files";
import { component, vcalendar, vevent } from "@test/support/ics";

const hourFrom = (start: string, ...lines: string[]): string =>
  vevent(start, "DURATION:PT1H", ...lines);

describe("the zones of a calendar file", () => {
  it.each([
    ["UTC", "DTSTART:20270112T170000Z"],
    ["an IANA name with no definition", "DTSTART;TZID=America/Los_Angeles:20270112T090000"],
    ["a Windows name with no definition", "DTSTART;TZID=Pacific Standard Time:20270112T090000"],
    ["a quoted name", 'DTSTART;TZID="Pacific Standard Time":20270112T090000'],
    ["a quote that closes after the time", 'DTSTART;TZID="Pacific Standard Time:20270112T090000"'],
    [
      "a name with a vendor's prefix",
      "DTSTART;TZID=/mozilla.org/20050126_1/America/Los_Angeles:20270112T090000",
    ],
    ["a line folded before its value", "DTSTART;TZID=America/Los_Angeles:\r\n 20270112T090000"],
  ])("reads %s", (_, start) => {
    expect(busyIn(vcalendar(hourFrom(start)))).toEqual(["01-12 18:00–19:00"]);
  });

  it.each(["Europe/Berlin", "America/New_York"])(
    "reads a floating time on the clock in %s",
    (zone) => {
      expect(busyIn(vcalendar(hourFrom("DTSTART:20270112T090000")), zone)).toEqual([
        "01-12 09:00–10:00",
      ]);
    },
  );

  it("follows the clock changes of a zone that only the file defines", () => {
    const rule = (kind: string, from: string, to: string, month: number): string =>
      component(
        kind,
        "DTSTART:16010101T020000",
        `TZOFFSETFROM:${from}`,
        `TZOFFSETTO:${to}`,
        `RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=${month}`,
      );
    const file = vcalendar(
      hourFrom("DTSTART;TZID=Customized Time Zone:20270131T090000", "RRULE:FREQ=WEEKLY;COUNT=2"),
      component(
        "VTIMEZONE",
        "TZID:Customized Time Zone",
        rule("STANDARD", "-0400", "-0500", 11),
        rule("DAYLIGHT", "-0500", "-0400", 2),
      ),
    );
    expect(busyIn(file)).toEqual(["01-31 15:00–16:00", "02-07 14:00–15:00"]);
  });

  it("keeps a repeat on its own zone's clock when that changes before the user's", () => {
    const weekly = hourFrom(
      "DTSTART;TZID=Eastern Standard Time:20270308T090000",
      "RRULE:FREQ=WEEKLY;COUNT=4",
    );
    expect(busyIn(vcalendar(weekly))).toEqual([
      "03-08 15:00–16:00",
      "03-15 14:00–15:00",
      "03-22 14:00–15:00",
      "03-29 15:00–16:00",
    ]);
  });

  it("moves a repeat forward over a skipped hour", () => {
    const daily = hourFrom(
      "DTSTART;TZID=Europe/Berlin:20270327T023000",
      "RRULE:FREQ=DAILY;COUNT=3",
    );
    expect(busyIn(vcalendar(daily))).toEqual([
      "03-27 02:30–03:30",
      "03-28 03:30–04:30",
      "03-29 02:30–03:30",
    ]);
  });

  it("says so when it has to take an unknown zone for the user's", () => {
    const file = vcalendar(hourFrom("DTSTART;TZID=Head Office:20270112T090000"));
    expect(busyIn(file)).toEqual(["01-12 09:00–10:00"]);
    expect(readingOf(file).warnings).toEqual([
      "The time zone “Head Office” is unknown, so Europe/Berlin was used.",
    ]);
  });
});
