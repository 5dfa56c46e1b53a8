import type { TaskDraft } from "../records";

export type CapturedField =
  "durationMin" | "deadline" | "notBefore" | "priority" | "importance" | "context" | "repeat";

export interface TextSpan {
  start: number;
  end: number;
}

/** Some words of a line, and the value that they give a field. */
export type Reading = {
  [F in CapturedField]: TextSpan & { field: F; value: TaskDraft[F] };
}[CapturedField];

/** Stands in for text that is already spoken for, so that positions stay the same. */
const TAKEN = "\ufffc";

export function blankOut(line: string, { start, end }: TextSpan): string {
  return line.slice(0, start) + TAKEN.repeat(end - start) + line.slice(end);
}

/** Matches `source` as whole words only, so "5m²" and "Friday's" are left alone. */
export function wholeWords(source: string): RegExp {
  return new RegExp(`(?<=^|[\\s(,;])(?:${source})(?=$|[\\s),;]|[.!?:](?:\\s|$))`, "gi");
}

export function wholeText(source: string): RegExp {
  return new RegExp(`^\\s*(?:${source})\\s*$`, "i");
}

export function spanOf(match: RegExpExecArray): TextSpan {
  return { start: match.index, end: match.index + match[0].length };
}

/** Whether no plain word follows. People put a task's details after its title. */
export function endsLine(line: string, { end }: TextSpan): boolean {
  return /^[\s\ufffc.,;!?()]*$/.test(line.slice(end));
}

export const WEEKDAY =
  "mon(?:day)?|tue(?:s(?:day)?)?|wed(?:nesday)?|thu(?:r(?:s(?:day)?)?)?|fri(?:day)?|sat(?:urday)?|sun(?:day)?";
