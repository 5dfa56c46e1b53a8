import { isOpen } from "@hourfern/core/planner";
import {
  changeSettings,
  EMPTY_TASK_DRAFT,
  InputError,
  live,
  repeatRuleSchema,
  type Edit,
  type Records,
} from "@hourfern/core/records";
import * as edits from "@hourfern/core/tasks";
import { HOUR_MS, toInstant } from "@hourfern/core/time";
import fc from "fast-check";

import { durations, taskContents, upTo } from "./accounts";

type Candidates = (records: Records, now: string) => { id: string }[];

const openTasks: Candidates = (records) => live(records.task).filter(isOpen);
const closedTasks: Candidates = (records) => live(records.task).filter((task) => !isOpen(task));
const nextBlocks: Candidates = ({ plan }) => plan.blocks.slice(0, 4);
const nextTasks: Candidates = ({ plan }) =>
  plan.blocks.slice(0, 3).map(({ taskId }) => ({ id: taskId }));
const running: Candidates = ({ plan }, now) =>
  plan.blocks.filter(({ start, end }) => start <= now && now < end);

function onOneOf(candidates: Candidates, editOf: (id: string) => Edit): fc.Arbitrary<Edit> {
  return upTo(100).map((pick): Edit => (records, context) => {
    const choices = candidates(records, toInstant(context.now));
    const chosen = choices[pick % choices.length];
    try {
      return chosen ? editOf(chosen.id)(records, context) : [];
    } catch (error) {
      // Such as "Start now" outside the task's hours, which changes nothing.
      if (error instanceof InputError) return [];
      throw error;
    }
  });
}

const additions = fc
  .tuple(taskContents, fc.option(upTo(50), { freq: 2 }), upTo(7))
  .map(([content, dueInHours, kind]): Edit => (records, context) => {
    const deadline = dueInHours === null ? null : toInstant(context.now + dueInHours * HOUR_MS);
    const repeat = kind === 0 ? repeatRuleSchema.parse({ unit: "day" }) : null;
    const draft = { ...EMPTY_TASK_DRAFT, ...content, title: "New", deadline, repeat };
    return edits.addTasks([draft])(records, context);
  });

const EDITS = {
  wait: fc.constant<Edit>(() => []),
  add: additions,
  finishTask: onOneOf(nextTasks, edits.finishTask),
  finishBlock: onOneOf(nextBlocks, edits.finishBlock),
  delete: onOneOf(openTasks, edits.deleteTask),
  reopen: onOneOf(closedTasks, edits.reopenTask),
  notNow: onOneOf(nextBlocks, edits.releaseBlock),
  postpone: onOneOf(nextTasks, (id) => edits.postponeTask(id, "tomorrow")),
  resize: durations.chain((durationMin) =>
    onOneOf(nextTasks, (id) => edits.updateTask(id, { durationMin })),
  ),
  rewrite: taskContents.chain((content) =>
    onOneOf(nextTasks, (id) => edits.updateTask(id, content)),
  ),
  startNow: onOneOf(openTasks, edits.startNow),
  extend: onOneOf(running, edits.extendBlock),
  planAgain: fc.constant(edits.planAgain()),
  doneForToday: fc.constant(edits.finishWorkForToday()),
  protect: fc.boolean().map((protectDeadlines) => changeSettings({ protectDeadlines })),
  travel: fc
    .constantFrom("Asia/Tokyo", "America/Denver")
    .map((timeZone) => changeSettings({ timeZone })),
};

/** Some time passes, often none, and the user does one thing. */
export const steps = fc.oneof(
  ...Object.entries(EDITS).map(([name, edit]) => ({
    weight: name === "add" ? 5 : 1,
    arbitrary: fc.record({
      name: fc.constant(name),
      afterMin: fc.oneof(upTo(1), upTo(4), upTo(60), upTo(300), upTo(2000)),
      edit,
    }),
  })),
);
