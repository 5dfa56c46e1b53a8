import ICAL from "ical.js";

import { OWN_BLOCK_NOTE, OWN_UID_SUFFIX } from "../busy";
import type { PlanBlock, Records, Task } from "../records";
import { withPlannedInstances } from "../repeats";
import type { Instant } from "../time";

// ical.js leaves a continuation's leading space out of the 75 bytes that a line may have.
ICAL.foldLength = 74;

/** A property in jCal (RFC 7265): name, parameters, type and value. */
type Property = [string, object, string, string];

function text(name: string, value: string): Property {
  // ical.js escapes "\n" alone, and a bare "\r" would start a new line in some readers.
  return [name, {}, "text", value.replace(/\p{Cc}+/gu, " ")];
}

function time(name: string, instant: Instant): Property {
  return [name, {}, "date-time", `${instant.slice(0, 19)}Z`];
}

function eventOf(block: PlanBlock, task: Task, stamp: Instant): [string, Property[], []] {
  const properties = [
    text("uid", block.id + OWN_UID_SUFFIX),
    time("dtstamp", task.updatedAt > stamp ? task.updatedAt : stamp),
    time("dtstart", block.start),
    time("dtend", block.end),
    text("summary", task.title),
    text("description", OWN_BLOCK_NOTE),
    text("categories", task.context === "work" ? "Work" : "Private"),
    // The plan moves aside for meetings, so it should not keep anyone from booking one.
    text("transp", "TRANSPARENT"),
  ];
  return ["vevent", properties, []];
}

const HEADER: Property[] = [
  text("version", "2.0"),
  text("prodid", "-//Hourfern//Plan//EN"),
  text("calscale", "GREGORIAN"),
  ["x-wr-calname", {}, "unknown", "Hourfern"],
  ["refresh-interval", {}, "duration", "PT15M"],
  ["x-published-ttl", {}, "unknown", "PT15M"],
];

/** The planned blocks as an iCalendar file. It holds titles and times, and no notes. */
export function planToIcs(records: Records): string {
  const { plan, task } = withPlannedInstances(records);
  const events = plan.blocks.flatMap((block) => {
    const planned = task.get(block.taskId);
    const isOpen = planned?.status === "open" && !planned.deleted;
    return isOpen ? [eventOf(block, planned, plan.updatedAt)] : [];
  });
  return ICAL.stringify(["vcalendar", HEADER, events]);
}
