import { busyIn } from "@test/support/calendar-files";
import { component, meeting, vcalendar, vevent } from "@test/support/ics";

const answer = (name: string, status: string): string =>
  `ATTENDEE;CN=${name};PARTSTAT=${status}:mailto:${name}@example.org`;
const on = (day: number, ...lines: string[]): string =>
  meeting(`Day ${day}`, `202701${day}T0900`, "1000", ...lines);

describe("which events block time", () => {
  it.each([
    ["STATUS:CONFIRMED", true],
    ["STATUS:TENTATIVE", true],
    ["X-MICROSOFT-CDO-BUSYSTATUS:TENTATIVE", true],
    [component("VALARM", "STATUS:CANCELLED", "DURATION:PT5M"), true],
    ["STATUS:CANCELLED", false],
    ["status:cancelled", false],
    ["TRANSP:TRANSPARENT", false],
    ["X-MICROSOFT-CDO-BUSYSTATUS:FREE", false],
  ])("an event with %j: %s", (line, blocks) => {
    expect(busyIn(vcalendar(on(12, line)))).toEqual(blocks ? ["01-12 09:00–10:00"] : []);
  });

  it.each([
    ["SUMMARY:Birthday", false],
    ["TRANSP:TRANSPARENT", false],
    ["TRANSP:OPAQUE", true],
    ["X-MICROSOFT-CDO-BUSYSTATUS:OOF", true],
  ])("an all-day event with %s: %s", (line, blocks) => {
    const file = vcalendar(
      vevent("DTSTART;VALUE=DATE:20270327", "DTEND;VALUE=DATE:20270329", line),
    );
    expect(busyIn(file)).toEqual(blocks ? ["03-27 00:00–03-29 00:00"] : []);
  });

  it("an event without a length blocks nothing", () => {
    expect(busyIn(vcalendar(vevent("DTSTART:20270112T090000Z")))).toEqual([]);
  });
});

describe("declined meetings", () => {
  const declinedByMe = on(12, answer("me", "DECLINED"), answer("host", "ACCEPTED"));

  it("are those that the calendar's named owner declined", () => {
    const declinedByHost = on(13, answer("me", "ACCEPTED"), answer("host", "DECLINED"));
    expect(busyIn(vcalendar("X-WR-CALNAME:Me@example.org", declinedByMe, declinedByHost))).toEqual([
      "01-13 09:00–10:00",
    ]);
  });

  it("are otherwise those declined by whoever is in most meetings", () => {
    const declinedByGuest = on(13, answer("me", "ACCEPTED"), answer("guest", "DECLINED"));
    expect(busyIn(vcalendar(declinedByMe, declinedByGuest))).toEqual(["01-13 09:00–10:00"]);
  });

  it("include an invitation that its only attendee declined", () => {
    expect(
      busyIn(vcalendar(on(12, "ORGANIZER:mailto:host@example.org", answer("me", "DECLINED")))),
    ).toEqual([]);
  });

  it("stay busy when the file leaves open who the user is", () => {
    expect(busyIn(vcalendar(declinedByMe))).toEqual(["01-12 09:00–10:00"]);
  });
});
