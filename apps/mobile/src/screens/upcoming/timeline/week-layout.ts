import type { BlockEntry, BusyEntry, DayAgenda } from "@hourfern/core/agenda";
import type { Span } from "@hourfern/core/planner";
import type { Context } from "@hourfern/core/records";
import { DAY_MIN, minutesOf, wallTimeAt } from "@hourfern/core/time";

import { buildAxis, type Axis, type Stretch } from "./axis";

export interface Placed extends Stretch {
  entry: BlockEntry | BusyEntry;
  /** Entries that overlap stand side by side: this one in lane `lane` of `lanes`. */
  lane: number;
  lanes: number;
}

export interface DayColumn {
  day: DayAgenda;
  windows: (Stretch & { context: Context })[];
  placed: Placed[];
}

/** A block is a touch target, and an appointment needs one line of text. */
const MIN_HEIGHT = { block: 46, busy: 28 };

export function minuteOfDay(moment: number, day: Span, zone: string): number {
  if (moment <= day.start) return 0;
  return moment >= day.end ? DAY_MIN : minutesOf(wallTimeAt(moment, zone));
}

function inLanes(items: readonly (Stretch & Pick<Placed, "entry">)[]): Placed[] {
  const placed: Placed[] = [];
  let cluster: Placed[] = [];
  for (const item of [...items].sort((a, b) => a.from - b.from)) {
    const running = cluster.filter((other) => other.to > item.from);
    if (running.length === 0) cluster = [];
    let lane = 0;
    while (running.some((other) => other.lane === lane)) lane += 1;
    const next = { ...item, lane, lanes: Math.max(lane + 1, cluster[0]?.lanes ?? 1) };
    for (const other of cluster) other.lanes = next.lanes;
    cluster.push(next);
    placed.push(next);
  }
  return placed;
}

function layOutDay(day: DayAgenda, blocks: readonly BlockEntry[], zone: string): DayColumn {
  const stretchOf = ({ start, end }: Span): Stretch => {
    const from = minuteOfDay(start, day, zone);
    // When the clocks go back, a span can end at an earlier wall time than it began.
    return { from, to: Math.max(minuteOfDay(end, day, zone), from + 1) };
  };
  // A block that crosses midnight is drawn in both of its days.
  const entries = [
    ...day.entries.filter((entry) => entry.kind === "busy"),
    ...blocks.filter(({ start, end }) => start < day.end && end > day.start),
  ];
  return {
    day,
    windows: day.hours.map((span) => ({ ...stretchOf(span), context: span.context })),
    placed: inLanes(entries.map((entry) => ({ ...stretchOf(entry), entry }))),
  };
}

export function layOutWeek(
  days: readonly DayAgenda[],
  blocks: readonly BlockEntry[],
  zone: string,
  textScale: number,
): { columns: DayColumn[]; axis: Axis } {
  const columns = days.map((day) => layOutDay(day, blocks, zone));
  const placed = columns.flatMap((column) => column.placed);
  const timed = placed.filter(({ entry }) => entry.kind === "block" || !entry.allDay);
  const axis = buildAxis(
    [...columns.flatMap((column) => column.windows), ...timed],
    timed.map((item) => ({
      ...item,
      minHeight: MIN_HEIGHT[item.entry.kind] * Math.max(textScale, 1),
    })),
  );
  return { columns, axis };
}
