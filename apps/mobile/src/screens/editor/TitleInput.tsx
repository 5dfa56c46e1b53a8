import type { KeyboardEvent, ReactNode, Ref } from "react";
import { useWatch } from "react-hook-form";
import { Platform, type TextInput } from "react-native";

import { BareInput } from "@/components/BareInput";

import type { TaskForm } from "./use-task-form";

interface Props {
  ref: Ref<TextInput>;
  control: TaskForm["control"];
  autoFocus: boolean;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** It wraps like a paragraph, and yet Enter saves. */
export function TitleInput({ control, isInvalid, onSubmit, ...input }: Props): ReactNode {
  const title = useWatch({ control, name: "title" });
  // The browser ignores `submitBehavior`.
  const submitOnEnter = (event: unknown): void => {
    const { key, nativeEvent } = event as KeyboardEvent;
    if (key !== "Enter" || nativeEvent.isComposing) return;
    nativeEvent.preventDefault();
    onSubmit();
  };
  return (
    <BareInput
      multiline
      value={title}
      variant="heading"
      aria-label="Title"
      aria-invalid={isInvalid}
      placeholder="What needs doing?"
      enterKeyHint="done"
      submitBehavior="submit"
      scrollEnabled={false}
      onSubmitEditing={onSubmit}
      onKeyPress={Platform.OS === "web" ? submitOnEnter : undefined}
      className="min-h-[44px] px-0 py-1.5 web:[field-sizing:content]"
      {...input}
    />
  );
}
