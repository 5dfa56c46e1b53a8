import { z } from "zod";

export const MEGABYTE = 1024 * 1024;

export const MAX_PUSH_OPS = 500;
export const MAX_PUSH_BYTES = 8 * MEGABYTE;
export const MAX_RECORD_BYTES = 2 * MEGABYTE;

/** The event stream's only event. Pull, unless its data is the `pulledAt` that you have. */
export const CHANGE_EVENT = "change";
/** A stream carries a comment this often, so a longer silence means that it is dead. */
export const HEARTBEAT_MS = 25_000;

/** Left to `readChange`, one at a time, so that a bad record never stops the others. */
export const wireChangeSchema = z.unknown();

export const pushSchema = z.object({
  ops: z
    .array(wireChangeSchema, "ops must be a list")
    .max(MAX_PUSH_OPS, `ops must hold at most ${MAX_PUSH_OPS} changes`),
});

const refusedOpSchema = z.object({
  index: z.int().describe("The op's place in the request."),
  kind: z.string().nullable(),
  id: z.string().nullable(),
  code: z.enum(["invalid", "too_large", "account_full"]),
  reason: z.string().describe("Written for the user."),
  field: z.string().optional(),
});
export type RefusedOp = z.infer<typeof refusedOpSchema>;

export const pushAnswerSchema = z.object({
  refused: z.array(refusedOpSchema),
  winners: z
    .array(wireChangeSchema)
    .describe("The stored version of each record whose write lost."),
  serverTime: z.iso.datetime(),
});
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

const SINCE_FORM = "since must be the pulledAt of an earlier answer";

export const pullQuerySchema = z.object({
  since: z
    .union([z.iso.datetime({ offset: true, error: SINCE_FORM }), z.literal("")], SINCE_FORM)
    .optional(),
});

export const pullAnswerSchema = z.object({
  changes: z.array(wireChangeSchema),
  pulledAt: z.iso.datetime().describe("Send it back unchanged as the next since."),
  hasMore: z.boolean(),
  serverTime: z.iso.datetime(),
});
export type PullAnswer = z.infer<typeof pullAnswerSchema>;
