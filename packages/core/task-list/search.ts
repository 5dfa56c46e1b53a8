import type { Task } from "../records";

/** Upper case also turns "ß" into "SS". */
function fold(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toUpperCase();
}

const foldedTitles = new WeakMap<Task, string>();

function foldedTitle(task: Task): string {
  const folded = foldedTitles.get(task) ?? fold(task.title);
  foldedTitles.set(task, folded);
  return folded;
}

/** The entries whose title has every word of the query, whatever its case and accents. */
export function searchTasks<T extends { task: Task }>(
  entries: readonly T[],
  query: string,
): readonly T[] {
  const words = fold(query).match(/\S+/g);
  if (!words) return entries;
  return entries.filter(({ task }) => words.every((word) => foldedTitle(task).includes(word)));
}
