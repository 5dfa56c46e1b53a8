import {
  EMPTY_TASK_DRAFT,
  InputError,
  type Edit,
  type Task,
  type TaskDraft,
} from "@hourfern/core/records";
import {
  attempt,
  changedFields,
  landingOf,
  needsScope,
  reviseTask,
  savedTaskId,
  type Scope,
} from "@hourfern/core/task-editing";
import { addTasks } from "@hourfern/core/tasks";
import { dequal } from "dequal";
import { useRef, useState } from "react";

import { showToast } from "@/lib/overlays";
import { useFormat } from "@/lib/use-format";
import { useRuntime } from "@/state/runtime-context";

import { landingWords } from "./landing-words";
import type { TaskForm } from "./use-task-form";

export interface Saving {
  save: () => void;
  saveAndContinue: () => void;
  /** Set while the user is asked how far an edit of a repeat reaches. */
  scopeQuestion: { onChoose: (scope: Scope) => void; onClose: () => void } | null;
  /** Why the last save was refused, where no single field is at fault. */
  refusal: string | null;
  /** What "Save and add another" last added, and where it went. */
  added: { title: string; outcome: string; count: number } | null;
}

export function useSaving(
  form: TaskForm,
  { task, initial }: { task: Task | null; initial: TaskDraft },
  close: () => void,
): Saving {
  const { engine } = useRuntime();
  const format = useFormat();
  const [scopeQuestion, setScopeQuestion] = useState<Saving["scopeQuestion"]>(null);
  const [refused, setRefused] = useState<{ draft: TaskDraft; message: string } | null>(null);
  const [added, setAdded] = useState<Saving["added"]>(null);
  // A second tap, while the form is checked or the editor slides away, must not add a twin.
  const phase = useRef<"editing" | "checking" | "closed">("editing");

  /** Says where the task went, or gives null if the edit was refused. */
  const apply = (edit: Edit): string | null => {
    const edited = attempt(() => engine.edit(edit));
    if (edited instanceof InputError) {
      setRefused({ draft: form.getDraft(), message: edited.message });
      return null;
    }
    const landing = landingOf(engine.store.getState(), task?.id ?? savedTaskId(edited.changes));
    if (!landing || (task && task.status !== "open")) return "Saved";
    const { text, warning } = landingWords(landing, "after", format);
    return warning ? `${text}. ${warning}` : text;
  };

  const finish = (edit: Edit): void => {
    const message = apply(edit);
    if (message === null) return;
    phase.current = "closed";
    showToast({ message });
    close();
  };

  const submit = async (onValid: (draft: TaskDraft) => void): Promise<void> => {
    if (phase.current !== "editing") return;
    phase.current = "checking";
    await form.submit(onValid).finally(() => {
      if (phase.current === "checking") phase.current = "editing";
    });
  };

  const saveAndClose = (draft: TaskDraft): void => {
    if (!task) return finish(addTasks([draft]));
    const fields = changedFields(initial, draft);
    if (Object.keys(fields).length === 0) return close();
    const onChoose = (scope: Scope): void => finish(reviseTask(task.id, fields, scope));
    if (!needsScope(engine.store.getState().records, task.id, fields)) return onChoose("one");
    setScopeQuestion({ onChoose, onClose: () => setScopeQuestion(null) });
  };

  const saveAndClear = (draft: TaskDraft): void => {
    const outcome = apply(addTasks([draft]));
    if (outcome === null) return;
    setAdded({ title: draft.title, outcome, count: (added?.count ?? 0) + 1 });
    form.restart({ ...EMPTY_TASK_DRAFT, context: draft.context });
  };

  return {
    save: () => void submit(saveAndClose),
    saveAndContinue: () => void submit(saveAndClear),
    scopeQuestion,
    refusal: refused && dequal(refused.draft, form.draft) ? refused.message : null,
    added,
  };
}
