import { tryEdit } from "../planner";
import {
  EMPTY_TASK_DRAFT,
  InputError,
  type Change,
  type EditContext,
  type Records,
  type TaskDraft,
} from "../records";
import { addTasks } from "../tasks";
import { landingOf, type Landing } from "./landing";
import { reviseTask } from "./scoped-edits";

/** What `run` returns, or its refusal. */
export function attempt<Result>(run: () => Result): Result | InputError {
  try {
    return run();
  } catch (error) {
    if (error instanceof InputError) return error;
    throw error;
  }
}

/** The task that the editor saved, among all that its edit wrote. */
export function savedTaskId(changes: readonly Change[]): string | undefined {
  return changes.find((change) => change.kind === "task")?.record.id;
}

/** Where a task would land with these changes, or why they would be refused. A new one has no id. */
export function previewLanding(
  records: Records,
  taskId: string | undefined,
  fields: Partial<TaskDraft>,
  context: EditContext,
): Landing | InputError | null {
  const edit = taskId
    ? reviseTask(taskId, fields, "one")
    : addTasks([{ ...EMPTY_TASK_DRAFT, title: "New task", ...fields }]);
  return attempt(() => {
    const changes = edit(records, context);
    const replanned = tryEdit(records, () => changes, context);
    return landingOf(replanned, savedTaskId(changes));
  });
}
