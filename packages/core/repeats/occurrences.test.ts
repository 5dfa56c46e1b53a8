import fc from "fast-check";

import { repeatRuleSchema, type RepeatRule } from "../records";
import { addDays } from "../time";
import { describeRepeat, occurrenceDates } from ".";

const rule = (fields: Partial<RepeatRule>): RepeatRule => repeatRuleSchema.parse(fields);

describe("the dates of a rule", () => {
  it.each<[string, Partial<RepeatRule>, string, string[]]>([
    [
      "every third day",
      { unit: "day", interval: 3 },
      "2027-01-11",
      ["2027-01-11", "2027-01-14", "2027-01-17"],
    ],
    [
      "weekly on the first date's weekday",
      { unit: "week" },
      "2027-01-13",
      ["2027-01-13", "2027-01-20", "2027-01-27"],
    ],
    [
      "chosen weekdays of every other week",
      { unit: "week", interval: 2, weekdays: [7, 1] },
      "2027-01-13",
      ["2027-01-17", "2027-01-25", "2027-01-31"],
    ],
    [
      "the 31st on a short month's last day",
      { unit: "month" },
      "2027-01-31",
      ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"],
    ],
    [
      "29 February in common years",
      { unit: "year", interval: 2 },
      "2028-02-29",
      ["2028-02-29", "2030-02-28", "2032-02-29"],
    ],
  ])("gives %s", (_name, fields, start, dates) => {
    expect(occurrenceDates(rule(fields), start, "2020-01-01", String(dates.at(-1)))).toEqual(dates);
  });

  it("ends on its last date or after its number of times, counted from the start", () => {
    const range = ["2027-01-11", "2027-01-12", "2027-12-31"] as const;
    const rest = ["2027-01-12", "2027-01-13"];
    expect(occurrenceDates(rule({ unit: "day", until: "2027-01-13" }), ...range)).toEqual(rest);
    expect(occurrenceDates(rule({ unit: "day", count: 3 }), ...range)).toEqual(rest);
  });

  it("gives the same dates for a late range as a walk from the start", () => {
    const rules = fc.record({
      unit: fc.constantFrom("day", "week", "month", "year"),
      interval: fc.integer({ min: 1, max: 5 }),
      weekdays: fc.uniqueArray(fc.integer({ min: 1, max: 7 })),
    });
    const property = fc.property(rules, fc.nat(400), fc.nat(3000), (fields, startDay, fromDay) => {
      const start = addDays("2027-01-01", startDay);
      const from = addDays("2027-01-01", fromDay);
      const to = addDays(from, 400);
      const walked = occurrenceDates(rule(fields), start, start, to).filter((date) => date >= from);
      expect(occurrenceDates(rule(fields), start, from, to)).toEqual(walked);
    });
    fc.assert(property, { seed: 2027 });
  });
});

describe("a rule in words", () => {
  it.each<[Partial<RepeatRule>, string]>([
    [{ unit: "day" }, "Every day"],
    [{ unit: "week", weekdays: [1] }, "Every Monday"],
    [{ unit: "week", weekdays: [1, 2, 3, 4, 5] }, "Every weekday"],
    [
      { unit: "week", interval: 2, weekdays: [4, 2], count: 6 },
      "Every 2 weeks on Tue, Thu, 6 times",
    ],
    [{ unit: "month", until: "2027-06-30" }, "Every month, until 2027-06-30"],
    [{ unit: "day", interval: 3, afterDone: true }, "3 days after done"],
    [{ unit: "week", afterDone: true }, "1 week after done"],
  ])("reads %j as %s", (fields, words) => {
    expect(describeRepeat(rule(fields))).toBe(words);
  });
});
