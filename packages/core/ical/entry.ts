import ICAL from "ical.js";

import { oneLine, shorten } from "../text";

/**
 * An event, a to-do or the calendar's own heading: its content lines by property name. A line is
 * parsed only when it is asked for, so a fault in one that we don't need does no harm.
 */
export type Entry = ReadonlyMap<string, readonly string[]>;

export interface Property {
  parameters: Partial<Record<string, string>>;
  value: string;
}

type JCalProperty = [name: string, parameters: Property["parameters"], type: string, ...unknown[]];

/** The text of a property, or "" where it is missing or can't be read. */
export function textOf(entry: Entry, name: string): string {
  const [line] = entry.get(name) ?? [];
  if (line === undefined) return "";
  try {
    const [, , , ...values] = ICAL.parse.property(line) as JCalProperty;
    return values.join(", ").trim();
  } catch {
    return "";
  }
}

/** A value from a fixed list, such as a status, which may come in any letter case. */
export function keywordOf(entry: Entry, name: string): string {
  return textOf(entry, name).toUpperCase();
}

/** Names an entry in a message. */
export function quotedTitle(entry: Entry): string {
  return `“${shorten(oneLine(textOf(entry, "SUMMARY")), 60) || "Untitled"}”`;
}

/** Without value types, ical.js hands values over as written, whatever VALUE claims they are. */
const UNTYPED = { ...ICAL.design.icalendar, value: {}, property: {} };

/** Exchange can close a zone name's quotes after the time: `TZID="Zone:20270111T090000"`. */
const LATE_QUOTE = /^([^"]*"[^"]*)(:\d{8}[\dTZ,]*)"$/;

/** Every line of a property that holds times or a rule. It throws if one can't be read. */
export function propertiesOf(entry: Entry, name: string): Property[] {
  return (entry.get(name) ?? []).flatMap((line) => {
    const repaired = line.replace(LATE_QUOTE, '$1"$2');
    const [, parameters, , written] = ICAL.parse.property(repaired, UNTYPED) as JCalProperty;
    const value = String(written).trim().toUpperCase();
    return value === "" ? [] : { parameters, value };
  });
}
