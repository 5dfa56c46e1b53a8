import { z } from "zod";

import { PRIORITIES } from "./enums";
import {
  contextField,
  dateField,
  idField,
  instantField,
  listedFields,
  textField,
  titleField,
  wholeNumberField,
} from "./fields";
import { repeatRuleSchema } from "./repeat-rule";

export const DURATION_STEP_MIN = 5;
export const MAX_DURATION_MIN = 480;
export const MAX_NOTES_LENGTH = 2000;
const MAX_AWAITED_TASKS = 50;

const DURATION_RANGE = `Duration must be between ${DURATION_STEP_MIN} and ${MAX_DURATION_MIN} minutes`;

/** What a task is, apart from when it is due. A repeating task hands these to each instance. */
export const taskContentFields = {
  title: titleField,
  notes: textField("Notes", MAX_NOTES_LENGTH),
  context: contextField,
  durationMin: z
    .number(DURATION_RANGE)
    .min(DURATION_STEP_MIN, DURATION_RANGE)
    .max(MAX_DURATION_MIN, DURATION_RANGE)
    .multipleOf(DURATION_STEP_MIN, `Duration must be in steps of ${DURATION_STEP_MIN} minutes`),
  priority: z.enum(PRIORITIES, "Priority must be low, medium or high"),
  importance: wholeNumberField("Importance", 1, 5),
  splittable: z.boolean("splittable must be true or false"),
};

const editableFields = {
  ...taskContentFields,
  deadline: instantField("Deadline").nullable(),
  notBefore: instantField("Earliest start").nullable().default(null),
  afterTaskIds: z
    .array(idField("A task to wait for"))
    .max(MAX_AWAITED_TASKS, `A task can wait for at most ${MAX_AWAITED_TASKS} others`)
    .default([]),
};

export const taskSchema = z.object({
  ...listedFields,
  ...editableFields,
  status: z.enum(["open", "done", "archived"], "Status must be open, done or archived"),
  rescheduleCount: z.int().min(0),
  atRisk: z.boolean(),
  completedAt: instantField("completedAt").nullable(),
  createdAt: instantField("createdAt"),
  /** Set on an instance of a repeating task. */
  seriesId: idField("seriesId").nullable().default(null),
  occurrenceDate: dateField("occurrenceDate").nullable().default(null),
  /** How many dates of its repeat this instance stands for: its own and the missed ones before. */
  covers: z.int().min(1).default(1),
  /** A missed instance that a later one covers. It counts as archived for as long as that holds. */
  lapsed: z.boolean().default(false),
  /** Identifies the imported row that this task came from, so that it is not added twice. */
  importKey: textField("importKey", 64).nullable().default(null),
});
export type Task = z.infer<typeof taskSchema>;

/** A task as the editor, quick add and the importers hand it in. */
export const taskDraftSchema = z.object({
  ...editableFields,
  repeat: repeatRuleSchema.nullable().default(null),
});
export type TaskDraft = z.infer<typeof taskDraftSchema>;

export const EMPTY_TASK_DRAFT: TaskDraft = {
  title: "",
  notes: "",
  context: "work",
  durationMin: 30,
  priority: "medium",
  importance: 3,
  splittable: false,
  deadline: null,
  notBefore: null,
  afterTaskIds: [],
  repeat: null,
};
