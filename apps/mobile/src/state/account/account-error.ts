import type { ErrorAnswer, ErrorCode } from "@hourfern/core/contracts";

/** The server's own codes, and the ways in which a call fails before or after it. */
export type FailureCode = ErrorCode | "unreachable" | "unreadable" | "locked";

/** A failed call, with a message written for the user. */
export class AccountError extends Error {
  readonly code: FailureCode;
  readonly field: string | undefined;
  readonly retryAfterSec: number | undefined;

  constructor(failure: Omit<ErrorAnswer, "code"> & { code: FailureCode }) {
    super(failure.message);
    this.name = "AccountError";
    this.code = failure.code;
    this.field = failure.field;
    this.retryAfterSec = failure.retryAfterSec;
  }
}

export function asAccountError(error: unknown): AccountError {
  if (error instanceof AccountError) return error;
  console.error(error);
  return new AccountError({ code: "unreadable", message: "Something went wrong. Try again." });
}
