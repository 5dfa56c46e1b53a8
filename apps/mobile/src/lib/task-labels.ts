import { PRIORITIES, type Priority, type Task } from "@hourfern/core/records";
import {
  DATE_ONLY_DEADLINE,
  dateAt,
  wallTimeAt,
  type Instant,
  type WallTime,
} from "@hourfern/core/time";

import type { Format } from "./format";

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: "Low",
  medium: "Medium",
  high: "High",
};

export const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}));
export const IMPORTANCE_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

export function statusLabel({ status, lapsed, seriesId }: Task): string {
  if (status !== "archived") return status === "open" ? "Open" : "Done";
  if (lapsed) return "Missed";
  return seriesId === null ? "Archived" : "Skipped";
}

/** The time that a date given alone stands for. */
export const DATE_ONLY_TIMES: Record<"deadline" | "notBefore", WallTime> = {
  deadline: DATE_ONLY_DEADLINE,
  notBefore: "00:00",
};
export type DatedField = keyof typeof DATE_ONLY_TIMES;

/** "Fri 15 Jan, 17:00", or only the day where no time was given. */
export function datedLabel(
  field: DatedField,
  when: Instant,
  format: Format,
  casing?: { inSentence: boolean },
): string {
  const epoch = Date.parse(when);
  return wallTimeAt(epoch, format.zone) === DATE_ONLY_TIMES[field]
    ? format.day(dateAt(epoch, format.zone), casing)
    : format.dayTime(epoch, casing);
}
