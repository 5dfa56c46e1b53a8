import type { z } from "zod";

/** A refusal whose message is written for the user. */
export class InputError extends Error {
  /** The path of the field at fault, such as "end" or "tasks.3.title". */
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.name = "InputError";
    this.field = field;
  }
}

/** Parses `input`, or throws its first fault as an `InputError`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InputError(issue?.message ?? result.error.message, issue?.path.join(".") || undefined);
}
