import type { Context, PlanBlock, Records, Task } from "../records";
import { repeatOf } from "../repeats";

export type TaskFilter = "all" | Context | "done" | "archived";

export interface TaskEntry {
  task: Task;
  /** The task's first planned block. */
  next: PlanBlock | null;
}

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

const statusCache = new WeakMap<Records["task"], Record<Task["status"], Task[]>>();

function tasksByStatus({ task: tasks }: Records): Record<Task["status"], Task[]> {
  let groups = statusCache.get(tasks);
  if (!groups) {
    groups = { open: [], done: [], archived: [] };
    for (const task of tasks.values()) {
      const isCovered = task.lapsed && task.status === "archived";
      if (!task.deleted && !isCovered) groups[task.status].push(task);
    }
    statusCache.set(tasks, groups);
  }
  return groups;
}

function inPlanOrder(records: Records, tasks: Task[]): TaskEntry[] {
  const waiting = new Map(tasks.map((task) => [task.id, task]));
  const planned: TaskEntry[] = [];
  for (const next of records.plan.blocks) {
    const task = waiting.get(next.taskId);
    if (task) planned.push({ task, next });
    waiting.delete(next.taskId);
  }
  const rest = [...waiting.values()].sort((a, b) => compareText(a.createdAt, b.createdAt));
  return [...planned, ...rest.map((task) => ({ task, next: null }))];
}

function latestFirst(tasks: Task[]): TaskEntry[] {
  const settledAt = ({ task }: TaskEntry): string => task.completedAt ?? task.updatedAt;
  const entries = tasks.map((task) => ({ task, next: null }));
  return entries.sort((a, b) => compareText(settledAt(b), settledAt(a)));
}

function buildList(records: Records, filter: TaskFilter): TaskEntry[] {
  const groups = tasksByStatus(records);
  const entries =
    filter === "done" || filter === "archived"
      ? latestFirst(groups[filter])
      : inPlanOrder(
          records,
          groups.open.filter((task) => filter === "all" || task.context === filter),
        );

  const shown = new Set<Task["seriesId"]>();
  return entries.filter(({ task }) => {
    if (!repeatOf(records, task)) return true;
    return !shown.has(task.seriesId) && shown.add(task.seriesId);
  });
}

const listCache = new WeakMap<Records, Partial<Record<TaskFilter, TaskEntry[]>>>();

/** Open tasks in the order of the plan, or settled ones latest first. A repeat appears once. */
export function listTasks(records: Records, filter: TaskFilter): readonly TaskEntry[] {
  const lists = listCache.get(records) ?? {};
  listCache.set(records, lists);
  return (lists[filter] ??= buildList(records, filter));
}

/** The tasks that still exist, of those with these ids. */
export function tasksAmong(records: Records, ids: readonly string[]): Task[] {
  return ids.flatMap((id) => records.task.get(id) ?? []).filter((task) => !task.deleted);
}

export function hasArchivedTasks(records: Records): boolean {
  return tasksByStatus(records).archived.length > 0;
}
