import { zodResolver } from "@hookform/resolvers/zod";
import {
  crossesMidnight,
  OverlapError,
  removeWindows,
  saveWindows,
  windowDraftSchema,
  type WindowDraft,
} from "@hourfern/core/hours";
import { InputError, type Context, type Edit, type TimeWindow } from "@hourfern/core/records";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { CONTEXT_OPTIONS } from "@/lib/labels";
import { useFormat } from "@/lib/use-format";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { ChoiceChips } from "../ChoiceChips";
import { FieldError } from "../FieldError";
import { Notice } from "../Notice";
import { SaveOrRemove } from "../SaveOrRemove";
import { Sheet } from "../Sheet";
import { TimeField } from "../TimeField";
import { WeekdayChips } from "../WeekdayChips";

interface Props {
  /** Windows with the same hours, or none for a new one. */
  editing: readonly TimeWindow[];
  /** What a new window starts as. */
  context?: Context;
  /** Runs the edit, and lets its refusal through. */
  apply: (edit: Edit, outcome: "saved" | "removed") => void;
  onClose: () => void;
}

export function WindowSheet({ editing, context = "work", apply, onClose }: Props): ReactNode {
  const format = useFormat();
  const ids = editing.map(({ id }) => id);
  const {
    control,
    handleSubmit,
    setValue,
    setError,
    clearErrors,
    formState: { errors },
  } = useForm<WindowDraft>({
    resolver: zodResolver(windowDraftSchema),
    defaultValues: {
      context,
      start: "09:00",
      end: "12:00",
      ...editing[0],
      weekdays: editing.map(({ weekday }) => weekday),
    },
  });
  const draft = useWatch({ control, compute: (values: WindowDraft) => values });
  const [overlap, setOverlap] = useState<OverlapError | null>(null);

  function change<Name extends keyof WindowDraft>(name: Name): (value: WindowDraft[Name]) => void {
    return (value) => {
      setValue<keyof WindowDraft>(name, value);
      clearErrors();
      setOverlap(null);
    };
  }

  function save(splitAtMidnight: boolean): void {
    void handleSubmit((values) => {
      try {
        apply(saveWindows(values, { editing: ids, splitAtMidnight }), "saved");
        onClose();
      } catch (error) {
        if (error instanceof OverlapError) setOverlap(error);
        else if (error instanceof InputError) setError("end", { message: error.message });
        else throw error;
      }
    })();
  }

  function remove(): void {
    apply(removeWindows(ids), "removed");
    onClose();
  }

  return (
    <Sheet
      title={ids.length > 0 ? "Edit window" : "New window"}
      onClose={onClose}
      footer={
        <SaveOrRemove onSave={() => save(false)} onRemove={ids.length > 0 ? remove : undefined} />
      }
    >
      <ChoiceChips
        label="Context"
        options={CONTEXT_OPTIONS}
        value={draft.context}
        onChange={change("context")}
      />
      <WeekdayChips
        label="Days"
        value={draft.weekdays}
        onChange={change("weekdays")}
        error={errors.weekdays?.message}
      />
      <View className="flex-row flex-wrap gap-3">
        <TimeField
          label="Start"
          value={draft.start}
          onChange={change("start")}
          className="grow basis-32"
        />
        <TimeField
          isEnd
          label="End"
          value={draft.end}
          onChange={change("end")}
          error={errors.end?.message}
          className="grow basis-32"
        />
      </View>
      {errors.end && crossesMidnight(draft) && (
        <Notice
          icon="moon-outline"
          title="Does it run through the night?"
          message={`It can be saved as ${format.wallRange(draft.start, "24:00")}, and ${format.wallRange("00:00", draft.end)} on the next day. Tasks run on across midnight.`}
        >
          <Button variant="secondary" label="Split at midnight" onPress={() => save(true)} />
        </Notice>
      )}
      {overlap && (
        <View className="gap-0.5 rounded-lg bg-risk-tint p-3">
          <FieldError message={overlap.message} />
          <AppText variant="label" tone="quiet">
            {`${format.weekday(overlap.taken.weekday, "long")} already has a ${overlap.taken.context} window at ${format.wallRange(overlap.taken.start, overlap.taken.end)}.`}
          </AppText>
        </View>
      )}
    </Sheet>
  );
}
