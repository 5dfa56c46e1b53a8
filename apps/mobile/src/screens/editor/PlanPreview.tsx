import { InputError, type TaskDraft } from "@hourfern/core/records";
import { previewLanding } from "@hourfern/core/task-editing";
import { dequal } from "dequal";
import { useDeferredValue, useState, type ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { useEditContext } from "@/lib/use-edit-context";
import { useFormat } from "@/lib/use-format";
import { useEngineState } from "@/state/runtime-context";

import { landingWords } from "./landing-words";

interface Props {
  taskId?: string;
  /** All fields of a new task, or the changed ones of a stored task. */
  fields: Partial<TaskDraft>;
}

export function PlanPreview({ taskId, fields: { title, notes, ...planning } }: Props): ReactNode {
  const format = useFormat();
  const records = useDeferredValue(useEngineState((state) => state.records));
  const context = useDeferredValue(useEditContext());

  // Words don't move a task, so typing them sets off no trial replan. Other changes paint first.
  const [settled, setSettled] = useState(planning);
  if (!dequal(settled, planning)) setSettled(planning);
  const deferred = useDeferredValue<typeof planning | null>(settled, null);

  const landing = deferred && previewLanding(records, taskId, deferred, context);
  if (!landing) return <Notice icon="time-outline" title="Finding a time…" />;
  if (landing instanceof InputError) {
    return (
      <Notice
        tone="quiet"
        icon="time-outline"
        title="Can’t be planned yet"
        message={landing.message}
      />
    );
  }
  const { text, warning } = landingWords(landing, "before", format);
  return (
    <Notice
      aria-live="polite"
      tone={warning ? "risk" : "info"}
      icon={warning ? "alert-circle-outline" : "time-outline"}
      title={text}
      message={warning}
    />
  );
}
