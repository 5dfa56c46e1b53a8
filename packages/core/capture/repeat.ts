import { repeatRuleSchema, type RepeatRule } from "../records";
import { endsLine, spanOf, WEEKDAY, wholeText, wholeWords, type Reading } from "./phrases";

const UNIT = "day|week|month|year";
const DAY_NAME = `(?:weekday|workday|weekend|${WEEKDAY})s?`;
const DAY_LIST = `${DAY_NAME}(?:(?:,? and |, ?| ?[&+/] ?| )${DAY_NAME})*`;
const AFTER_DONE = " after (?:done|completion)";
const TIMES = "(?:,? (?<count>\\d{1,4}) times)?";

const SPELLED_OUT =
  "(?:" +
  [
    `(?:every|each|ev)!? (?:(?<every>other|\\d{1,3}) )?(?:(?<unit>${UNIT})s?(?: on ${DAY_LIST})?|${DAY_LIST})(?:${AFTER_DONE})?`,
    `(?<gap>\\d{1,3}) (?<gapUnit>${UNIT})s?${AFTER_DONE}`,
    "on (?:weekday|weekend|(?:mon|tues|wednes|thurs|fri|satur|sun)day)s",
  ].join("|") +
  `)${TIMES}`;
const ADVERB = "(?<adverb>daily|weekly|fortnightly|monthly|quarterly|yearly|annually)";

const ADVERBS: Record<string, [unit: RepeatRule["unit"], interval: number]> = {
  daily: ["day", 1],
  weekly: ["week", 1],
  fortnightly: ["week", 2],
  monthly: ["month", 1],
  quarterly: ["month", 3],
  yearly: ["year", 1],
  annually: ["year", 1],
};

const NAMES_OF_WEEKDAYS = ["mon(?!th)", "tue", "wed", "thu", "fri", "sat", "sun"].map(
  (name, index) => new RegExp(`\\b(?:${name}|${index < 5 ? "weekday|workday" : "weekend"})`, "i"),
);

const SPELLED_OUT_IN_LINE = wholeWords(SPELLED_OUT);
const ADVERB_IN_LINE = wholeWords(ADVERB);
const IN_CELL = wholeText(`${SPELLED_OUT}|${ADVERB}`);

function ruleOf({ 0: text, groups = {} }: RegExpExecArray): RepeatRule | null {
  const every = groups.every ?? groups.gap ?? "1";
  const [unit, interval] = ADVERBS[groups.adverb?.toLowerCase() ?? ""] ?? [
    (groups.unit ?? groups.gapUnit ?? "week").toLowerCase(),
    /other/i.test(every) ? 2 : Number(every),
  ];
  const named = NAMES_OF_WEEKDAYS.flatMap((name, index) => (name.test(text) ? [index + 1] : []));
  if (named.length > 0 && unit !== "week") return null;
  const rule = repeatRuleSchema.safeParse({
    unit,
    interval,
    weekdays: named,
    afterDone: named.length === 0 && /!| after /i.test(text),
    count: groups.count ? Number(groups.count) : null,
  });
  return rule.data ?? null;
}

function readingsOf(line: string, pattern: RegExp): Reading[] {
  return [...line.matchAll(pattern)].flatMap((match): Reading[] => {
    const value = ruleOf(match);
    return value ? [{ ...spanOf(match), field: "repeat", value }] : [];
  });
}

/** The rule of a text that is a repeat and nothing else. */
export function readRepeat(text: string): RepeatRule | null {
  const match = IN_CELL.exec(text);
  return match && ruleOf(match);
}

export function findRepeats(line: string): Reading[] {
  return readingsOf(line, SPELLED_OUT_IN_LINE);
}

/** "Water the plants daily" repeats, and "Write the weekly report" doesn't. */
export function findClosingAdverbs(line: string): Reading[] {
  return readingsOf(line, ADVERB_IN_LINE).filter((reading) => endsLine(line, reading));
}
