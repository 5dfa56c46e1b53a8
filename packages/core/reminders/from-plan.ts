import { partLabel, plannedEntries, type PlanView } from "../agenda";
import { formatDuration, MINUTE_MS } from "../time";
import { MAX_PENDING_REMINDERS } from "./pending";
import type { MorningSummary, ReminderBlock } from "./reminder";
import { shownBlockOf } from "./shown-block";

/** Writes epoch milliseconds the way that the device's user reads them. */
export interface TimeFormat {
  time(at: number): string;
  timeRange(start: number, end: number): string;
}

/** The blocks that can have a pending reminder, after those whose reminder may be on show. */
export function reminderBlocks({ records, now }: PlanView, format: TimeFormat): ReminderBlock[] {
  const entries = plannedEntries(records);
  const remindedUntil = now + records.settings.reminderLeadMin * MINUTE_MS;
  const reminded = entries.filter(({ start }) => start <= remindedUntil).length;
  return entries.slice(0, reminded + MAX_PENDING_REMINDERS).map((entry) => {
    const times = format.timeRange(entry.start, entry.end);
    const details = entry.part ? `${times} · ${partLabel(entry.part)}` : times;
    return { ...shownBlockOf(entry), title: entry.task.title, details };
  });
}

/** One at the start of each day's first window. A day with nothing planned stays quiet. */
export function morningSummaries(
  { records, outlook }: PlanView,
  format: TimeFormat,
): MorningSummary[] {
  if (!records.settings.morningSummary) return [];
  return outlook.days.flatMap(({ date, hours: [firstWindow] }): MorningSummary[] => {
    const entries = plannedEntries(records).filter(({ block }) => block.date === date);
    const [first] = entries;
    if (!first || !firstWindow) return [];
    const tasks = new Set(entries.map(({ task }) => task.id)).size;
    const minutes = entries.reduce((sum, { start, end }) => sum + (end - start) / MINUTE_MS, 0);
    return [
      {
        date,
        at: firstWindow.start,
        title: `Today: ${tasks} ${tasks === 1 ? "task" : "tasks"}, ${formatDuration(minutes)}`,
        body: `First up at ${format.time(first.start)}: ${first.task.title}`,
      },
    ];
  });
}
