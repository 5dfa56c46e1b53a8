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
import { availabilityOf, type Availability } from "./availability";
import { planOf } from "./blocks";
import { derivedChanges, outlookOf } from "./findings";
import { progressByTask, type Progress } from "./history";
import type { Outlook, Replanned } from "./outlook";
import { queueOf } from "./queue";
import { missedAmong, rollOver } from "./rollover";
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

function settle(writes: Writes, availability: Availability, moment: Moment): Outlook {
  const { today, lastDate } = availability.horizon;
  writes.derive(dueInstances(writes.records, moment, today.date, lastDate));

  const progress = progressByTask(writes.records);
  const finishing = usedUp(writes.records, progress, moment.now);
  writes.change(stamped(writes.records, finishing, moment));
  // A finished instance of a repeat may call for the next one.
  if (finishing.length > 0) return settle(writes, availability, moment);

  const queue = queueOf(writes.records, progress, moment.now);
  const { planned, missed } = rollOver(writes.records, queue, availability);
  writes.change(stamped(writes.records, intoHistory(missed, { state: "missed" }), moment));

  const layout = arrange(planned, queue, availability, writes.records.settings.protectDeadlines);
  const plan = planOf(layout, writes.records, planned, moment);
  if (plan !== writes.records.plan) {
    writes.change([{ kind: "plan", record: plan }]);
    // Which blocks are missed and which instances lapse depends on the plan too.
    const isUnsettled =
      missedAmong(plan.blocks, queue, availability).length > 0 ||
      dueInstances(writes.records, moment, today.date, lastDate).derived.length > 0;
    if (isUnsettled) return settle(writes, availability, moment);
  }

  writes.derive({ derived: derivedChanges(writes.records, layout, queue), dropped: [] });
  return outlookOf(layout, queue);
}

/** Rolls over and plans. The same records and the same moment always give the same result. */
export function replan(given: Records, moment: Moment): Replanned {
  const writes = new Writes(given);
  const outlook = settle(writes, availabilityOf(given, moment), moment);
  const { records, changes, derived, dropped } = writes;
  return { records, changes, derived, dropped, outlook };
}

/** The records with an edit stamped and put in, and not yet replanned. */
export function withEdit(records: Records, edit: Edit, context: EditContext): Records {
  return withChanges(records, stamped(records, edit(records, context), context));
}

/** What the plan would be after an edit. It throws what the edit throws. */
export function tryEdit(records: Records, edit: Edit, context: EditContext): Replanned {
  return replan(withEdit(records, edit, context), context);
}
