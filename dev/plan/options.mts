import { parseArgs } from "node:util";

import type { DayOrder } from "@hourfern/core/imports";
import { InputError } from "@hourfern/core/records";
import type { TextFile } from "@hourfern/core/text";

import { readInputFile } from "./input-file.mjs";

const USAGE = `Usage: npm run -s plan -- FILE... [OPTION...]

Rolls each JSON export over, replans it as of its exportedAt and prints it as one line.

  --calendar FILE.ics    plan around this calendar (repeatable)
  --add "LINE"           add a task as quick add would (repeatable)
  --import FILE          import tasks with the preview's defaults (repeatable)
  --date-order dmy|mdy   how to read a date such as 03/04`;

const OPTIONS = {
  calendar: { type: "string", multiple: true },
  add: { type: "string", multiple: true },
  import: { type: "string", multiple: true },
  "date-order": { type: "string" },
} as const;

/** What goes into every export before it is planned. */
export interface Additions {
  calendars: TextFile[];
  lines: string[];
  taskFiles: TextFile[];
  dateOrder: DayOrder | undefined;
}

function parse(
  args: string[],
): ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>> {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new InputError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

export function readOptions(args: string[]): { exportNames: string[]; additions: Additions } {
  const { values, positionals } = parse(args);
  const dateOrder = values["date-order"];
  if (positionals.length === 0) throw new InputError(USAGE);
  if (dateOrder !== undefined && dateOrder !== "dmy" && dateOrder !== "mdy") {
    throw new InputError("--date-order must be dmy or mdy.");
  }
  return {
    exportNames: positionals,
    additions: {
      calendars: (values.calendar ?? []).map(readInputFile),
      lines: values.add ?? [],
      taskFiles: (values.import ?? []).map(readInputFile),
      dateOrder,
    },
  };
}
