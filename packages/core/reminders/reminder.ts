import { derivedId } from "../records";
import { formatDuration, MINUTE_MS, type IsoDate } from "../time";
import { shownBlockSchema, type ShownBlock } from "./shown-block-schema";

/** A planned block with the words that its reminder needs. */
export interface ReminderBlock extends ShownBlock {
  title: string;
  /** Such as "13:00–16:00 · Part 1 of 2". */
  details: string;
}

interface Message {
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

export interface MorningSummary extends Message {
  date: IsoDate;
}

export interface Reminder extends Message {
  /**
   * "blockId_taskId_start.end.digest", or "date.digest" for a summary. The digest covers time and
   * words, so the system's list of pending ids alone tells which reminders are still right.
   */
  id: string;
}

function reminderOf(idStart: string, { at, title, body }: Message): Reminder {
  return { id: `${idStart}.${derivedId(JSON.stringify([at, title, body]))}`, at, title, body };
}

/** What a reminder announces: a block's start, or a day. New words or another lead keep it. */
export function subjectOf(reminderId: string): string {
  return reminderId.slice(0, reminderId.indexOf("."));
}

/** Null for a morning summary. */
export function blockOf(reminderId: string): ShownBlock | null {
  const [blockId, taskId, start, end] = reminderId.split(/[_.]/);
  const fields = { blockId, taskId, start: Number(start), end: Number(end) };
  return shownBlockSchema.safeParse(fields).data ?? null;
}

/** One reminder for each block and each summary, soonest first. */
export function remindersFor(
  blocks: readonly ReminderBlock[],
  leadMin: number,
  summaries: readonly MorningSummary[] = [],
): Reminder[] {
  const starts = leadMin === 0 ? "Starts now" : `Starts in ${formatDuration(leadMin)}`;
  return [
    ...summaries.map((summary) => reminderOf(summary.date, summary)),
    ...blocks.map(({ blockId, taskId, start, end, title, details }) =>
      reminderOf(`${blockId}_${taskId}_${start}.${end}`, {
        at: start - leadMin * MINUTE_MS,
        title,
        body: `${starts} · ${details}`,
      }),
    ),
  ].sort((a, b) => a.at - b.at);
}
