import type { Edit } from "@hourfern/core/records";

import { useRuntime } from "@/state/runtime-context";

import { showToast } from "./overlays";

/** Runs an edit and says so in a toast with Undo. A refusal is thrown, for the form to show. */
export function useUndoableEdit(): (edit: Edit, message: string) => void {
  const { engine } = useRuntime();
  return (edit, message) =>
    showToast({ message, action: { label: "Undo", onPress: engine.edit(edit).undo } });
}
