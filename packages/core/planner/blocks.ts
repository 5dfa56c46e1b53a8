import {
  derivedId,
  stampAfter,
  type Moment,
  type Plan,
  type PlanBlock,
  type Records,
  type Task,
} from "../records";
import { dateAt, toInstant, type Instant, type IsoDate } from "../time";
import { compare } from "./compare";
import type { Layout } from "./layout";
import { byStart } from "./spans";

/**
 * A task's blocks are numbered, and a new one takes the first number that is not in use. Its time
 * plays no part, so two devices whose plans differ still tick the same block for the same part.
 */
export function nextBlockId(records: Records, taskId: string, taken?: ReadonlySet<string>): string {
  for (let number = 1; ; number++) {
    const id = derivedId(`${taskId} ${number}`);
    if (!taken?.has(id) && !records.planBlock.has(id)) return id;
  }
}

/** It gets its `planVersion` from the plan that it joins. */
export function plannedBlock(
  task: Task,
  fields: { id: string; date: IsoDate; start: Instant; end: Instant; updatedAt: Instant },
): PlanBlock {
  return {
    id: fields.id,
    userId: task.userId,
    updatedAt: fields.updatedAt,
    deleted: false,
    taskId: task.id,
    date: fields.date,
    start: fields.start,
    end: fields.end,
    state: "planned",
    planVersion: 0,
    taskContext: task.context,
    taskDurationMin: task.durationMin,
  };
}

/** The plan that replaces `plan`. Its version is the corrected time, and above the one it had. */
export function revisedPlan(plan: Plan, blocks: readonly PlanBlock[], moment: Moment): Plan {
  const planVersion = Math.max(Math.round(moment.now + moment.clockOffsetMs), plan.planVersion + 1);
  return {
    userId: plan.userId,
    updatedAt: stampAfter(plan.updatedAt, moment),
    planVersion,
    blocks: blocks
      .map((block) => ({ ...block, planVersion }))
      .sort((a, b) => compare(a.start, b.start)),
  };
}

/** Writes a layout down as the plan, which stays the same object if no block differs. */
export function planOf(
  layout: Layout,
  records: Records,
  planned: readonly PlanBlock[],
  moment: Moment,
): Plan {
  const { days } = layout.availability.horizon;
  const plannedAt = new Map(planned.map((block) => [block.start, block]));
  let last = { endMs: NaN, end: "" };
  const drafts = [...layout.slots].sort(byStart).map((slot) => {
    const { task } = slot.job;
    // Writing an instant is slow, and most blocks start where the last one ended.
    const start = slot.start === last.endMs ? last.end : toInstant(slot.start);
    last = { endMs: slot.end, end: toInstant(slot.end) };
    const day = days.find(({ start, end }) => start <= slot.start && slot.start < end);
    const date = day?.date ?? dateAt(slot.start, records.settings.timeZone);
    const there = slot.held ?? plannedAt.get(start);
    const former = there?.taskId === task.id && !records.planBlock.has(there.id) ? there : null;
    return { task, date, start, end: last.end, former, pinned: slot.held?.pinned };
  });

  const taken = new Set(drafts.flatMap(({ former }) => former?.id ?? []));
  const stamp = stampAfter(undefined, moment);
  let differs = drafts.length !== records.plan.blocks.length;
  const blocks: PlanBlock[] = [];
  for (const { task, date, start, end, former, pinned } of drafts) {
    const id = former?.id ?? nextBlockId(records, task.id, taken);
    const isSame = former?.end === end && former.date === date;
    const updatedAt = isSame ? former.updatedAt : stamp;
    const block = plannedBlock(task, { id, date, start, end, updatedAt });
    blocks.push(pinned ? { ...block, pinned } : block);
    taken.add(id);
    differs ||= !isSame;
  }
  return differs ? revisedPlan(records.plan, blocks, moment) : records.plan;
}
