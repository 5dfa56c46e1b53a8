import { CONTEXTS, type Context } from "@hourfern/core/records";

export const CONTEXT_LABELS: Record<Context, string> = { work: "Work", private: "Private" };

export const CONTEXT_OPTIONS = CONTEXTS.map((value) => ({ value, label: CONTEXT_LABELS[value] }));

/** "1 task", "3 tasks". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "America/New_York" is "New York". */
export function zoneLabel(zone: string): string {
  return zone.slice(zone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
