import { zodResolver } from "@hookform/resolvers/zod";
import type { ParsedLine, Phrase } from "@hourfern/core/capture";
import { taskDraftSchema, type TaskDraft } from "@hourfern/core/records";
import { dequal } from "dequal";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { z } from "zod";

import { useLineReader } from "./use-line-reader";

export interface TaskForm {
  /** The title as typed. */
  line: string;
  /** What quick add took from the line. */
  phrases: readonly Phrase[];
  /** The fields, with those phrases filled in. */
  draft: TaskDraft;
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
    useForm<z.input<typeof taskDraftSchema>, unknown, TaskDraft>({
      defaultValues: initial,
      resolver: async (values, context, options) =>
        validate(filledIn(values, await readFully(values.title)), context, options),
    });
  const values = useWatch({ control }) as TaskDraft;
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
    // The title can fill any field, so all are checked again.
    if (hasErrors) void trigger();
  };

  return {
    line: values.title,
    phrases: parsed.phrases,
    draft: filledIn(values, parsed),
    isDirty: !dequal(values, formState.defaultValues),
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
    },
  };
}
