import { MAX_BACKUP_BYTES, previewRestore, readBackup, restorePatch } from "@hourfern/core/backup";
import { InputError } from "@hourfern/core/records";
import { useState } from "react";

import { useRuntime } from "@/state/runtime-context";

import { countOf } from "./labels";
import { confirm, showToast } from "./overlays";
import { useFormat } from "./use-format";

/** Lets the user pick an export, says what restoring it will do, and does it. */
export function useRestore(): { restore: () => void; error: string | null } {
  const { engine, services } = useRuntime();
  const format = useFormat();
  const [error, setError] = useState<string | null>(null);

  async function pickAndRestore(): Promise<void> {
    const file = await services.files.pick({ maxBytes: MAX_BACKUP_BYTES });
    if (!file) return;
    const backup = readBackup(file.text);
    const { added, reverted } = previewRestore(engine.store.getState().records, backup);
    const effects = [
      `It was made ${format.dayTime(backup.exportedAt, { inSentence: true })}.`,
      added > 0 && `${countOf(added, "task")} will be added.`,
      reverted > 0 && `${countOf(reverted, "task")} will lose the changes made since.`,
      "Its settings and time windows replace the ones here. Tasks added since then stay.",
    ];
    const message = effects.filter(Boolean).join(" ");
    if (!(await confirm({ title: "Restore this export?", message, confirmLabel: "Restore" })))
      return;
    engine.transact((data, moment) => restorePatch(data, backup, moment), "edit");
    showToast({ message: "Your export is restored." });
  }

  function restore(): void {
    setError(null);
    pickAndRestore().catch((fault: unknown) =>
      setError(fault instanceof InputError ? fault.message : "The file could not be read."),
    );
  }

  return { restore, error };
}
