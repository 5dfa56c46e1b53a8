import type * as Imports from "@hourfern/core/imports";
import { stage } from "@hourfern/core/steps";
import type { TextFile } from "@hourfern/core/text";

import { loadParsers } from "@/lib/load-parsers";
import { runInSlices } from "@/lib/run-in-slices";
import type { Edited, Engine } from "@/state/engine";

type OnProgress = (share: number) => void;

/** A file that has been read, and waits for the user's word. */
export interface PendingImport extends Pick<Imports.TaskFile, "source" | "table"> {
  fileName: string;
  firstPreview: Imports.ImportPreview;
  usualDefaults: Imports.ImportDefaults;
  preview: (
    choices: Imports.ImportChoices,
    onProgress: OnProgress,
  ) => Promise<Imports.ImportPreview>;
  add: (tasks: readonly Imports.KeyedTask[], defaults: Imports.ImportDefaults) => Edited;
}

export async function openImport(
  engine: Engine,
  { name, text }: TextFile,
  onProgress: OnProgress,
): Promise<PendingImport> {
  const { importTasks, previewImport, readTaskFile, usualDefaults } = await loadParsers();
  const file = await runInSlices(stage(0, 0.2, readTaskFile(text)), onProgress);
  const preview: PendingImport["preview"] = (choices, report) => {
    const steps = previewImport(file, choices, engine.store.getState().records, engine.context());
    return runInSlices(stage(0.2, 1, steps), report);
  };
  return {
    fileName: name,
    source: file.source,
    table: file.table,
    firstPreview: await preview({}, onProgress),
    usualDefaults: usualDefaults(file),
    preview,
    add: (tasks, defaults) => engine.edit(importTasks(tasks, defaults)),
  };
}
