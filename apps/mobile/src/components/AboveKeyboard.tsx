import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";

/** Fills the room that the keyboard leaves. Android, drawn edge to edge, needs this as iOS does. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
