import {
  keyOf,
  lookUp,
  stampAfter,
  withChanges,
  type Change,
  type Edit,
  type EditContext,
  type Moment,
  type PlanBlock,
  type Records,
} from "../records";
import { dueInstances } from "../repeats";
import { arrange } from "./arrange";
import { availabilityOf } from "./availability";
import { planOf } from "./blocks";
import { derivedChanges, outlookOf } from "./findings";
import { progressByTask, type Progress } from "./history";
import type { Replanned } from "./outlook";
import { queueOf } from "./queue";
import { missedAmong, plannedBlocks } from "./rollover";
import { finished, intoHistory } from "./transitions";
import { Writes } from "./writes";

function stamped(records: Records, changes: readonly Change[], moment: Moment): Change[] {
  return changes.map((change) => {
    const updatedAt = stampAfter(lookUp(records, keyOf(change))?.record.updatedAt, moment);
    return { kind: change.kind, record: { ...change.record, updatedAt } } as Change;
  });
}

/** Finishes the tasks with nothing left to do, as when two devices each ticked one of two parts. */
function usedUp(records: Records, progress: ReadonlyMap<string, Progress>, now: number): Change[] {
  return [...progress].flatMap(([taskId, { doneMin }]) => {
    const task = records.task.get(taskId);
    return task && doneMin >= task.durationMin ? finished(task, now) : [];
  });
}

/** Rolls over and plans. The same records and the same moment always give the same result. */
export function replan(given: Records, moment: Moment): Replanned {
  const availability = availabilityOf(given, moment);
  const { today, lastDate } = availability.horizon;
  const writes = new Writes(given);

  let progress: Map<string, Progress>;
  let finishing: Change[];
  // Finishing an instance of a repeat may call for the next one.
  do {
    writes.derive(dueInstances(writes.records, moment, today.date, lastDate));
    progress = progressByTask(writes.records);
    finishing = usedUp(writes.records, progress, moment.now);
    writes.change(stamped(writes.records, finishing, moment));
  } while (finishing.length > 0);

  const queue = queueOf(writes.records, progress, moment.now);
  let planned: PlanBlock[];
  let missed: PlanBlock[];
  do {
    planned = plannedBlocks(writes.records);
    missed = missedAmong(planned, queue, availability);
    writes.change(stamped(writes.records, intoHistory(missed, { state: "missed" }), moment));
  } while (missed.length > 0);

  const layout = arrange(planned, queue, availability, given.settings.protectDeadlines);
  const plan = planOf(layout, writes.records, planned, moment);
  if (plan !== given.plan) writes.change([{ kind: "plan", record: plan }]);
  writes.derive({ derived: derivedChanges(writes.records, layout, queue), dropped: [] });

  const { records, changes, derived, dropped } = writes;
  return { records, changes, derived, dropped, outlook: outlookOf(layout, queue) };
}

/** The records with an edit stamped and put in, and not yet replanned. */
export function withEdit(records: Records, edit: Edit, context: EditContext): Records {
  return withChanges(records, stamped(records, edit(records, context), context));
}

/** What the plan would be after an edit. It throws what the edit throws. */
export function tryEdit(records: Records, edit: Edit, context: EditContext): Replanned {
  return replan(withEdit(records, edit, context), context);
}
