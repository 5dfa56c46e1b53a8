import {
  appointmentDraftSchema,
  deletion,
  live,
  parseInput,
  UNSTAMPED,
  type Appointment,
  type AppointmentDraft,
  type Edit,
  type Records,
} from "../records";
import { occurrenceDates } from "../repeats";
import {
  addDays,
  dateAt,
  DAY_MIN,
  daysBetween,
  HOUR_MS,
  minutesOf,
  toWallTime,
  wallTimeAt,
  type IsoDate,
  type WallTime,
} from "../time";

/** Adds an appointment, or changes the one with `id`. */
export function saveAppointment(draft: AppointmentDraft, id?: string): Edit {
  return (records, { newId }) => {
    const fields = parseInput(appointmentDraftSchema, draft);
    const earlier = id === undefined ? undefined : records.appointment.get(id);
    const timeZone = earlier?.timeZone ?? records.settings.timeZone;
    // If another device deleted it meanwhile, what was typed here is kept under a new id.
    const base =
      earlier?.deleted === false
        ? earlier
        : { ...UNSTAMPED, id: newId(), deleted: false, timeZone };
    return [{ kind: "appointment", record: { ...base, ...fields } }];
  };
}

export function deleteAppointment(id: string): Edit {
  return (records) => {
    const appointment = records.appointment.get(id);
    return appointment ? [deletion("appointment", appointment)] : [];
  };
}

export interface DatedAppointment {
  appointment: Appointment;
  /** Its next date, or its first if it is over. */
  date: IsoDate;
}

/** The appointments to come, soonest first, and those that are over, latest first. */
export function appointmentsByDate(
  appointments: Records["appointment"],
  today: IsoDate,
): Record<"coming" | "past", DatedAppointment[]> {
  const dated = live(appointments)
    .map((appointment) => {
      const { repeat, date } = appointment;
      const lastToTry = addDays(today, 366 * (repeat?.interval ?? 0));
      const [next = date] = repeat ? occurrenceDates(repeat, date, today, lastToTry) : [];
      return { appointment, date: next };
    })
    .sort(
      (a, b) =>
        daysBetween(b.date, a.date) ||
        minutesOf(a.appointment.start) - minutesOf(b.appointment.start),
    );
  return {
    coming: dated.filter(({ date }) => date >= today),
    past: dated.filter(({ date }) => date < today).reverse(),
  };
}

/** An hour from the next full hour, as a new appointment starts out. */
export function blankAppointment(now: number, zone: string): AppointmentDraft {
  const start = `${wallTimeAt(now + HOUR_MS, zone).slice(0, 2)}:00`;
  const end = toWallTime(minutesOf(start) + 60);
  return { title: "", date: dateAt(now + HOUR_MS, zone), start, end, repeat: null };
}

/** The end that keeps an appointment's length when its start moves. */
export function endAfterMove(
  { start, end }: Pick<Appointment, "start" | "end">,
  moved: WallTime,
): WallTime {
  const length = minutesOf(end) - minutesOf(start);
  return length > 0 ? toWallTime(Math.min(minutesOf(moved) + length, DAY_MIN)) : end;
}
