import { aTask, instant, momentAt, MONDAY_10, recordsOf } from "@test/support/builders";
import { busyIn } from "@test/support/calendar-files";
import ICAL from "ical.js";

import { replan } from "../planner";
import type { Task } from "../records";
import { planToIcs } from "./plan-to-ics";

const exported = (...tasks: Task[]): string =>
  planToIcs(replan(recordsOf({ tasks }), momentAt(MONDAY_10)).records);

function eventsIn(text: string): string[][] {
  return ICAL.Component.fromString(text)
    .getAllSubcomponents("vevent")
    .map((component) => new ICAL.Event(component))
    .map(({ summary, startDate, endDate }) => [
      summary,
      ...[startDate, endDate].map((time) => time.toJSDate().toISOString()),
    ]);
}

describe("the plan as a calendar file", () => {
  it("has an event for each planned block, and no notes", () => {
    const text = exported(
      aTask({ notes: "Door code 4711" }),
      aTask({ title: "Run", context: "private" }),
    );
    expect(eventsIn(text)).toEqual([
      ["Draft invoice", instant("2027-01-11 10:00"), instant("2027-01-11 11:00")],
      ["Run", instant("2027-01-11 18:00"), instant("2027-01-11 19:00")],
    ]);
    expect(text).not.toContain("Door code");
  });

  it("keeps a title as text, in lines of at most 75 bytes", () => {
    const text = exported(aTask({ title: `a,b;c\\d\rEND:VEVENT\n${"ü🌿".repeat(30)}` }));
    expect(eventsIn(text).map(([title]) => title)).toEqual([
      `a,b;c\\d END:VEVENT ${"ü🌿".repeat(30)}`,
    ]);
    expect(
      Math.max(...text.split("\r\n").map((line) => Buffer.byteLength(line))),
    ).toBeLessThanOrEqual(75);
  });

  it.each([
    ["drops the notes", /^DESCRIPTION.*\r\n/m],
    ["gives it a UID of its own", /@hourfern/],
  ])(
    "never comes back as busy time, even through a calendar that marks it busy and %s",
    (_, lost) => {
      expect(busyIn(exported(aTask()).replace("TRANSPARENT", "OPAQUE").replace(lost, ""))).toEqual(
        [],
      );
    },
  );
});
