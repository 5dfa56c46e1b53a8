import type { Records, Task } from "../records";
import { MINUTE_MS } from "../time";
import { compare } from "./compare";
import type { Progress } from "./history";
import { deadlineOf, scoreParts } from "./score";
import { roundUpToStep } from "./spans";
import { isOpen } from "./transitions";

/** An open task as the planner works with it. Times are in epoch milliseconds. */
export interface Job {
  task: Task;
  /** Its place in the queue. */
  rank: number;
  /** Its own score, or that of the highest task that waits for it. */
  score: number;
  deadline: number;
  /** A copy of `task.createdAt`, which saves the sort one indirection per comparison. */
  createdAt: Task["createdAt"];
  /** Its duration without the time already done. */
  workMs: number;
  /** No new block starts sooner: now, its earliest start or the end of a "Not now". */
  earliest: number;
  /** The open tasks that it waits for. They all come before it in the queue. */
  awaits: readonly Job[];
}

const NO_JOBS: readonly Job[] = [];

function createJob(task: Task, progress: Progress | undefined, now: number): Job {
  const deadline = deadlineOf(task);
  const notBefore = task.notBefore === null ? now : Date.parse(task.notBefore);
  return {
    task,
    rank: 0,
    score: scoreParts(task, now, deadline).total,
    deadline,
    createdAt: task.createdAt,
    workMs: (task.durationMin - (progress?.doneMin ?? 0)) * MINUTE_MS,
    earliest: roundUpToStep(Math.max(now, notBefore, progress?.pausedUntil ?? now)),
    awaits: NO_JOBS,
  };
}

function compareJobs(a: Job, b: Job): number {
  if (a.score !== b.score) return b.score - a.score;
  if (a.deadline !== b.deadline) return a.deadline < b.deadline ? -1 : 1;
  return compare(a.createdAt, b.createdAt) || compare(a.task.id, b.task.id);
}

/**
 * Moves the tasks that another waits for to just before it. The link that would close a cycle is
 * left out, so that every task is still planned.
 */
function withAwaitedFirst(ranked: readonly Job[]): Job[] {
  const byId = new Map(ranked.map((job) => [job.task.id, job]));
  const reached = new Set<Job>();
  const queued = new Set<Job>();
  for (const first of ranked) {
    // A path of its own, since a long chain would overflow the call stack.
    const path = reached.has(first) ? [] : [first];
    for (let job = path.pop(); job; job = path.pop()) {
      reached.add(job);
      const awaited = job.task.afterTaskIds.flatMap((id) => byId.get(id) ?? []);
      const [next] = awaited.filter((other) => !reached.has(other)).sort(compareJobs);
      if (next) {
        path.push(job, next);
      } else {
        job.awaits = awaited.filter((other) => queued.has(other));
        job.score = first.score;
        queued.add(job);
      }
    }
  }
  return [...queued];
}

/** The open tasks in the order in which they choose their time. */
export function queueOf(
  records: Records,
  progress: ReadonlyMap<string, Progress>,
  now: number,
): Job[] {
  // Scores are small whole numbers, so only the tasks that share one need to be compared.
  const byPoints: (Job[] | undefined)[] = [];
  let anyWaits = false;
  for (const task of records.task.values()) {
    if (!isOpen(task)) continue;
    const job = createJob(task, progress.get(task.id), now);
    (byPoints[job.score] ??= []).push(job);
    anyWaits ||= task.afterTaskIds.length > 0;
  }
  const jobs = NO_JOBS.concat(
    ...Array.from(byPoints, (tied) => tied?.sort(compareJobs) ?? []).reverse(),
  );
  const queue = anyWaits ? withAwaitedFirst(jobs) : jobs;
  queue.forEach((job, rank) => (job.rank = rank));
  return queue;
}

/** A task after all those that it waits for, directly or not. */
export function withAwaited(job: Job): Job[] {
  const chain = new Set([job]);
  for (const { awaits } of chain) for (const awaited of awaits) chain.add(awaited);
  return [...chain].sort((a, b) => a.rank - b.rank);
}
