import {
  keyOf,
  lookUp,
  stampAfter,
  withChanges,
  type Change,
  type Edit,
  type EditContext,
  type Moment,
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
  const { derived: instances, dropped } = dueInstances(given, moment, today.date, lastDate);

  let records = withChanges(given, instances, dropped);
  const changes: Change[] = [];
  const write = (written: readonly Change[]): void => {
    records = withChanges(records, written);
    changes.push(...written);
  };

  const progress = progressByTask(records);
  write(stamped(records, usedUp(records, progress, moment.now), moment));

  const queue = queueOf(records, progress, moment.now);
  let planned = plannedBlocks(records);
  // Work that comes back takes room, which may leave another deadline unable to wait.
  for (;;) {
    const missed = missedAmong(planned, queue, availability);
    if (missed.length === 0) break;
    write(stamped(records, intoHistory(missed, { state: "missed" }), moment));
    planned = plannedBlocks(records);
  }

  const layout = arrange(planned, queue, availability, records.settings.protectDeadlines);
  const plan = planOf(layout, records, planned, moment);
  if (plan !== records.plan) write([{ kind: "plan", record: plan }]);

  const findings = derivedChanges(records, layout, queue);
  return {
    records: withChanges(records, findings),
    changes,
    derived: [...instances, ...findings],
    dropped,
    outlook: outlookOf(layout, queue),
  };
}

/** The records with an edit stamped and put in, and not yet replanned. */
export function withEdit(records: Records, edit: Edit, context: EditContext): Records {
  return withChanges(records, stamped(records, edit(records, context), context));
}

/** What the plan would be after an edit. It throws what the edit throws. */
export function tryEdit(records: Records, edit: Edit, context: EditContext): Replanned {
  return replan(withEdit(records, edit, context), context);
}
