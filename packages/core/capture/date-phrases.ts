import { DATE_ONLY_DEADLINE, epochAt, toInstant, type WallTime } from "../time";
import type { CaptureContext } from "./context";
import { findDateMentions, type DateAndTime, type DateMention } from "./dates";
import { endsLine, WEEKDAY, wholeText, wholeWords, type Reading, type TextSpan } from "./phrases";

const MONTH =
  "jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?";
const DATE_WORD =
  `(?:${MONTH}|${WEEKDAY}|\\d[\\d.:/-]{0,15}(?:st|nd|rd|th|[ap]m)?|[ap]\\.?m\\.?|today|tonight|tomorrow|tmrw?|` +
  "noon|midnight|morning|afternoon|evening|night|(?:min|minute|hour|day|week|month|year)s?|weekend|" +
  "next|this|end|of|the|in|within|at|on|to|an?|one|two|three|four|five|six|ten)";

/** chrono-node sees only these runs. Given a whole line, it takes "get" and "eat" for zones. */
const DATE_WORDS = wholeWords(`${DATE_WORD}(?:,? +${DATE_WORD}){0,11}`);
const WORTH_PARSING = new RegExp(
  `\\d|day|night|noon|morning|evening|t[om]m?[or]|week|month|year|hour|${WEEKDAY}`,
  "i",
);

const START_CUE = /\b(?:not before|start(?:s|ing)?(?: from)?:?|from|after)(?: on)?(?: the)? +$/i;
const DEADLINE_CUE = /\b(?:due(?: by| on)?:?|deadline:?|by|before|until|till|on)(?: the)? +$/i;
/** Removed from the title together with a date, but no evidence that the words are one. */
const LEADING_PREPOSITION = /\bfor +$/i;
/** After these a date is a thing that the title speaks of: "the sun", "Black Friday", "step 1.2.". */
const NAMING_WORD =
  /\b(?:the|an?|my|our|your|last|past|every|black|good|cyber|of|about|version|release|chapter|section|step|page|room) +$/i;
/** These are everyday words and numbers too: "sat", "1/2", "May 5". */
const AMBIGUOUS = wholeText(
  "sun|sat|wed|mon|\\d+/\\d+|at \\d+|\\d+:\\d+|(?:may|march) \\d+|\\d+ (?:may|march)",
);
const ONLY_WHEN_CUED = wholeText("\\d+\\.\\d+(?:\\.\\d\\d)?|\\d\\d?-\\d+(?:-\\d\\d)?|24/7|weekend");

const DAY_PARTS: [name: RegExp, start: WallTime, end: WallTime][] = [
  [/morning/i, "06:00", "12:00"],
  [/afternoon/i, "12:00", "18:00"],
  [/evening|night/i, "18:00", DATE_ONLY_DEADLINE],
];

function mentionsIn(line: string, context: CaptureContext): DateMention[] {
  return [...line.matchAll(DATE_WORDS)]
    .filter(([run]) => WORTH_PARSING.test(run))
    .flatMap(({ 0: run, index }) =>
      findDateMentions(run, context).map((mention) => ({
        ...mention,
        start: index + mention.start,
        end: index + mention.end,
      })),
    )
    .filter(({ namesDay, time, start, end }) => {
      const wholeWord =
        !/[\w./:-]/.test(line[start - 1] ?? "") && !/^[./:-]?\w/.test(line.slice(end));
      return wholeWord && (namesDay || time !== null || /^this /i.test(line.slice(start, end)));
    });
}

function looksLikeDate(line: string, mention: DateMention): boolean {
  const text = line.slice(mention.start, mention.end);
  if (NAMING_WORD.test(line.slice(0, mention.start)) || ONLY_WHEN_CUED.test(text)) return false;
  return !AMBIGUOUS.test(text) || endsLine(line, mention);
}

/** Deadlines and earliest starts. Those with a cue word such as "by" come last, and so win. */
export function findDates(line: string, context: CaptureContext): Reading[] {
  function read(field: "deadline" | "notBefore", when: DateAndTime, span: TextSpan): Reading {
    const text = line.slice(span.start, span.end);
    const [, from, to] = DAY_PARTS.find(([name]) => name.test(text)) ?? [];
    const time =
      when.time ?? (field === "deadline" ? (to ?? DATE_ONLY_DEADLINE) : (from ?? "00:00"));
    return { ...span, field, value: toInstant(epochAt(when.date, time, context.zone)) };
  }

  const bare: Reading[] = [];
  const cued: Reading[] = [];
  for (const mention of mentionsIn(line, context)) {
    const before = line.slice(0, mention.start);
    const startCue = START_CUE.exec(before);
    const cue = startCue ?? DEADLINE_CUE.exec(before);
    const prefix = cue ?? LEADING_PREPOSITION.exec(before);
    const span = { start: prefix?.index ?? mention.start, end: mention.end };
    if (!cue && !looksLikeDate(line, mention)) continue;
    if (mention.until) {
      cued.push(read("notBefore", mention, span), read("deadline", mention.until, span));
    } else {
      (cue ? cued : bare).push(read(startCue ? "notBefore" : "deadline", mention, span));
    }
  }
  return [...bare, ...cued];
}
