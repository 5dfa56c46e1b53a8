import type { Task } from "../records";
import { foldText } from "../search";

const foldedTitles = new WeakMap<Task, string>();

function foldedTitle(task: Task): string {
  const folded = foldedTitles.get(task) ?? foldText(task.title);
  foldedTitles.set(task, folded);
  return folded;
}

/** The entries whose title has every word of the query, whatever its case and accents. */
export function searchTasks<T extends { task: Task }>(
  entries: readonly T[],
  query: string,
): readonly T[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) return entries;
  return entries.filter(({ task }) => words.every((word) => foldedTitle(task).includes(word)));
}
