import { z } from "zod";

import { idField } from "../records";
import {
  accountInfoSchema,
  deviceListSchema,
  feedAddressSchema,
  newPasswordSchema,
} from "./account";
import {
  codeRequestSchema,
  codeSentSchema,
  codeSignInSchema,
  passwordSignInSchema,
  signedInSchema,
} from "./sign-in";
import { pullAnswerSchema, pullQuerySchema, pushAnswerSchema, pushSchema } from "./sync";

export interface Call {
  method: "GET" | "POST" | "PUT" | "DELETE";
  /** A part such as `:id` is filled from `params`. */
  path: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON answer. */
  answer?: z.ZodType;
  /** The type of an answer that is not JSON. A call that has neither answers 204. */
  mediaType?: string;
}

/** The calls that the app makes. All but the first three need the bearer token. */
export const CALLS = {
  requestCode: {
    method: "POST",
    path: "/auth/code/request",
    body: codeRequestSchema,
    answer: codeSentSchema,
  },
  signInWithCode: {
    method: "POST",
    path: "/auth/code/verify",
    body: codeSignInSchema,
    answer: signedInSchema,
  },
  signInWithPassword: {
    method: "POST",
    path: "/auth/password",
    body: passwordSignInSchema,
    answer: signedInSchema,
  },
  signOut: { method: "POST", path: "/auth/sign-out" },
  push: { method: "POST", path: "/sync", body: pushSchema, answer: pushAnswerSchema },
  pull: { method: "GET", path: "/sync", query: pullQuerySchema, answer: pullAnswerSchema },
  watch: { method: "GET", path: "/sync/events", mediaType: "text/event-stream" },
  readAccount: { method: "GET", path: "/account", answer: accountInfoSchema },
  deleteAccount: { method: "DELETE", path: "/account" },
  setPassword: { method: "PUT", path: "/account/password", body: newPasswordSchema },
  listDevices: { method: "GET", path: "/account/devices", answer: deviceListSchema },
  signOutDevice: {
    method: "DELETE",
    path: "/account/devices/:id",
    params: z.object({ id: idField("id") }),
  },
  startFeed: { method: "POST", path: "/account/feed", answer: feedAddressSchema },
  stopFeed: { method: "DELETE", path: "/account/feed" },
} as const satisfies Record<string, Call>;
