import { CALLS, errorAnswerSchema, type Call } from "@hourfern/core/contracts";
import type { z } from "zod";

import type { BackendRequest, BackendService } from "@/services/backend";

import { AccountError, type FailureCode } from "./account-error";

export interface Endpoint {
  /** Null for the server in the app's config. */
  server: string | null;
  token?: string;
}

interface Input {
  id?: string;
  query?: Record<string, string>;
  body?: object;
}

type AnswerOf<C extends Call> = C extends { answer: z.ZodType } ? z.output<C["answer"]> : undefined;

/** Makes one of the contract's calls. Every failure is an `AccountError`. */
export type Api = <C extends Call>(call: C, input?: Input) => Promise<AnswerOf<C>>;

const NO_ANSWER = {
  unreachable: "The server can’t be reached. Check your connection and try again.",
  timeout: "The server took too long to answer. Try again.",
};

/** For refusals that a proxy wrote, which carry no message of ours. */
const BY_STATUS: Partial<Record<number, { code: FailureCode; message: string }>> = {
  401: { code: "signed_out", message: "The server did not accept the sign-in." },
  413: { code: "too_large", message: "It is larger than the server takes." },
};

export function addressOf(backend: BackendService, { server }: Endpoint): string {
  const address = server ?? backend.defaultAddress;
  if (address !== null) return address;
  throw new AccountError({ code: "unreachable", message: "Server address is required" });
}

export function requestFor(
  backend: BackendService,
  endpoint: Endpoint,
  { method, path }: Call,
  { id = "", query, body }: Input = {},
): BackendRequest {
  const search = query ? `?${new URLSearchParams(query).toString()}` : "";
  return {
    method,
    url: addressOf(backend, endpoint) + path.replace(":id", encodeURIComponent(id)) + search,
    headers: {
      ...(endpoint.token && { authorization: `Bearer ${endpoint.token}` }),
      ...(body && { "content-type": "application/json" }),
    },
    ...(body && { body: JSON.stringify(body) }),
  };
}

function readJson<T>(schema: z.ZodType<T>, text: string): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function foreignAnswer(status: number): { code: FailureCode; message: string } {
  const message =
    status >= 500
      ? "The server is not available right now. Try again in a moment."
      : "No Hourfern server answered at this address.";
  return BY_STATUS[status] ?? { code: "unreachable", message };
}

export function createApi(backend: BackendService, endpoint: Endpoint): Api {
  return async <C extends Call>(call: C, input?: Input) => {
    const answer = await backend.send(requestFor(backend, endpoint, call, input));
    if (typeof answer === "string") {
      throw new AccountError({ code: "unreachable", message: NO_ANSWER[answer] });
    }
    const { status, text } = answer;
    // A hotel's login page answers 200 to anything, so a call without a body must get exactly 204.
    const content = status === 200 && call.answer ? readJson(call.answer, text) : undefined;
    if (call.answer ? content !== undefined : status === 204) return content as AnswerOf<C>;
    throw new AccountError(readJson(errorAnswerSchema, text) ?? foreignAnswer(status));
  };
}

/** Tells the server to forget a token. One that it never hears of lapses by itself. */
export function revoke(backend: BackendService, endpoint: Endpoint): void {
  createApi(backend, endpoint)(CALLS.signOut).catch(() => undefined);
}
