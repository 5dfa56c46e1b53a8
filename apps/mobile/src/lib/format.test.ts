import { at, BERLIN, instant } from "@test/support/builders";

import { createFormat } from "./format";

const monday = { zone: BERLIN, today: "2027-01-11" };
const british = createFormat({ ...monday, locale: "en-GB" });
const american = createFormat({ ...monday, locale: "en-US" });

/** Versions of ICU differ in their spaces and commas. */
const plain = (text: string): string => text.replace(/,?\s/g, " ");

test("times are those of the Settings zone", () => {
  const tokyo = createFormat({ ...monday, locale: "en-GB", zone: "Asia/Tokyo" });
  expect(british.dayTime(instant("2027-01-11 17:00"))).toBe("Today, 17:00");
  expect(tokyo.dayTime(instant("2027-01-11 17:00"))).toBe("Tomorrow, 01:00");
});

test("the device's choice of clock overrules its locale", () => {
  expect(plain(american.wallTime("00:05"))).toBe("12:05 AM");
  expect(createFormat({ ...monday, locale: "en-US", hour12: false }).wallTime("00:05")).toBe(
    "00:05",
  );
  expect(plain(createFormat({ ...monday, locale: "en-GB", hour12: true }).wallTime("12:30"))).toBe(
    "12:30 pm",
  );
});

test.each([
  ["09:00", "11:00", "9:00–11:00 AM"],
  ["09:00", "17:00", "9:00 AM–5:00 PM"],
  ["09:00", "24:00", "9:00 AM–12:00 AM"],
  ["11:00", "01:00", "11:00 AM–1:00 AM"],
])("%s to %s reads as %s on a 12-hour clock", (start, end, text) => {
  expect(plain(american.wallRange(start, end))).toBe(text);
  expect(british.wallRange(start, end)).toBe(`${start}–${end}`);
});

test("near days are named, in lower case within a sentence", () => {
  const [start, end] = [at("2027-01-12 09:00"), at("2027-01-12 10:00")];
  expect(british.dayTimeRange(start, end, { inSentence: true })).toBe("tomorrow, 09:00–10:00");
  expect(british.day("2027-01-10")).toBe("Yesterday");
  expect(plain(british.day("2027-01-15", { inSentence: true }))).toBe("Fri 15 Jan");
});

test("only dates of another year show theirs", () => {
  expect(plain(british.longDate("2027-01-11"))).toBe("Monday 11 January");
  expect(plain(british.date("2028-01-14"))).toBe("Fri 14 Jan 2028");
});

test("a range of dates names its month once, where the locale puts it", () => {
  expect(british.dateRange("2027-02-08", "2027-02-12")).toBe("8–12 Feb");
  expect(american.dateRange("2027-02-08", "2027-02-12", "long")).toBe("February 8–12");
  expect(british.dateRange("2027-01-25", "2027-02-07")).toBe("25 Jan – 7 Feb");
  expect(british.dateRange("2027-02-08", "2027-02-08")).toBe("8 Feb");
});

test("weekdays in a row are joined", () => {
  expect(british.weekdays([1, 2, 3, 5, 7])).toBe("Mon–Wed, Fri, Sun");
});
