import { PRIORITIES } from "../records";
import { spanOf, wholeWords, type Reading } from "./phrases";

const CONTEXT = wholeWords("[#@](?:(work)|private|personal|home)");
const PRIORITY = wholeWords("!(h(?:igh)?|m(?:ed(?:ium)?)?|l(?:ow)?)");
const IMPORTANCE = wholeWords("(?:[!*]|importance:? ?)([1-5])");

/** `#work`, `!high` and `*4`. */
export function findMarks(line: string): Reading[] {
  const readings: Reading[] = [];
  for (const match of line.matchAll(CONTEXT)) {
    readings.push({ ...spanOf(match), field: "context", value: match[1] ? "work" : "private" });
  }
  for (const match of line.matchAll(PRIORITY)) {
    const value = PRIORITIES.find((priority) =>
      priority.startsWith(match[0].slice(1).toLowerCase()),
    );
    if (value) readings.push({ ...spanOf(match), field: "priority", value });
  }
  for (const match of line.matchAll(IMPORTANCE)) {
    readings.push({ ...spanOf(match), field: "importance", value: Number(match[1]) });
  }
  return readings;
}
