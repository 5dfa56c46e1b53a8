import type { ReactNode, Ref } from "react";
import { View, type TextInput } from "react-native";

import { BareInput } from "@/components/BareInput";
import { FieldError } from "@/components/FieldError";

import { PhraseChips } from "./PhraseChips";
import { TitleInput } from "./TitleInput";
import type { TaskForm } from "./use-task-form";

interface Props {
  form: TaskForm;
  titleRef: Ref<TextInput>;
  isNew: boolean;
  onSubmit: () => void;
  /** Several lines were pasted as a new task's title. */
  onList: (text: string) => void;
}

export function WordFields({ form, titleRef, isNew, onSubmit, onList }: Props): ReactNode {
  const { errors, set } = form;
  const changeTitle = (text: string): void => {
    if (isNew && /[\r\n]/.test(text.trim())) onList(text);
    else set({ title: text.replace(/[\r\n]+/g, " ") });
  };
  return (
    <View className="gap-0.5">
      <TitleInput
        ref={titleRef}
        control={form.control}
        autoFocus={isNew}
        isInvalid={Boolean(errors.title)}
        onChangeText={changeTitle}
        onSubmit={onSubmit}
      />
      <FieldError message={errors.title} />
      <PhraseChips form={form} />
      <BareInput
        multiline
        aria-label="Notes"
        aria-invalid={Boolean(errors.notes)}
        placeholder="Add notes"
        value={form.draft.notes}
        onChangeText={(notes) => set({ notes })}
        className="max-h-48 min-h-[44px] px-0 py-2.5 web:[field-sizing:content]"
      />
      <FieldError message={errors.notes} />
    </View>
  );
}
