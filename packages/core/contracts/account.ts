import { z } from "zod";

import { textField } from "../records";
import { MAX_PASSWORD_LENGTH } from "./sign-in";

export const MIN_PASSWORD_LENGTH = 8;

export const accountInfoSchema = z.object({
  userId: z.string(),
  email: z.string(),
  hasPassword: z.boolean(),
  needsCurrentPassword: z
    .boolean()
    .describe("False without a password, and for a short while after a sign-in by code."),
  feedOn: z.boolean(),
});
export type AccountInfo = z.infer<typeof accountInfoSchema>;

export const newPasswordSchema = z.object({
  password: textField("Password", MAX_PASSWORD_LENGTH).min(
    MIN_PASSWORD_LENGTH,
    `Password must be at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
  currentPassword: textField("Current password", MAX_PASSWORD_LENGTH).optional(),
});
export type NewPassword = z.infer<typeof newPasswordSchema>;

const signedInDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  signedInAt: z.iso.datetime(),
  lastSeenAt: z.iso.datetime(),
  current: z.boolean().describe("True for the device that asks."),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

export const deviceListSchema = z.object({ devices: z.array(signedInDeviceSchema) });

export const feedAddressSchema = z.object({
  path: z.string().describe("Follows the server's address. It is given out only this once."),
});
