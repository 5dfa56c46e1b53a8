import { InputError, type Records, type Task } from "../records";

/** The tasks through which `task` would come to wait for itself, if it waited for `awaitedIds`. */
function cycleThrough(records: Records, task: Task, awaitedIds: readonly string[]): Task[] | null {
  // A map's loop also visits what is added on the way, which makes this a breadth-first search.
  const paths = new Map<string, Task[]>(awaitedIds.map((id) => [id, []]));
  for (const [id, path] of paths) {
    if (id === task.id) return path;
    const awaited = records.task.get(id);
    if (!awaited || awaited.deleted) continue;
    for (const next of awaited.afterTaskIds) {
      if (!paths.has(next)) paths.set(next, [...path, awaited]);
    }
  }
  return null;
}

/** Checks only the links that `task` adds, so that one in a synced cycle can still be edited. */
export function refuseCycle(records: Records, task: Task): void {
  const known = records.task.get(task.id)?.afterTaskIds ?? [];
  const added = task.afterTaskIds.filter((id) => !known.includes(id));
  const cycle = cycleThrough(records, task, added);
  if (!cycle) return;
  const chain = [...cycle, task].map(({ title }) => `“${title}”`).join(", which waits for ");
  const awaited = cycle.length === 0 ? "itself" : chain;
  throw new InputError(`“${task.title}” can’t wait for ${awaited}`, "afterTaskIds");
}
