import type { CaptureContext } from "../../capture";
import { dateOf, parseTime } from "../../ical";
import { repeatRuleSchema, type RepeatRule } from "../../records";
import { dateAt, type IsoDate } from "../../time";
import type { SourceFields } from "../task-file";

const UNITS: Partial<Record<string, RepeatRule["unit"]>> = {
  DAILY: "day",
  WEEKLY: "week",
  MONTHLY: "month",
  YEARLY: "year",
};
const WEEKDAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"];

function lastDate(until: string, zone: string): IsoDate {
  const time = parseTime(until);
  return time.zone ? dateAt(time.wall, zone) : dateOf(time);
}

/** The RRULE of a task with these dates as one of our rules. Null if none means the same. */
export function readRrule(
  text: string,
  dates: SourceFields,
  { now, zone }: CaptureContext,
): RepeatRule | null {
  const anchor = dates.deadline ?? dates.notBefore;
  const first = dateAt(anchor ? Date.parse(anchor) : now, zone);
  const pairs = [...text.toUpperCase().matchAll(/\b([A-Z]+)=([^;\s]+)/g)];
  const parts = new Map(pairs.map(([, part = "", value = ""]) => [part, value]));
  const interval = Number(parts.get("INTERVAL") ?? 1);
  const weekdays = parts
    .get("BYDAY")
    ?.split(",")
    .map((day) => WEEKDAYS.indexOf(day) + 1);
  let unit = UNITS[parts.get("FREQ") ?? ""];
  if (weekdays && unit === "day" && interval === 1) unit = "week";

  const fits = ([part, value]: [string, string]): boolean => {
    if (part === "BYDAY") return unit === "week";
    if (part === "BYMONTH") return unit === "year" && Number(value) === Number(first.slice(5, 7));
    if (part !== "BYMONTHDAY") return !part.startsWith("BY");
    // A rule for the 31st falls on a short month's last day, so it serves for "the last day" too.
    const day = value === "-1" ? 31 : Number(value);
    return (unit === "month" || unit === "year") && day === Number(first.slice(8));
  };
  if (![...parts].every(fits)) return null;

  const [until, count] = [parts.get("UNTIL"), parts.get("COUNT")];
  try {
    return repeatRuleSchema.parse({
      unit,
      interval,
      weekdays,
      until: until && lastDate(until, zone),
      count: count && Number(count),
    });
  } catch {
    return null;
  }
}
