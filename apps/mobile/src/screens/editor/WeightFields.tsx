import type { ReactNode } from "react";
import { View } from "react-native";

import { ChoiceChips } from "@/components/ChoiceChips";
import { CONTEXT_OPTIONS } from "@/lib/labels";
import { IMPORTANCE_OPTIONS, PRIORITY_OPTIONS } from "@/lib/task-labels";

import { DurationField } from "./DurationField";
import type { TaskForm } from "./use-task-form";

interface Props {
  form: TaskForm;
  opensDuration: boolean;
  onSubmit: () => void;
}

export function WeightFields({
  form: { draft, errors, set },
  opensDuration,
  onSubmit,
}: Props): ReactNode {
  return (
    <View className="gap-2">
      <ChoiceChips
        label="Context"
        options={CONTEXT_OPTIONS}
        value={draft.context}
        onChange={(context) => set({ context })}
      />
      <DurationField
        value={draft.durationMin}
        error={errors.durationMin}
        autoFocus={opensDuration}
        onChange={(durationMin) => set({ durationMin })}
        onSubmit={onSubmit}
      />
      <ChoiceChips
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={draft.priority}
        onChange={(priority) => set({ priority })}
      />
      <ChoiceChips
        label="Importance"
        options={IMPORTANCE_OPTIONS}
        value={draft.importance}
        onChange={(importance) => set({ importance })}
      />
    </View>
  );
}
