import type { RepeatRule } from "../records";
import type { IsoDate, WallTime } from "../time";
import type { CaptureContext } from "./context";
import { readDate } from "./dates";
import { findRepeats, readRepeat } from "./repeat";

export interface Schedule {
  repeat: RepeatRule | null;
  date: IsoDate | null;
  time: WallTime | null;
}

/** A text that holds a date, a repeat or both: "9 Apr", "ev sun", "every weekday at 9". */
export function readSchedule(text: string, context: CaptureContext): Schedule | null {
  const cell = text.trim();
  const end = findRepeats(cell).find(({ start }) => start === 0)?.end ?? cell.search(/\s|$/);
  const repeat = readRepeat(cell.slice(0, end));
  const rest = repeat ? cell.slice(end).replace(/\b(?:starting|from) /i, "") : cell;
  if (repeat && rest === "") return { repeat, date: null, time: null };
  const when = readDate(rest, context);
  return when && { repeat, ...when };
}
