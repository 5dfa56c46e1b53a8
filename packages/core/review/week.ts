import { minutesIn } from "../planner";
import type { Context, PlanBlock, Records, Task } from "../records";
import { addDays, dateAt, epochAt, toInstant, type Instant, type IsoDate } from "../time";

export interface ReviewDay {
  date: IsoDate;
  doneMin: number;
  /** What was done, missed or is still planned. Not now takes a block out of the day. */
  plannedMin: number;
}

export interface WeekReview {
  from: IsoDate;
  to: IsoDate;
  days: ReviewDay[];
  doneMin: number;
  plannedMin: number;
  doneMinBy: Record<Context, number>;
  tasksDone: number;
  /** A deadline is kept in the week its task was done, and missed in the week it passed. */
  deadlines: { kept: number; missed: Task[] };
}

export const WEEK_DAYS = 7;

/** Work that was ticked ahead of its block counts on the day of the tick. */
function countedOn({ doneAt, start, date }: PlanBlock, zone: string): IsoDate {
  return doneAt !== undefined && doneAt < start ? dateAt(Date.parse(doneAt), zone) : date;
}

function reviewHours(records: Records, from: IsoDate): Pick<WeekReview, "days" | "doneMinBy"> {
  const days = new Map<IsoDate, ReviewDay>();
  for (let index = 0; index < WEEK_DAYS; index++) {
    const date = addDays(from, index);
    days.set(date, { date, doneMin: 0, plannedMin: 0 });
  }
  const doneMinBy = { work: 0, private: 0 };
  const plannedPerTaskAndDay = new Map<string, number>();

  for (const block of [...records.planBlock.values(), ...records.plan.blocks]) {
    if (block.date < from || block.deleted || block.state === "released") continue;
    const day = days.get(countedOn(block, records.settings.timeZone));
    const task = day && records.task.get(block.taskId);
    if (!task || task.deleted) continue;

    const minutes = minutesIn([block]);
    if (block.state === "done") {
      day.doneMin += minutes;
      doneMinBy[task.context] += minutes;
    }
    // A task that was missed in the morning and planned again after lunch was planned once.
    const key = `${task.id} ${day.date}`;
    const before = plannedPerTaskAndDay.get(key) ?? 0;
    const after = Math.min(before + minutes, task.durationMin);
    plannedPerTaskAndDay.set(key, after);
    day.plannedMin = Math.max(day.plannedMin + after - before, day.doneMin);
  }
  return { days: [...days.values()], doneMinBy };
}

function reviewTasks(
  records: Records,
  inWeek: (instant: Instant) => boolean,
  now: Instant,
): Pick<WeekReview, "tasksDone" | "deadlines"> {
  let tasksDone = 0;
  const deadlines: WeekReview["deadlines"] = { kept: 0, missed: [] };
  for (const task of records.task.values()) {
    if (task.deleted || task.status === "archived") continue;
    const doneAt = task.status === "done" ? (task.completedAt ?? task.updatedAt) : null;
    const doneInWeek = doneAt !== null && inWeek(doneAt);
    if (doneInWeek) tasksDone += 1;
    if (task.deadline === null) continue;
    const late = (doneAt ?? now) > task.deadline;
    if (late && inWeek(task.deadline)) deadlines.missed.push(task);
    if (!late && doneInWeek) deadlines.kept += 1;
  }
  return { tasksDone, deadlines };
}

/** The seven days that end with `to`. */
export function reviewWeek(records: Records, to: IsoDate, now: number): WeekReview {
  const zone = records.settings.timeZone;
  const from = addDays(to, 1 - WEEK_DAYS);
  const start = toInstant(epochAt(from, "00:00", zone));
  const end = toInstant(epochAt(to, "24:00", zone));
  const hours = reviewHours(records, from);
  return {
    from,
    to,
    ...hours,
    doneMin: hours.days.reduce((sum, day) => sum + day.doneMin, 0),
    plannedMin: hours.days.reduce((sum, day) => sum + day.plannedMin, 0),
    ...reviewTasks(records, (instant) => instant >= start && instant < end, toInstant(now)),
  };
}
