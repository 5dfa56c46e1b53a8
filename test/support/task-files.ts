import {
  importTasks,
  previewImport,
  readTaskFile,
  usualDefaults,
  type ImportChoices,
  type ImportPreview,
} from "@hourfern/core/imports";
import { withChanges, type Records } from "@hourfern/core/records";
import { finish } from "@hourfern/core/steps";

import { BERLIN, momentAt, MONDAY_10, recordsOf } from "./builders";

export function previewOf(
  text: string,
  choices: ImportChoices = {},
  records = recordsOf(),
): ImportPreview {
  return finish(previewImport(finish(readTaskFile(text)), choices, records, momentAt(MONDAY_10)));
}

/** What a file says about each task that it would add, for a user in `timeZone`. */
export function draftsIn(
  text: string,
  timeZone = BERLIN,
): ImportPreview["tasks"][number]["draft"][] {
  return previewOf(text, {}, recordsOf({ settings: { timeZone } })).tasks.map(({ draft }) => draft);
}

export function skippedIn(text: string, records?: Records): string[] {
  return previewOf(text, {}, records).skipped.map(({ place, reason }) => `${place}: ${reason}`);
}

export function withImport(records: Records, text: string): Records {
  const edit = importTasks(
    previewOf(text, {}, records).tasks,
    usualDefaults(finish(readTaskFile(text))),
  );
  return withChanges(records, edit(records, momentAt(MONDAY_10)));
}
