import type { ErrorAnswer, ErrorCode } from "@hourfern/core/contracts";

type Details = Pick<ErrorAnswer, "field" | "retryAfterSec"> & ErrorOptions;

/** A refusal whose message is written for the user. */
export class ApiError extends Error {
  readonly answer: ErrorAnswer;

  constructor(code: ErrorCode, message: string, { cause, ...details }: Details = {}) {
    super(message, { cause });
    this.answer = { code, message, ...details };
  }
}

export function signedOutError(): ApiError {
  return new ApiError("signed_out", "You are signed out. Sign in again to sync.");
}

export function notFoundError(): ApiError {
  return new ApiError("not_found", "There is nothing at this address.");
}
