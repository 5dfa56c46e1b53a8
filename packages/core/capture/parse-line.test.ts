import { at, BERLIN, instant, MONDAY_10 } from "@test/support/builders";
import fc from "fast-check";

import { draftOfLine, parseLine, readSchedule, type CaptureContext } from ".";

const context: CaptureContext = { now: at(MONDAY_10), zone: BERLIN, dateOrder: "dmy" };
const parse = (line: string, other: Partial<CaptureContext> = {}) =>
  parseLine(line, { ...context, ...other });

test("one line fills every field and leaves the title", () => {
  const { title, fields, phrases } = parse("Draft invoice 45 min by Fri 3pm !high #work");
  expect(title).toBe("Draft invoice");
  expect(fields).toEqual({
    durationMin: 45,
    deadline: instant("2027-01-15 15:00"),
    priority: "high",
    context: "work",
  });
  expect(phrases.map(({ text }) => text)).toEqual(["45 min", "by Fri 3pm", "!high", "#work"]);
});

test.each([
  ["1h30", 90],
  ["1.5 h", 90],
  ["1,5h", 90],
  ["90m", 90],
  ["1H 30MIN", 90],
  ["1:30h", 90],
  ["for 2 hours", 120],
  ["(20 mins)", 20],
  ["half an hour", 30],
  ["12 min", 15],
  ["45\u00a0min", 45],
])("the duration %s is %i minutes", (words, durationMin) => {
  expect(parse(`Tidy up ${words}`)).toMatchObject({ title: "Tidy up", fields: { durationMin } });
});

test.each([
  ["tomorrow", "2027-01-12 23:59"],
  ["TOMORROW 9AM", "2027-01-12 09:00"],
  ["tomorrow morning", "2027-01-12 12:00"],
  ["today", "2027-01-11 23:59"],
  ["tonight", "2027-01-11 23:59"],
  ["this afternoon", "2027-01-11 18:00"],
  ["15.3.", "2027-03-15 23:59"],
  ["15.03.2028 14:30", "2028-03-15 14:30"],
  ["due 5.1.", "2028-01-05 23:59"],
  ["by 11 Jan", "2027-01-11 23:59"],
  ["by the 3rd of May", "2027-05-03 23:59"],
  ["2027-02-01", "2027-02-01 23:59"],
  ["on Monday", "2027-01-11 23:59"],
  ["Monday 9am", "2027-01-18 09:00"],
  ["sat", "2027-01-16 23:59"],
  ["Friday at 3", "2027-01-15 15:00"],
  ["at 1", "2027-01-11 13:00"],
  ["for Friday", "2027-01-15 23:59"],
  ["by 17:00", "2027-01-11 17:00"],
  ["by 9am", "2027-01-12 09:00"],
  ["in 2 hours", "2027-01-11 12:00"],
  ["in 3 days", "2027-01-14 23:59"],
  ["next week", "2027-01-18 23:59"],
  ["by end of month", "2027-01-31 23:59"],
])("the deadline %s is %s", (words, wall) => {
  const { title, fields } = parse(`Pay rent ${words}`);
  expect({ title, fields }).toEqual({ title: "Pay rent", fields: { deadline: instant(wall) } });
});

test("an afternoon hour that has passed means tomorrow", () => {
  const { fields } = parse("Call the bank at 1", { now: at("2027-01-11 14:00") });
  expect(fields.deadline).toBe(instant("2027-01-12 13:00"));
});

test("numeric dates follow the device's order", () => {
  expect(parse("Pay by 3/4").fields.deadline).toBe(instant("2027-04-03 23:59"));
  const american = { dateOrder: "mdy" } as const;
  expect(parse("Pay by 3/4", american).fields.deadline).toBe(instant("2027-03-04 23:59"));
  expect(parse("Pay 3.4.", american).fields.deadline).toBe(instant("2027-03-04 23:59"));
  expect(parse("Pay 15.3.", american).fields.deadline).toBe(instant("2027-03-15 23:59"));
});

test("dates are meant in the Settings zone, across a change of the clocks too", () => {
  const auckland = { zone: "Pacific/Auckland", now: at("2027-01-11 20:00") };
  expect(parse("Pay tomorrow 9am", auckland).fields.deadline).toBe("2027-01-12T20:00:00.000Z");
  expect(parse("Pay 1 July 9am").fields.deadline).toBe("2027-07-01T07:00:00.000Z");
});

