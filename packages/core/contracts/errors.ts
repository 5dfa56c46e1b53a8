import { z } from "zod";

/** Every way in which a call can fail, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_credentials: 401,
  signed_out: 401,
  /** Not a 401, which would tell the app that its session is over. */
  wrong_current_password: 403,
  not_found: 404,
  too_large: 413,
  throttled: 429,
  server_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorAnswerSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string().describe("Written for the user."),
  field: z.string().optional().describe("The input at fault."),
  retryAfterSec: z.int().optional().describe("Also sent as the Retry-After header."),
});
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
