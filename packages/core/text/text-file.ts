import { InputError } from "../records";

export interface TextFile {
  name: string;
  text: string;
}

export const MEGABYTE = 1_000_000;
export const MAX_CALENDAR_BYTES = 20 * MEGABYTE;
export const MAX_TASK_FILE_BYTES = 10 * MEGABYTE;

/** Refuses an empty or oversized file before any work is spent on it. */
export function checkFileText(text: string, maxBytes: number): void {
  if (text.length > maxBytes) {
    throw new InputError(`The file is too large. The limit is ${maxBytes / MEGABYTE} MB.`);
  }
  if (!/\S/.test(text)) throw new InputError("The file is empty.");
}
