import type { Span } from "../planner";
import { MINUTE_MS } from "../time";
import { dayAgenda, type BusyEntry, type DayAgenda, type PlanView } from "./day";
import { doneSince, type DoneEntry } from "./done";
import { plannedEntries, type BlockEntry } from "./entries";
import { clip, totalMin } from "./spans";

/** Free window time between two entries. */
export interface GapEntry {
  kind: "gap";
  key: string;
  minutes: number;
}

export type AgendaEntry = BlockEntry | BusyEntry | GapEntry;

export interface TodayAgenda {
  day: DayAgenda;
  /** Blocks that ended without a tick. */
  earlier: BlockEntry[];
  /** The running block, or the first one if it is about to start. */
  current: BlockEntry | null;
  /** The rest of the day. */
  next: AgendaEntry[];
  done: DoneEntry[];
  /** All of today's blocks that wait for a tick. */
  open: BlockEntry[];
  /** The first block of a later day, once today has none ahead. */
  comesNext: BlockEntry | null;
  /** Whether "Done for today" has work to move on, or has closed hours that could still be used. */
  work: "ahead" | "closed" | "none";
  /** Unscheduled tasks, apart from those that are not meant to start yet. */
  withoutRoom: number;
}

/** New blocks start on the next five-minute mark, and should not wait for it to become current. */
const ABOUT_TO_START_MS = 5 * MINUTE_MS;
const SHORTEST_GAP_MIN = 10;

function withGaps(
  entries: DayAgenda["entries"],
  free: readonly Span[],
  breakMin: number,
): AgendaEntry[] {
  return entries.flatMap((entry, index): AgendaEntry[] => {
    const minutes = totalMin(
      clip(free, { start: entries[index - 1]?.start ?? 0, end: entry.start }),
    );
    if (minutes < breakMin + SHORTEST_GAP_MIN) return [entry];
    return [{ kind: "gap", key: `before ${entry.key}`, minutes }, entry];
  });
}

function getWorkStatus(
  { records, now }: PlanView,
  day: DayAgenda,
  open: readonly BlockEntry[],
): TodayAgenda["work"] {
  const { workPausedUntil } = records.settings;
  const pause = { start: now, end: workPausedUntil === null ? now : Date.parse(workPausedUntil) };
  const workHours = day.hours.filter(({ context }) => context === "work");
  if (pause.end > now) return clip(workHours, pause).length > 0 ? "closed" : "none";
  return open.some(({ task, end }) => task.context === "work" && end > now) ? "ahead" : "none";
}

function countWithoutRoom({ records, outlook, now }: PlanView): number {
  return outlook.unscheduled.filter(({ taskId }) => {
    const notBefore = records.task.get(taskId)?.notBefore;
    return !notBefore || Date.parse(notBefore) <= now;
  }).length;
}

export function todayAgenda(view: PlanView): TodayAgenda {
  const { records, outlook, now } = view;
  const [today] = outlook.days;
  if (!today) throw new Error("An outlook begins with today");
  const day = dayAgenda(view, today);

  const open = day.entries.filter((entry) => entry.kind === "block");
  const first = open.find((entry) => entry.end > now);
  const current = first && first.start <= now + ABOUT_TO_START_MS ? first : null;
  const rest = day.entries.filter((entry) => entry.end > now && entry !== current);
  return {
    day,
    earlier: open.filter((entry) => entry.end <= now),
    current,
    next: withGaps(rest, day.free, records.settings.breakMin),
    done: doneSince(records, day.start),
    open,
    work: getWorkStatus(view, day, open),
    withoutRoom: countWithoutRoom(view),
    comesNext: first ? null : (plannedEntries(records).find((entry) => entry.end > now) ?? null),
  };
}
