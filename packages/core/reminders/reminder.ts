import { derivedId } from "../records";
import { formatDuration, MINUTE_MS, type IsoDate } from "../time";
import { shownBlockSchema, type ShownBlock } from "./shown-block";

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
   * "blockId_taskId_start_end_digest", or "date_digest" for a summary. The digest covers time and
   * words, so the system's list of pending ids alone tells which reminders are still right.
   */
  id: string;
}

const SEPARATOR = "_";

function reminderAbout(subject: (string | number)[], { at, title, body }: Message): Reminder {
  const digest = derivedId(JSON.stringify([at, title, body]));
  return { id: [...subject, digest].join(SEPARATOR), at, title, body };
}

/** The block's id or the summary's date. It stays the same when the words or the lead change. */
export function subjectOf(reminderId: string): string {
  return reminderId.slice(0, reminderId.indexOf(SEPARATOR));
}

/** Null for a morning summary. */
export function blockOf(reminderId: string): ShownBlock | null {
  const [blockId, taskId, start, end] = reminderId.split(SEPARATOR);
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
    ...summaries.map((summary) => reminderAbout([summary.date], summary)),
    ...blocks.map(({ blockId, taskId, start, end, title, details }) =>
      reminderAbout([blockId, taskId, start, end], {
        at: start - leadMin * MINUTE_MS,
        title,
        body: `${starts} · ${details}`,
      }),
    ),
  ].sort((a, b) => a.at - b.at);
}
