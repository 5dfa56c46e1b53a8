import type { CapturedField } from "@hourfern/core/capture";
import { EMPTY_TASK_DRAFT, type TaskDraft } from "@hourfern/core/records";
import { describeRepeat } from "@hourfern/core/repeats";
import { formatDuration } from "@hourfern/core/time";

import type { Format } from "./format";
import { CONTEXT_LABELS } from "./labels";
import { datedLabel, PRIORITY_LABELS } from "./task-labels";

/** A few words for each field that is set. */
export function describeFields(
  draft: TaskDraft,
  format: Format,
): Record<CapturedField, string | null> {
  const { deadline, notBefore, repeat } = draft;
  const casing = { inSentence: true };
  return {
    durationMin: formatDuration(draft.durationMin),
    notBefore: notBefore && `From ${datedLabel("notBefore", notBefore, format, casing)}`,
    deadline: deadline && `Due ${datedLabel("deadline", deadline, format, casing)}`,
    priority: PRIORITY_LABELS[draft.priority],
    importance: `Importance ${draft.importance}`,
    context: CONTEXT_LABELS[draft.context],
    repeat: repeat && describeRepeat(repeat, format.date),
  };
}

const UNLESS_DEFAULT = ["notBefore", "deadline", "priority", "importance", "repeat"] as const;

/** A task's details in one line, for a list of tasks that are about to be added. */
export function describeDraft(draft: TaskDraft, format: Format): string {
  const words = describeFields(draft, format);
  const given = UNLESS_DEFAULT.filter((field) => draft[field] !== EMPTY_TASK_DRAFT[field]);
  return [words.durationMin, ...given.map((field) => words[field])].join(" · ");
}
