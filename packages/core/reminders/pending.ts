import { HOUR_MS } from "../time";
import { subjectOf, type Reminder } from "./reminder";

/** iOS drops whatever exceeds 64. */
export const MAX_PENDING_REMINDERS = 60;

/** How long Android may hold back an alarm that is not exact. */
const LONGEST_DELAY_MS = HOUR_MS;

/** The ids of the reminders that the system has. */
export interface HeldReminders {
  pending: readonly string[];
  onShow: readonly string[];
}

interface Reconciled {
  /** What should be pending, soonest first. */
  wanted: Reminder[];
  toCancel: string[];
  /** On show for a block that has been finished, missed or moved. */
  toDismiss: string[];
}

/** Compares a plan's reminders, soonest first, with what the system holds. */
export function reconcile(
  reminders: readonly Reminder[],
  now: number,
  { pending, onShow }: HeldReminders = { pending: [], onShow: [] },
): Reconciled {
  const announced = new Set(onShow.map(subjectOf));
  // One that the system is late in delivering stays, or a replan in that time would silence it.
  const isAhead = ({ id, at }: Reminder): boolean =>
    at > (pending.includes(id) ? now - LONGEST_DELAY_MS : now);
  const wanted = reminders
    .filter((reminder) => isAhead(reminder) && !announced.has(subjectOf(reminder.id)))
    .slice(0, MAX_PENDING_REMINDERS);

  const wantedIds = new Set(wanted.map(({ id }) => id));
  const subjects = new Set(reminders.map(({ id }) => subjectOf(id)));
  return {
    wanted,
    toCancel: pending.filter((id) => !wantedIds.has(id)),
    toDismiss: onShow.filter((id) => !subjects.has(subjectOf(id))),
  };
}
