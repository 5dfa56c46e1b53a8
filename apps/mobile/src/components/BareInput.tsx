import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useColors } from "@/lib/use-colors";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: "body" | "heading";
}

/** Themed text entry without a box. */
export function BareInput({ variant = "body", className = "", ...props }: InputProps): ReactNode {
  const colors = useColors();
  // No line height here: with one, iOS draws a single line off centre.
  const type = variant === "heading" ? "font-bold text-[1.5rem]" : "font-regular text-[1rem]";
  return (
    <TextInput
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accent}
      textAlignVertical={props.multiline ? "top" : "center"}
      className={`min-w-0 text-ink ${type} ${className}`}
      {...props}
    />
  );
}
