import type { TextFile } from "@hourfern/core/text";

import { loadParsers } from "@/lib/load-parsers";
import { runInSlices } from "@/lib/run-in-slices";

import type { Engine } from "../engine";

export interface ImportedCalendar {
  name: string;
  busyCount: number;
  replaced: boolean;
  warnings: string[];
}

/** Reads the whole file before it changes anything. It throws an `InputError` to refuse it. */
export async function importCalendarFile(
  engine: Engine,
  file: TextFile,
  replacing: string | undefined,
  onProgress: (share: number) => void,
): Promise<ImportedCalendar> {
  const { earlierCopy, importCalendar, readCalendar } = await loadParsers();
  const { timeZone } = engine.store.getState().records.settings;
  const reading = await runInSlices(readCalendar(file, timeZone, engine.context().now), onProgress);
  const replaced = Boolean(replacing ?? earlierCopy(engine.store.getState().records, reading));
  engine.edit(importCalendar(reading, replacing));
  const { calendar, busyCount, warnings } = reading;
  return { name: calendar.name, busyCount, replaced, warnings };
}
