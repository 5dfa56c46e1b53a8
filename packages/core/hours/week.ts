import { live, type Context, type Records, type TimeWindow } from "../records";
import { minutesOf } from "../time";

export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export type Stretch = Pick<TimeWindow, "start" | "end">;
type Hours = Stretch & { context: Context };

/** The same hours on several days. */
export interface WindowGroup extends Hours {
  windows: TimeWindow[];
}

/** Stretches that only touch don't overlap. */
export function overlaps(one: Stretch, other: Stretch): boolean {
  return one.start < other.end && other.start < one.end;
}

/** What is left of `stretch`. It is the same object where `taken` misses it. */
export function without(stretch: Stretch, taken: Stretch): Stretch[] {
  if (!overlaps(stretch, taken)) return [stretch];
  return [
    { start: stretch.start, end: taken.start },
    { start: taken.end, end: stretch.end },
  ].filter(({ start, end }) => start < end);
}

export function haveSameHours(one: Hours, other: Hours): boolean {
  return one.start === other.start && one.end === other.end && one.context === other.context;
}

/** In the order of the week. */
export function weeklyWindows(records: Pick<Records, "timeWindow">): TimeWindow[] {
  return live(records.timeWindow).sort(
    (one, other) => one.weekday - other.weekday || minutesOf(one.start) - minutesOf(other.start),
  );
}

export function groupWindows(windows: readonly TimeWindow[]): WindowGroup[] {
  const groups: WindowGroup[] = [];
  for (const window of windows) {
    const { start, end, context } = window;
    const group = groups.find((candidate) => haveSameHours(candidate, window));
    if (group) group.windows.push(window);
    else groups.push({ start, end, context, windows: [window] });
  }
  return groups;
}

export function weeklyMinutes(windows: readonly TimeWindow[], context: Context): number {
  return windows
    .filter((window) => window.context === context)
    .reduce((sum, { start, end }) => sum + minutesOf(end) - minutesOf(start), 0);
}
