import { InputError } from "../records";

export interface TextFile {
  name: string;
  text: string;
}

export const MEGABYTE = 1_000_000;

/** Refuses an empty or oversized file before any work is spent on it. */
export function checkFileText(text: string, maxBytes: number): void {
  if (text.length > maxBytes) {
    throw new InputError(`The file is too large. The limit is ${maxBytes / MEGABYTE} MB.`);
  }
  if (!/\S/.test(text)) throw new InputError("The file is empty.");
}
