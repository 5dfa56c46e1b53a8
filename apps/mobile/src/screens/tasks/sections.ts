import type { TaskEntry } from "@hourfern/core/task-list";
import type { IsoDate } from "@hourfern/core/time";

export type ListItem = TaskEntry | { heading: string; count: number };

/** Puts headings between open tasks, which come in the order of the plan. */
export function withHeadings(entries: readonly TaskEntry[], today: IsoDate): ListItem[] {
  const sections = {
    Today: entries.filter(({ next }) => next && next.date <= today),
    Later: entries.filter(({ next }) => next && next.date > today),
    "Not planned yet": entries.filter(({ next }) => !next),
  };
  return Object.entries(sections).flatMap(([heading, members]) =>
    members.length === 0 ? [] : [{ heading, count: members.length }, ...members],
  );
}
