import { plannedEntries, type BlockEntry, type PlanView } from "../agenda";
import type { HorizonDay } from "../planner";
import { shownBlockOf, type TimeFormat } from "../reminders";
import type { WidgetEntry, WidgetSnapshot } from "./snapshot";

/** Three are drawn. The rest move up after ticks on the iOS widget, where the app doesn't run. */
const QUEUE_LENGTH = 8;

type Stage = Omit<WidgetEntry, "queue"> & { queue: BlockEntry[] };

function firstOfEachTask(entries: readonly BlockEntry[]): BlockEntry[] {
  const firsts = new Map<string, BlockEntry>();
  for (const entry of entries) if (!firsts.has(entry.task.id)) firsts.set(entry.task.id, entry);
  return [...firsts.values()];
}

/** A day's widget changes at midnight and whenever a block ends. */
function stagesOf(day: HorizonDay, planned: readonly BlockEntry[]): Stage[] {
  const entries = planned.filter(({ start, end }) => start < day.end && end > day.start);
  const ends = entries.map(({ end }) => end).filter((end) => end < day.end);
  return [day.start, ...ends].map((from) => {
    // A block that began yesterday is missed as soon as it ends.
    const open = entries.filter(({ start, end }) => start >= day.start || end > from);
    const ahead = open.filter(({ end }) => end > from);
    const fromEarlier = ahead.length === 0 && open.length > 0;
    const queue = firstOfEachTask(fromEarlier ? open : ahead).slice(0, QUEUE_LENGTH);
    return { from, queue, left: firstOfEachTask(open).length, fromEarlier };
  });
}

/** All that the widgets show until the horizon ends, so they stay right while the app is closed. */
export function widgetSnapshot(
  { records, outlook }: Pick<PlanView, "records" | "outlook">,
  format: TimeFormat,
): WidgetSnapshot {
  const stages = outlook.days.flatMap((day) => stagesOf(day, plannedEntries(records)));
  const lastDay = outlook.days.at(-1);
  if (lastDay) stages.push({ from: lastDay.end, queue: [], left: 0, fromEarlier: false });

  const positions = new Map<BlockEntry, number>();
  const positionOf = (entry: BlockEntry): number => {
    const position = positions.get(entry) ?? positions.size;
    positions.set(entry, position);
    return position;
  };
  const entries = stages.map((stage) => ({ ...stage, queue: stage.queue.map(positionOf) }));
  const tasks = [...positions.keys()].map((entry) => ({
    block: shownBlockOf(entry),
    title: entry.task.title,
    context: entry.task.context,
    time: format.time(entry.start),
    timeRange: format.timeRange(entry.start, entry.end),
  }));
  return { tasks, entries };
}
