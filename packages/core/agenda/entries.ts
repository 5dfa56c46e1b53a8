import { isOpen, minutesIn, spanOf, type Span } from "../planner";
import type { PlanBlock, Records, Task } from "../records";

/** A block's place among the blocks of a split task, counted from 1. */
export interface Part {
  number: number;
  of: number;
}

export interface BlockEntry extends Span {
  kind: "block";
  /** Unlike the block's id it survives a move, so a row can glide to its new place. */
  key: string;
  block: PlanBlock;
  task: Task;
  /** Null when the task is in one piece. */
  part: Part | null;
}

export function partLabel(part: Part): string {
  return `Part ${part.number} of ${part.of}`;
}

interface Tally {
  task: Task;
  done: number;
  planned: number;
  minutes: number;
}

function tallyBlocks(records: Records): Map<string, Tally> {
  const tallies = new Map<string, Tally>();
  for (const block of records.plan.blocks) {
    const task = records.task.get(block.taskId);
    if (!task || !isOpen(task)) continue;
    const tally = tallies.get(task.id) ?? { task, done: 0, planned: 0, minutes: 0 };
    tally.planned += 1;
    tally.minutes += minutesIn([block]);
    tallies.set(task.id, tally);
  }
  for (const block of records.planBlock.values()) {
    const tally = block.state === "done" && !block.deleted && tallies.get(block.taskId);
    if (!tally) continue;
    tally.done += 1;
    tally.minutes += minutesIn([block]);
  }
  return tallies;
}

function buildEntries(records: Records): BlockEntry[] {
  const tallies = tallyBlocks(records);
  const numbers = new Map<string, number>();
  return records.plan.blocks.flatMap((block): BlockEntry[] => {
    const tally = tallies.get(block.taskId);
    if (!tally) return [];
    const { task, done, planned, minutes } = tally;
    const number = (numbers.get(task.id) ?? done) + 1;
    numbers.set(task.id, number);
    // A rest that found no room is one more part to come.
    const of = done + planned + (minutes < task.durationMin ? 1 : 0);
    const part = of > 1 ? { number, of } : null;
    return [{ kind: "block", key: `${task.id}:${number}`, ...spanOf(block), block, task, part }];
  });
}

const entriesByRecords = new WeakMap<Records, readonly BlockEntry[]>();

/** Every planned block with its task, in time order. Worked out once for each `Records`. */
export function plannedEntries(records: Records): readonly BlockEntry[] {
  const entries = entriesByRecords.get(records) ?? buildEntries(records);
  entriesByRecords.set(records, entries);
  return entries;
}

/** The task's running block, or else its next one. */
export function nextEntryOf(records: Records, taskId: string, now: number): BlockEntry | undefined {
  return plannedEntries(records).find((entry) => entry.task.id === taskId && entry.end > now);
}
