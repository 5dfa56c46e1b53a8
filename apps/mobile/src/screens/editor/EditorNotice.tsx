import type { Task, TaskDraft } from "@hourfern/core/records";
import { changedFields } from "@hourfern/core/task-editing";
import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { useAnnouncement } from "@/lib/use-announcement";

import { PlanPreview } from "./PlanPreview";
import type { Saving } from "./use-saving";
import type { TaskForm } from "./use-task-form";

const FIELD_NAMES: Record<string, string> = {
  durationMin: "duration",
  notBefore: "earliest start",
  afterTaskIds: "tasks it waits for",
};

interface Props {
  task: Task | null;
  initial: TaskDraft;
  form: TaskForm;
  saving: Saving;
}

/** The line that stays in view under the form, also when a faulty field has scrolled away. */
export function EditorNotice({
  task,
  initial,
  form,
  saving: { added, refusal },
}: Props): ReactNode {
  useAnnouncement(refusal);
  useAnnouncement(added && `Added ${added.title}. ${added.outcome}`);
  const [faulty] = Object.keys(form.errors);
  if (faulty) {
    return (
      <Notice
        tone="risk"
        icon="alert-circle-outline"
        title={`Not saved. Check the ${FIELD_NAMES[faulty] ?? faulty}.`}
      />
    );
  }
  if (refusal)
    return <Notice role="alert" tone="risk" icon="alert-circle-outline" title={refusal} />;
  if (task) {
    return (
      task.status === "open" && (
        <PlanPreview taskId={task.id} fields={changedFields(initial, form.draft)} />
      )
    );
  }
  if (form.isDirty) return <PlanPreview fields={form.draft} />;
  return added ? (
    <Notice
      role="alert"
      icon="checkmark-circle-outline"
      title={`Added “${added.title}”`}
      message={added.outcome}
    />
  ) : (
    <Notice
      tone="quiet"
      icon="flash-outline"
      message="Say it in one line: “Call the bank 20 min by Fri 3pm !high #private”"
    />
  );
}
