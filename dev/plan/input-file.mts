import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import { InputError } from "@hourfern/core/records";
import type { TextFile } from "@hourfern/core/text";

export function readInputFile(name: string): TextFile {
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? "", name);
  try {
    return { name, text: new TextDecoder().decode(readFileSync(path)) };
  } catch (error) {
    throw new InputError(`${name}: The file can't be read (${(error as Error).message}).`);
  }
}

/** Runs `step`, and names `source` in any refusal. */
export function naming<Result>(source: string, step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${source}: ${error.message}`) : error;
  }
}
