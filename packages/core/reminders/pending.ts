import { HOUR_MS } from "../time";
import type { Reminder } from "./reminder";

/** iOS drops whatever exceeds 64. */
export const MAX_PENDING_REMINDERS = 60;

/** How long Android may hold back an alarm that is not exact. */
const LONGEST_DELAY_MS = HOUR_MS;

/**
 * The reminders that should be pending. None is added in the past, but one that the system is late
 * in delivering keeps its place, or a replan in that time would silence it.
 */
export function soonestReminders(
  reminders: readonly Reminder[],
  now: number,
  pendingIds: ReadonlySet<string> = new Set(),
): Reminder[] {
  return reminders
    .filter(({ id, at }) => at > (pendingIds.has(id) ? now - LONGEST_DELAY_MS : now))
    .slice(0, MAX_PENDING_REMINDERS);
}
