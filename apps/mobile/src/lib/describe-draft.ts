import { EMPTY_TASK_DRAFT, type TaskDraft } from "@hourfern/core/records";
import { describeRepeat } from "@hourfern/core/repeats";
import { formatDuration } from "@hourfern/core/time";

import type { Format } from "./format";

/** A task's details in one line, for a list of tasks that are about to be added. */
export function describeDraft(draft: TaskDraft, format: Format): string {
  const { deadline, notBefore, priority, importance, repeat } = draft;
  return [
    formatDuration(draft.durationMin),
    notBefore && `From ${format.dayTime(notBefore, { inSentence: true })}`,
    deadline && `Due ${format.dayTime(deadline, { inSentence: true })}`,
    priority !== EMPTY_TASK_DRAFT.priority && (priority === "high" ? "High" : "Low"),
    importance !== EMPTY_TASK_DRAFT.importance && `Importance ${importance}`,
    repeat && describeRepeat(repeat),
  ]
    .filter(Boolean)
    .join(" · ");
}
