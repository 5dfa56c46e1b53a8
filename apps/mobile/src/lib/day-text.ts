import type { DayAgenda } from "@hourfern/core/agenda";
import { formatDuration } from "@hourfern/core/time";

export function dayOffName({ dayOff }: DayAgenda): string | null {
  if (!dayOff) return null;
  return dayOff.label || (dayOff.reason === "holiday" ? "Public holiday" : "Day off");
}

/** "7 h planned · 4 h free". */
export function loadText({ load: { plannedMin, freeMin } }: DayAgenda): string {
  const parts = [
    plannedMin > 0 && `${formatDuration(plannedMin)} planned`,
    freeMin > 0 && `${formatDuration(freeMin)} free`,
  ];
  return parts.filter(Boolean).join(" · ") || "No open hours";
}

export function dayOfMonth({ date }: DayAgenda): number {
  return Number(date.slice(8));
}
