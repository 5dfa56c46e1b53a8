import { DURATION_STEP_MIN, MAX_DURATION_MIN } from "../records";
import { spanOf, wholeText, wholeWords, type Reading } from "./phrases";

const HOURS = "(?:hours?|hrs?|h)";
const MINUTES = "(?:minutes?|mins?|m)";
const DURATION = [
  `(?<hours>\\d{1,3}(?:[.,]\\d{1,2})?|\\.\\d{1,2}) ?${HOURS}(?:(?: and)? ?(?<rest>\\d{1,2}) ?${MINUTES}|(?<bareRest>[0-5]\\d))?`,
  `(?<clockHours>\\d{1,2}):(?<clockRest>[0-5]\\d) ?${HOURS}`,
  `(?<minutes>\\d{1,4}) ?${MINUTES}`,
  "(?<half>half an hour)",
  "(?<one>(?:an|one) hour)(?<andHalf> and a half)?",
].join("|");

const IN_LINE = wholeWords(`(?:(?:for|takes|about) |~ ?)?(?:${DURATION})`);
const IN_CELL = wholeText(DURATION);
/** "in 2 hours" is a moment, and "every 2 hours" is no length either. */
const NO_LENGTH_AFTER = /\b(?:in|within|every) $/i;

function minutesOf({ groups = {} }: RegExpExecArray): number {
  const hours = groups.one
    ? 1
    : Number((groups.hours ?? groups.clockHours ?? "0").replace(",", "."));
  const rest = groups.rest ?? groups.bareRest ?? groups.clockRest ?? groups.minutes;
  return Math.round(hours * 60) + ((groups.half ?? groups.andHalf) ? 30 : Number(rest ?? 0));
}

function roundUp(minutes: number): number {
  return Math.max(1, Math.ceil(minutes / DURATION_STEP_MIN)) * DURATION_STEP_MIN;
}

/** The nearest duration that a task can have, rounded up. */
export function fitDuration(minutes: number): number {
  return Math.min(roundUp(minutes), MAX_DURATION_MIN);
}

/** The minutes of a text that is a duration and nothing else. */
export function readDuration(text: string): number | null {
  const match = IN_CELL.exec(text);
  return match && minutesOf(match);
}

export function findDurations(line: string): Reading[] {
  return [...line.matchAll(IN_LINE)].flatMap((match): Reading[] => {
    const minutes = minutesOf(match);
    // "2m cable" and "swim 1500m" speak of metres.
    const metres =
      match.groups?.minutes !== undefined &&
      /m$/i.test(match[0]) &&
      (minutes < DURATION_STEP_MIN || minutes > MAX_DURATION_MIN);
    if (minutes === 0 || metres || NO_LENGTH_AFTER.test(line.slice(0, match.index))) return [];
    return [{ ...spanOf(match), field: "durationMin", value: roundUp(minutes) }];
  });
}