test("a start and a deadline are told apart by their cue words", () => {
  const expected = {
    notBefore: instant("2027-01-13 00:00"),
    deadline: instant("2027-01-15 23:59"),
  };
  expect(parse("Pack starting Wed by Fri").fields).toEqual(expected);
  expect(parse("Pack from Wed to Fri")).toMatchObject({ title: "Pack", fields: expected });
});

test("a date with a cue wins over one that the title mentions", () => {
  expect(parse("By Thursday prepare Friday meeting").title).toBe("prepare Friday meeting");
});

test("a word after a time is not taken for a zone", () => {
  expect(parse("tomorrow 3pm get milk")).toMatchObject({
    title: "get milk",
    fields: { deadline: instant("2027-01-12 15:00") },
  });
});

test.each([
  ["every Monday", { unit: "week", weekdays: [1] }],
  ["EVERY mon, wed and fri", { unit: "week", weekdays: [1, 3, 5] }],
  ["every weekday", { weekdays: [1, 2, 3, 4, 5] }],
  ["every other week", { unit: "week", interval: 2 }],
  ["every 3 months", { unit: "month", interval: 3, weekdays: [] }],
  ["daily", { unit: "day" }],
  ["5 days after done", { unit: "day", interval: 5, afterDone: true }],
  ["every day until 1 Feb", { unit: "day", until: "2027-02-01" }],
  ["every week 6 times", { unit: "week", count: 6 }],
])("%s repeats", (words, rule) => {
  const { title, fields } = parse(`Water plants ${words}`);
  expect(title).toBe("Water plants");
  expect(fields).toEqual({ repeat: expect.objectContaining(rule) });
});

test.each([
  "Call May about the sun deck",
  "Enjoy the sun",
  "Write the weekly report",
  "Plan Black Friday campaign",
  "Prepare tomorrow's meeting",
  "Buy 2m cable",
  "Add 1/2 cup of sugar",
  "Update to version 1.2.",
  "Ship 2.10 to testers",
  "Set up support 24/7",
  "Look at 3 options",
  "Book SAT prep",
  "Draft invoice for December",
  "Read pages 10-12",
  "Plan the ski weekend",
  "Fix #123 now!",
  'Watch "Friday 13 March"',
  "Open https://example.com/2027-01-15/#work",
])("%s is left alone", (line) => {
  expect(parse(line)).toEqual({ title: line, fields: {}, phrases: [] });
});

test("a phrase that the user turned back stays in the title", () => {
  expect(parseLine("Run 400m tomorrow *5 #home", context, ["400m"])).toMatchObject({
    title: "Run 400m",
    fields: { importance: 5, context: "private" },
  });
});

test("a line of details alone is its own title, and a long one is kept in the notes", () => {
  expect(draftOfLine("Tomorrow", context)).toMatchObject({ title: "Tomorrow", deadline: null });
  const long = "word ".repeat(40).trim();
  const { title, notes } = draftOfLine(long, context);
  expect([title.length <= 120, notes]).toEqual([true, long]);
});

test("a cell holds a date, a repeat or both", () => {
  expect(readSchedule("10 Apr 17:15", context)).toMatchObject({
    date: "2027-04-10",
    time: "17:15",
  });
  expect(readSchedule("ev sun", context)).toMatchObject({ repeat: { weekdays: [7] }, date: null });
  expect(readSchedule("every weekday at 9", context)).toMatchObject({ time: "09:00" });
  expect(readSchedule("when it rains", context)).toBeNull();
});

test("no line makes the parser throw or lose a word", () => {
  const details =
    "by|from|until|Fri|3pm|15.3.|31.2.|99/99|1h30|0m|every|other|week|daily|!high|#work|*4|in|9999|years|at|to|May|(|)|,|-|24:00|tomorrow|0001-01-01";
  const word = fc.oneof(
    fc.constantFrom(...details.split("|")),
    fc.string({ unit: "grapheme", maxLength: 5 }),
  );
  const letters = (text: string) => [...text.replace(/[^\p{L}\p{N}]/gu, "")].sort().join("");
  fc.assert(
    fc.property(fc.array(word, { maxLength: 14, size: "max" }), (words) => {
      const line = words.join(" ");
      const { title, phrases } = parse(line);
      const taken = new Map(phrases.map(({ start, text }) => [start, text]));
      expect(letters([title, ...taken.values()].join(" "))).toBe(letters(line));
    }),
    { seed: 6, numRuns: 3000 },
  );
});
