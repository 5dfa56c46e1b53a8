import { ERROR_STATUS, MEGABYTE, type ErrorAnswer } from "@hourfern/core/contracts";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { StoreUnavailableError } from "../store";
import { ApiError } from "./api-error";

const NOT_JSON = "The body must be a JSON object, sent as application/json.";

function sizeOf(bytes: number): string {
  return bytes < MEGABYTE ? `${bytes / 1024} kB` : `${bytes / MEGABYTE} MB`;
}

function explain(error: FastifyError, request: FastifyRequest): ErrorAnswer {
  if (error instanceof ApiError) return error.answer;
  const [fault] = error.validation ?? [];
  if (fault) {
    const field = fault.instancePath.slice(1).replaceAll("/", ".");
    if (!field || !fault.message) return { code: "invalid_input", message: NOT_JSON };
    return { code: "invalid_input", message: fault.message, field };
  }
  if (error.statusCode === 413) {
    const limit = sizeOf(request.routeOptions.bodyLimit);
    return { code: "too_large", message: `The body must be at most ${limit}.` };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const isAboutBody = /^FST_ERR_CTP_/.test(error.code);
    return { code: "invalid_input", message: isAboutBody ? NOT_JSON : "The request is malformed." };
  }
  return error instanceof StoreUnavailableError
    ? { code: "unavailable", message: "The server can't reach its database. Try again shortly." }
    : { code: "server_error", message: "Something went wrong on the server. Try again shortly." };
}

/** Gives every failure the contract's one shape. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const answer = explain(error, request);
  const status = ERROR_STATUS[answer.code];
  if (status >= 500) request.log.error({ err: error }, answer.message);
  if (status === 401) reply.header("www-authenticate", "Bearer");
  if (answer.retryAfterSec) reply.header("retry-after", answer.retryAfterSec);
  reply.code(status).send(answer);
}
