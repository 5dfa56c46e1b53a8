import type { ImportChoices, ImportPreview } from "@hourfern/core/imports";
import { useRef, useState } from "react";

import type { PendingImport } from "./open-import";

interface Previewing {
  choices: ImportChoices;
  preview: ImportPreview;
  /** From 0 to 1 while the preview is catching up with the choices. */
  progress: number | null;
  choose: (changed: ImportChoices) => void;
}

export function usePreview(pending: PendingImport): Previewing {
  const [choices, setChoices] = useState<ImportChoices>({});
  const [preview, setPreview] = useState(pending.firstPreview);
  const [progress, setProgress] = useState<number | null>(null);
  const latest = useRef(choices);

  async function choose(changed: ImportChoices): Promise<void> {
    const next = { ...choices, ...changed };
    latest.current = next;
    setChoices(next);
    setProgress(0);
    const result = await pending.preview(next, (share) => {
      if (latest.current === next) setProgress(share);
    });
    if (latest.current !== next) return;
    setPreview(result);
    setProgress(null);
  }

  return { choices, preview, progress, choose: (changed) => void choose(changed) };
}
