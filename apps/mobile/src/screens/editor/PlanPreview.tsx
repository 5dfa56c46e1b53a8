import { InputError, type TaskDraft } from "@hourfern/core/records";
import { previewLanding } from "@hourfern/core/task-editing";
import { dequal } from "dequal";
import { useMemo, useState, type ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { useEditContext } from "@/lib/use-edit-context";
import { useFormat } from "@/lib/use-format";
import { useDebouncedResult } from "@/lib/use-debounced-result";
import { useEngineState } from "@/state/runtime-context";

import { landingWords } from "./landing-words";

const PREVIEW_DELAY_MS = 80;

interface Props {
  taskId?: string;
  /** All fields of a new task, or the changed ones of a stored task. */
  fields: Partial<TaskDraft>;
}

export function PlanPreview({ taskId, fields: { title, notes, ...planning } }: Props): ReactNode {
  const format = useFormat();
  const records = useEngineState((state) => state.records);
  const context = useEditContext();

  // `title` and `notes` do not affect placement, so a change to them starts no trial replan.
  const [fields, setFields] = useState(planning);
  if (!dequal(fields, planning)) setFields(planning);
  const trial = useMemo(() => ({ records, fields, context }), [records, fields, context]);

  const landing = useDebouncedResult(
    trial,
    (input) => previewLanding(input.records, taskId, input.fields, input.context),
    PREVIEW_DELAY_MS,
  );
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
