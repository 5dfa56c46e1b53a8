import { arrange, plannedBlocks, replan, tryEdit, type Replanned } from "../planner";
import type { EditContext, Moment, Records } from "../records";
import { canStartNow } from "../tasks";
import { CANDIDATES, CANDIDATES_WHEN_OVERDUE, type Remedy } from "./candidates";
import { jobIn } from "./decided";
import { recordsInPlay } from "./in-play";

const MAX_REMEDIES = 3;

function isInTrouble({ records, outlook }: Replanned, taskId: string): boolean {
  const isUnscheduled = outlook.unscheduled.some((entry) => entry.taskId === taskId);
  return isUnscheduled || records.task.get(taskId)?.atRisk === true;
}

/**
 * For a task that is at risk or unscheduled: the changes after which a trial replan has all of it
 * planned in time, the mildest first.
 */
export function remediesFor(
  given: Records,
  taskId: string,
  context: EditContext,
  limit = MAX_REMEDIES,
): Remedy[] {
  const current = replan(recordsInPlay(given, context.now), context);
  const { records, outlook } = current;
  const job = jobIn(outlook, taskId);
  if (!job || !isInTrouble(current, taskId)) return [];

  const canStart = canStartNow(job.task, outlook, context.now);
  const trouble = { job, layout: outlook.decision.layout, settings: records.settings, canStart };
  const works = ({ edit }: Remedy): boolean =>
    !isInTrouble(tryEdit(records, edit, context), taskId);
  const remedies: Remedy[] = [];
  for (const variantsOf of job.deadline < context.now ? CANDIDATES_WHEN_OVERDUE : CANDIDATES) {
    const remedy = variantsOf(trouble).find(works);
    if (remedy) remedies.push(remedy);
    if (remedies.length === limit) break;
  }
  return remedies;
}

export function firstRemedy(records: Records, taskId: string, context: EditContext): Remedy | null {
  return remediesFor(records, taskId, context, 1)[0] ?? null;
}

/** How many more deadlines would be met with "Protect deadlines" switched on. */
export function savableDeadlines(given: Records, moment: Moment): number {
  if (given.settings.protectDeadlines) return 0;
  const { records, outlook } = replan(recordsInPlay(given, moment.now), moment);
  const { queue, layout } = outlook.decision;
  const guarded = arrange(plannedBlocks(records), queue, layout.availability, true);
  return queue.filter((job) => layout.isAtRisk(job) && !guarded.isAtRisk(job)).length;
}
