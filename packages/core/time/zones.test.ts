import { BERLIN } from "@test/support/builders";

import { dateAt, deadlineOn, epochAt, isTimeZone, toInstant, wallTimeAt } from ".";

test("a skipped wall time moves forward by the gap", () => {
  expect(wallTimeAt(epochAt("2027-03-28", "02:30", BERLIN), BERLIN)).toBe("03:30");
});

test("a repeated wall time means its first occurrence", () => {
  expect(toInstant(epochAt("2027-10-31", "02:30", BERLIN))).toBe("2027-10-31T00:30:00.000Z");
});

test("24:00 is the start of the next date", () => {
  expect(dateAt(epochAt("2027-01-31", "24:00", BERLIN), BERLIN)).toBe("2027-02-01");
});

test("a deadline given as a date alone means 23:59 in the zone", () => {
  expect(deadlineOn("2027-01-15", "America/New_York")).toBe("2027-01-16T04:59:00.000Z");
});

test("an unknown zone is recognised as such", () => {
  expect([isTimeZone("Asia/Kolkata"), isTimeZone("Mars/Olympus")]).toEqual([true, false]);
});
