import { riskOf, whyHere } from "@hourfern/core/advice";
import {
  doneBlocksOf,
  isOpen,
  minutesIn,
  overlaps,
  padded,
  replan,
  spanOf,
  type Replanned,
} from "@hourfern/core/planner";
import { live, type Moment, type PlanBlock, type Records, type Task } from "@hourfern/core/records";
import { dateAt, MINUTE_MS, toInstant } from "@hourfern/core/time";

import { CELL_MS, cellsOf } from "./reference";
import { getLastDateWithHours } from "../support/planning";

/** A replan, with the records and the moment that it was given. */
export interface Outcome extends Replanned {
  given: Records;
  moment: Moment;
  step: string;
}

const openTasks = ({ records }: Outcome): Task[] => live(records.task).filter(isOpen);
const blocksOf = ({ records }: Outcome, id: string): PlanBlock[] =>
  records.plan.blocks.filter(({ taskId }) => taskId === id);
const listedMin = ({ outlook }: Outcome, id: string): number =>
  outlook.unscheduled.find(({ taskId }) => taskId === id)?.minutes ?? 0;
const isIn = ({ plan }: Records, block: PlanBlock): boolean =>
  plan.blocks.some(({ taskId, start }) => taskId === block.taskId && start === block.start);
const isInHoldPeriod = ({ start }: PlanBlock, { now }: Moment): boolean =>
  Date.parse(start) <= now + 30 * MINUTE_MS;
const newBlocks = ({ given, records }: Outcome): PlanBlock[] =>
  records.plan.blocks.filter((block) => !isIn(given, block));

/** Each rule gives whatever breaks it. */
export const INVARIANTS: Record<string, (outcome: Outcome) => unknown[]> = {
  "no blocks overlap, and new ones keep the break": ({ given, records }) =>
    records.plan.blocks.filter((block, index) => {
      const before = records.plan.blocks[index - 1];
      if (!before) return false;
      const breakMin = isIn(given, block) && isIn(given, before) ? 0 : records.settings.breakMin;
      return Date.parse(block.start) < Date.parse(before.end) + breakMin * MINUTE_MS;
    }),

  "time ahead lies in the task's own hours, clear of busy times": ({
    records,
    outlook,
    moment,
  }) => {
    const cells = cellsOf(records, moment);
    const marginMs = records.settings.appointmentMarginMin * MINUTE_MS;
    return records.plan.blocks.filter((block) => {
      const ahead = { start: Math.max(spanOf(block).start, moment.now), end: spanOf(block).end };
      if (ahead.end <= ahead.start) return false;
      for (let cell = ahead.start - (ahead.start % CELL_MS); cell < ahead.end; cell += CELL_MS) {
        if (cells.get(cell) !== records.task.get(block.taskId)?.context) return true;
      }
      return outlook.busy.some((busy) => overlaps(padded(busy, marginMs), ahead));
    });
  },

  "nothing new starts in the past or before its earliest start": (outcome) =>
    newBlocks(outcome).filter(({ taskId, start }) => {
      const notBefore = outcome.records.task.get(taskId)?.notBefore ?? start;
      return start < toInstant(outcome.moment.now) || start < notBefore;
    }),

  "every open minute is planned or listed": (outcome) =>
    openTasks(outcome).filter(({ id, durationMin, occurrenceDate, context }) => {
      const isDue = (occurrenceDate ?? "") <= getLastDateWithHours(outcome.outlook, context);
      const blocks = [...blocksOf(outcome, id), ...doneBlocksOf(outcome.records, id)];
      return isDue && minutesIn(blocks) + listedMin(outcome, id) !== durationMin;
    }),

  "only splittable tasks are split, into parts of 15 minutes or more": (outcome) =>
    openTasks(outcome).filter(({ id, splittable }) => {
      const blocks = blocksOf(outcome, id);
      const parts = [...blocks.map((block) => minutesIn([block])), listedMin(outcome, id)].filter(
        Boolean,
      );
      const isSplit = parts.length > 1 && !blocks.some(({ pinned }) => pinned);
      // Parts that are all held stay, even when their task stops being splittable.
      const mayBeSplit =
        splittable ||
        blocks.filter((block) => isInHoldPeriod(block, outcome.moment)).length === parts.length;
      return isSplit && (!mayBeSplit || Math.min(...parts) < 15);
    }),

  "a task starts after those that it waits for": (outcome) =>
    outcome.records.plan.blocks.filter(
      ({ taskId, start, pinned }) =>
        !pinned &&
        outcome.records.task
          .get(taskId)
          ?.afterTaskIds.some(
            (id) =>
              listedMin(outcome, id) > 0 || blocksOf(outcome, id).some(({ end }) => end > start),
          ),
    ),

  "no new work goes over the daily limit": (outcome) => {
    const { plan, task, settings } = outcome.records;
    const isWork = ({ taskId }: PlanBlock): boolean => task.get(taskId)?.context === "work";
    const workMin = (date: string): number =>
      minutesIn(plan.blocks.filter((block) => block.date === date && isWork(block)));
    return newBlocks(outcome).filter(
      (block) => isWork(block) && workMin(block.date) > (settings.dailyWorkLimitMin ?? Infinity),
    );
  },

  "exactly the overdue, late and crowded-out tasks are at risk, and all have a reason": (outcome) =>
    openTasks(outcome).filter(({ id, deadline, atRisk }) => {
      const { outlook, moment } = outcome;
      const due = deadline === null ? Infinity : Date.parse(deadline);
      const isLate = blocksOf(outcome, id).some(({ end }) => Date.parse(end) > due);
      const isCrowdedOut = listedMin(outcome, id) > 0 && outlook.days.some(({ end }) => due < end);
      const expected = due < moment.now || isLate || isCrowdedOut;
      return (
        atRisk !== expected || (riskOf(outlook, id) !== null) !== expected || !whyHere(outlook, id)
      );
    }),

  "each block has an id of its own and the date of its start": ({ records }) =>
    records.plan.blocks.filter(
      (block) =>
        records.planBlock.has(block.id) ||
        records.plan.blocks.find(({ id }) => id === block.id) !== block ||
        block.date !== dateAt(Date.parse(block.start), records.settings.timeZone),
    ),

  "held blocks stay through time, new tasks and protection": ({ given, records, moment, step }) =>
    given.plan.blocks.filter((block) => {
      const task = records.task.get(block.taskId);
      if (!["wait", "add", "protect"].includes(step) || !task || !isOpen(task)) return false;
      const mayGiveWay =
        task.afterTaskIds.length > 0 || Date.parse(task.createdAt) > moment.now - 5 * MINUTE_MS;
      const isHeld = !mayGiveWay && isInHoldPeriod(block, moment);
      const after =
        records.planBlock.get(block.id) ?? records.plan.blocks.find(({ id }) => id === block.id);
      return isHeld && (after?.start !== block.start || after.end !== block.end);
    }),

  "a second replan changes nothing": ({ records, moment }) => {
    const { changes, derived, dropped } = replan(records, moment);
    return [...changes, ...derived, ...dropped];
  },

  "the order in which tasks are stored plays no part": ({ given, records, moment }) => {
    const { plan } = replan({ ...given, task: new Map([...given.task].reverse()) }, moment).records;
    return JSON.stringify(plan) === JSON.stringify(records.plan) ? [] : [plan];
  },
};
