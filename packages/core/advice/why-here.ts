import {
  leastRoomMs,
  Room,
  roundUpToStep,
  scoreParts,
  type Availability,
  type Job,
  type Layout,
  type Outlook,
  type Slot,
} from "../planner";
import { formatDuration, MINUTE_MS } from "../time";
import { jobIn, quoted } from "./decided";
import { whyUnscheduled } from "./why-unscheduled";

function outsideHours({ job, start }: Slot, { now, horizon, hours }: Availability): string {
  const { context, splittable } = job.task;
  if (hours[context].some(({ end }) => end > roundUpToStep(now) && end <= start)) {
    const needed = formatDuration(leastRoomMs(job.workMs, splittable) / MINUTE_MS);
    return `It needs ${needed} in one piece, and no earlier ${context} window has that much.`;
  }
  const isDayOff = horizon.days.some((day) => day.dayOff && day.start < start);
  return context === "work" && isDayOff
    ? "It starts with your first work hours after your time off."
    : `It starts as soon as your ${context} hours begin.`;
}

function notYetAllowed({ task, earliest }: Job): string {
  if (task.notBefore === null || roundUpToStep(Date.parse(task.notBefore)) < earliest) {
    return "You chose “Not now”, so it waits for at least an hour.";
  }
  return task.seriesId === null
    ? "This is the first free time from its earliest start."
    : "It repeats, and this is the first free time from its own date.";
}

function behind(other: Slot, job: Job, now: number): string {
  const name = quoted(other.job.task);
  if (other.held) {
    return other.start <= now
      ? `First in line after ${name}, which you are doing now.`
      : `It follows ${name}, which is about to start and stays in place.`;
  }
  if (other.job.rank > job.rank) return `${name} goes first, so that a deadline is met.`;
  const theirs = scoreParts(other.job.task, now).total;
  const ours = scoreParts(job.task, now).total;
  if (theirs > ours) return `${name} goes first, with a score of ${theirs} against ${ours}.`;
  if (other.job.score > theirs) return `${name} goes first, as a higher-scored task waits for it.`;
  return other.job.deadline < job.deadline
    ? `${name} has the same score and is due sooner.`
    : `${name} has the same score and was in line first.`;
}

/**
 * Repeats the planner's search for this slot, adding one limit at a time. The limit that first
 * pushes the search to the slot's start is the reason.
 */
function reasonFor(slot: Slot, layout: Layout): string {
  const { availability } = layout;
  const { now, horizon, hours, unbooked, open, breakMs, workAllowanceMs } = availability;
  const { job } = slot;
  const { context, splittable } = job.task;
  const earliest = (from: number, limits: Partial<Availability>, taken: Slot[] = []): number => {
    const room = new Room({ horizon, open, breakMs: 0, workAllowanceMs: null, ...limits });
    for (const other of taken) room.take(other.job.task.context, other);
    return room.find(context, from, job.workMs, splittable)?.start ?? Infinity;
  };
  const explains = (...search: Parameters<typeof earliest>): boolean =>
    earliest(...search) >= slot.start;

  if (slot.held?.pinned) return "You chose this time yourself.";
  if (slot.end <= now) return "It was planned for earlier today, and waits to be ticked off.";
  if (slot.start <= roundUpToStep(now)) return "It is first in line, with nothing in its way.";
  if (explains(roundUpToStep(now), { open: hours })) return outsideHours(slot, availability);
  if (explains(job.earliest, { open: hours })) return notYetAllowed(job);

  const ready = layout.readyAt(job);
  const awaited = job.awaits.find((other) => layout.finishOf(other) === ready);
  if (awaited && explains(ready, { open: hours })) return `It waits for ${quoted(awaited.task)}.`;
  if (explains(ready, { open: unbooked })) {
    const wanted = earliest(ready, { open: hours });
    const busy = availability.busy.findLast(
      ({ start, end }) => end > wanted && start < Math.min(slot.start, wanted + job.workMs),
    );
    if (!busy) return "The margin around an appointment leaves no room for it sooner.";
    return `${busy.title ? quoted(busy) : "An event"} in your calendar leaves no room for it sooner.`;
  }
  if (explains(ready, {})) return "You are done with work for today.";

  const taken = layout.slots.slice(0, layout.slots.indexOf(slot)).filter((s) => s.job !== job);
  const [previous] = taken
    .filter((other) => other.job.task.context === context)
    .filter((other) => other.end > ready && other.start < slot.start)
    .sort((a, b) => b.start - a.start);
  if (explains(ready, { breakMs }, taken)) {
    return previous ? behind(previous, job, now) : "Your break between blocks comes first.";
  }
  if (explains(ready, { breakMs, workAllowanceMs }, taken)) {
    return "Any sooner, it would go over your daily limit of work.";
  }
  return "It is about to start, so it stays where it was planned.";
}

/** One sentence on what kept an open task from starting sooner. */
export function whyHere(outlook: Outlook, taskId: string): string | null {
  const { layout } = outlook.decision;
  const job = jobIn(outlook, taskId);
  const slots = layout.slots.filter((slot) => slot.job === job).sort((a, b) => a.start - b.start);
  const [first] = slots;
  return first ? reasonFor(first, layout) : whyUnscheduled(outlook, taskId);
}
