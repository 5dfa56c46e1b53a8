import { InputError } from "../records";
import type { Steps } from "../steps";
import type { Entry } from "./entry";

export interface IcalFile {
  heading: Entry;
  events: Entry[];
  todos: Entry[];
  /** The lines of each VTIMEZONE. */
  zones: string[][];
}

const CALENDAR_START = /^\uFEFF?[ \t]*BEGIN:VCALENDAR/im;

export function isIcal(text: string): boolean {
  return CALENDAR_START.test(text.slice(0, 1000));
}

/** Each content line unfolded, with the share of the text that has been read. */
function* contentLines(text: string): Generator<[line: string, share: number]> {
  const lineEnd = /(?:\r{0,2}\n|\r(?![\r\n]))(?![ \t])|$/g;
  for (let start = 0; start < text.length; start = lineEnd.lastIndex) {
    const end = lineEnd.exec(text)?.index;
    yield [
      text
        .slice(start, end)
        .replace(/[\r\n]+[ \t]?/g, "")
        .trim(),
      start / text.length,
    ];
  }
}

const LINES_PER_STEP = 200;

/**
 * Cuts a file into its entries. ical.js would do that in one long go, and would refuse the whole
 * file over one line. Alarms are left out, so their UID and DESCRIPTION confuse nothing.
 */
export function* scanIcal(text: string): Steps<IcalFile> {
  const heading = new Map<string, string[]>();
  const file: IcalFile = { heading, events: [], todos: [], zones: [] };
  const open: { kind: string; lines: Map<string, string[]> }[] = [];
  let linesRead = 0;
  for (const [line, share] of contentLines(text)) {
    if (++linesRead % LINES_PER_STEP === 0) yield share;
    const name = line.slice(0, Math.max(0, line.search(/[;:]/))).toUpperCase();
    if (name === "BEGIN") {
      const kind = line.slice("BEGIN:".length).toUpperCase();
      const lines = kind === "VCALENDAR" ? heading : new Map<string, string[]>();
      open.push({ kind, lines });
      if (kind === "VEVENT") file.events.push(lines);
      if (kind === "VTODO") file.todos.push(lines);
      if (kind === "VTIMEZONE") file.zones.push([]);
    }
    const current = open.at(-1);
    if (name === "" || !current) continue;
    if (open[1]?.kind === "VTIMEZONE") file.zones.at(-1)?.push(line);
    if (name === "END") {
      if (line.toUpperCase() !== `END:${current.kind}`) break;
      open.pop();
    } else if (current.lines.has(name)) current.lines.get(name)?.push(line);
    else current.lines.set(name, [line]);
  }
  const unended = open.at(-1)?.kind;
  if (unended !== undefined) {
    throw new InputError(
      `The file is cut off or damaged: END:${unended.slice(0, 20)} is missing. Export it again.`,
    );
  }
  return file;
}
