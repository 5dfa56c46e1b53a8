import { zodResolver } from "@hookform/resolvers/zod";
import type { ParsedLine, Phrase } from "@hourfern/core/capture";
import { taskDraftSchema, type TaskDraft } from "@hourfern/core/records";
import { dequal } from "dequal";
import { startTransition, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import type { z } from "zod";

import { useLineReader } from "./use-line-reader";

type FormValues = z.input<typeof taskDraftSchema>;

export interface TaskForm {
  control: Control<FormValues, unknown, TaskDraft>;
  /** The title as typed. */
  getLine: () => string;
  /** What quick add took from the line. */
  phrases: readonly Phrase[];
  /** The fields, with those phrases filled in. It can lag behind the typing, unlike `getDraft`. */
  draft: TaskDraft;
  getDraft: () => TaskDraft;
  isDirty: boolean;
  errors: Partial<Record<keyof TaskDraft, string>>;
  set: (fields: Partial<TaskDraft>) => void;
  keepAsWords: (phrase: Phrase) => void;
  submit: (onValid: (draft: TaskDraft) => void) => Promise<void>;
  restart: (draft: TaskDraft) => void;
}

const validate = zodResolver(taskDraftSchema);

function filledIn<Values>(values: Values, { fields, title }: ParsedLine): Values {
  return { ...values, ...fields, title };
}

export function useTaskForm(initial: TaskDraft, hasQuickAdd: boolean): TaskForm {
  const [keptAsWords, setKeptAsWords] = useState<string[]>([]);
  const { read, readFully } = useLineReader(hasQuickAdd, keptAsWords);
  const { clearErrors, control, formState, getValues, handleSubmit, reset, setValue, trigger } =
    useForm<FormValues, unknown, TaskDraft>({
      defaultValues: initial,
      resolver: async (values, context, options) =>
        validate(filledIn(values, await readFully(values.title)), context, options),
    });
  const [values, setValues] = useState(initial);
  const isDirty = !dequal(values, formState.defaultValues);
  const parsed = read(values.title);
  const faults = Object.entries(formState.errors);
  const hasErrors = faults.length > 0;

  const set: TaskForm["set"] = (fields) => {
    // Overruling a phrase by hand moves all that the line said into the fields.
    const said = read(fields.title ?? getValues("title"));
    const overrules = said.phrases.some(({ field }) => field in fields);
    if (overrules) setKeptAsWords([...keptAsWords, said.title]);
    const changes = overrules ? { ...filledIn({}, said), ...fields } : fields;
    for (const [name, value] of Object.entries(changes)) {
      setValue(name as keyof TaskDraft, value);
    }
    const nextValues = getValues() as TaskDraft;
    // Only the title input renders a keystroke at once. The first one must also set `isDirty` at once.
    if (isDirty && "title" in fields) startTransition(() => setValues(nextValues));
    else setValues(nextValues);
    // The title can fill any field, so all are checked again.
    if (hasErrors) void trigger();
  };

  return {
    control,
    getLine: () => getValues("title"),
    phrases: parsed.phrases,
    draft: filledIn(values, parsed),
    getDraft: () => filledIn(getValues() as TaskDraft, read(getValues("title"))),
    isDirty,
    errors: Object.fromEntries(faults.map(([name, { message }]) => [name, message])),
    set,
    keepAsWords: ({ text }) => {
      setKeptAsWords([...keptAsWords, text]);
      clearErrors();
    },
    submit: (onValid) => handleSubmit(onValid)(),
    restart: (draft) => {
      setKeptAsWords([]);
      reset(draft);
      setValues(draft);
    },
  };
}
