import type { TaskDraft } from "../records";
import { dateAt } from "../time";
import type { CaptureContext } from "./context";
import { findDates } from "./date-phrases";
import { findDurations } from "./duration";
import { findMarks } from "./marks";
import { blankOut, spanOf, type CapturedField, type Reading, type TextSpan } from "./phrases";
import { findClosingAdverbs, findRepeats } from "./repeat";

export interface Phrase extends TextSpan {
  field: CapturedField;
  text: string;
}

export interface ParsedLine {
  /** The words that no phrase took. */
  title: string;
  fields: Partial<Pick<TaskDraft, CapturedField>>;
  /** What was understood, in the order of the line. */
  phrases: Phrase[];
}

/** Links, e-mail addresses and whatever is in double quotes are always plain words. */
const VERBATIM = /(?:https?:\/\/|www\.)\S+|(?<=\w)@\S+|["“„][^"“”]*["”“]/gi;

const FINDERS = [findMarks, findRepeats, findDurations, findDates, findClosingAdverbs];

function withoutVerbatim(line: string, keptAsWords: readonly string[]): string {
  const spans = [...line.matchAll(VERBATIM)].map(spanOf);
  for (const words of keptAsWords.filter(Boolean)) {
    for (let start = -1; (start = line.indexOf(words, start + 1)) >= 0;) {
      spans.push({ start, end: start + words.length });
    }
  }
  return spans.reduce(blankOut, line.replace(/\s/g, " "));
}

function titleWithout(line: string, phrases: readonly Phrase[]): string {
  const parts: string[] = [];
  let position = 0;
  for (const { start, end } of phrases) {
    // The comma or dash that led up to a phrase goes with it.
    parts.push(line.slice(position, start).replace(/(?:[,;]|(?:^|\s)[-–—])\s*$/, ""));
    position = end;
  }
  const rest = line.slice(position);
  if (phrases.length === 0) return rest.replace(/\s+/g, " ").trim();
  return [...parts, rest.replace(/^\s*[.,;:]/, "")]
    .join(" ")
    .replace(/\(\s+\)/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Reads a task's details from one typed line. Phrases in `keptAsWords` stay part of the title. */
export function parseLine(
  line: string,
  context: CaptureContext,
  keptAsWords: readonly string[] = [],
): ParsedLine {
  const readings = new Map<CapturedField, Reading>();
  let unread = withoutVerbatim(line, keptAsWords);
  for (const find of FINDERS) {
    // Of two phrases for one field the later counts, and the other stays in the title.
    for (const reading of find(unread, context).reverse()) {
      if (readings.has(reading.field)) continue;
      readings.set(reading.field, reading);
      unread = blankOut(unread, reading);
    }
  }

  const inOrder = [...readings.values()].sort((a, b) => a.start - b.start);
  const fields: ParsedLine["fields"] = Object.fromEntries(
    inOrder.map(({ field, value }) => [field, value]),
  );
  const phrases = inOrder.map(({ field, start, end }): Phrase => {
    return { field, start, end, text: line.slice(start, end) };
  });

  // "every Monday until 1 March" ends the repeat.
  const until = phrases.find(
    ({ field, text }) => field === "deadline" && /^(?:un)?till? /i.test(text),
  );
  if (until && fields.repeat && fields.deadline) {
    fields.repeat = { ...fields.repeat, until: dateAt(Date.parse(fields.deadline), context.zone) };
    delete fields.deadline;
    until.field = "repeat";
  }
  return { title: titleWithout(line, phrases), fields, phrases };
}
