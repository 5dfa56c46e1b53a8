import { toBackup } from "@hourfern/core/backup";
import type { Records } from "@hourfern/core/records";

import { useRuntime } from "@/state/runtime-context";

import { loadParsers } from "./load-parsers";
import { hideToast, showToast } from "./overlays";
import { runAfterPaint } from "./run-after-paint";

interface ExportKind {
  stem: string;
  extension: string;
  mimeType: string;
  write: (records: Records, now: number) => string | Promise<string>;
}

const EXPORTS = {
  everything: {
    stem: "hourfern",
    extension: "json",
    mimeType: "application/json",
    write: (records, now) => JSON.stringify(toBackup(records, now)),
  },
  tasks: {
    stem: "hourfern-tasks",
    extension: "csv",
    mimeType: "text/csv",
    write: async (records) => (await loadParsers()).tasksToCsv(records),
  },
  plan: {
    stem: "hourfern-plan",
    extension: "ics",
    mimeType: "text/calendar",
    write: async (records) => (await loadParsers()).planToIcs(records),
  },
} satisfies Record<string, ExportKind>;

export type ExportName = keyof typeof EXPORTS;

/** Hands an export to the share sheet. False, with a toast, when that failed. */
export function useExport(): (name: ExportName) => Promise<boolean> {
  const { engine, services } = useRuntime();
  return async (name) => {
    const { stem, extension, mimeType, write } = EXPORTS[name];
    const { records, outlook } = engine.store.getState();
    showToast({ message: "Preparing your export…" });
    await new Promise<void>(runAfterPaint);
    try {
      const text = await write(records, services.clock.now());
      hideToast();
      await services.files.share({ name: `${stem}-${outlook.today}.${extension}`, mimeType, text });
      return true;
    } catch {
      showToast({ message: "The export could not be made. Check your free space and try again." });
      return false;
    }
  };
}
