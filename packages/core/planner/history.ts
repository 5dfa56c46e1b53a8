import type { PlanBlock, Records } from "../records";
import { HOUR_MS, MINUTE_MS, toInstant, type IsoDate } from "../time";
import type { HorizonDay } from "./horizon";
import { spanOf, totalMs } from "./spans";
import { isOpen } from "./transitions";

const NOT_NOW_PAUSE_MS = HOUR_MS;

/** What an open task's done and released blocks mean for its planning. */
export interface Progress {
  doneMin: number;
  /** The end of the pause that "Not now" asked for. */
  pausedUntil: number;
}

export function minutesIn(blocks: readonly PlanBlock[]): number {
  return Math.round(totalMs(blocks.map(spanOf)) / MINUTE_MS);
}

export function doneBlocksOf(records: Records, taskId: string): PlanBlock[] {
  return [...records.planBlock.values()].filter(
    (block) => block.taskId === taskId && block.state === "done" && !block.deleted,
  );
}

export function progressByTask(records: Records): Map<string, Progress> {
  const byTask = new Map<string, Progress>();
  if (records.planBlock.size === 0) return byTask;
  const openIds = new Set<string>();
  for (const task of records.task.values()) if (isOpen(task)) openIds.add(task.id);

  for (const block of records.planBlock.values()) {
    if (block.deleted || !openIds.has(block.taskId)) continue;
    const progress = byTask.get(block.taskId) ?? { doneMin: 0, pausedUntil: 0 };
    byTask.set(block.taskId, progress);
    if (block.state === "done") progress.doneMin += minutesIn([block]);
    if (block.state === "released") {
      const from = Math.max(Date.parse(block.updatedAt), Date.parse(block.start));
      progress.pausedUntil = Math.max(progress.pausedUntil, from + NOT_NOW_PAUSE_MS);
    }
  }
  return byTask;
}

export function missedDatesByTask(records: Records): Map<string, IsoDate[]> {
  const byTask = new Map<string, IsoDate[]>();
  for (const block of records.planBlock.values()) {
    if (block.state !== "missed" || block.deleted) continue;
    const dates = byTask.get(block.taskId);
    if (!dates) byTask.set(block.taskId, [block.date]);
    else if (!dates.includes(block.date)) dates.push(block.date);
  }
  return byTask;
}

/** The day's done work. A block that was ticked off on an earlier day takes nothing from it. */
export function workDoneMs(records: Records, day: HorizonDay): number {
  const dayStart = toInstant(day.start);
  const done = [...records.planBlock.values()].filter(
    (block) =>
      block.date === day.date &&
      block.state === "done" &&
      !block.deleted &&
      (block.doneAt ?? block.end) >= dayStart &&
      records.task.get(block.taskId)?.context === "work",
  );
  return minutesIn(done) * MINUTE_MS;
}
