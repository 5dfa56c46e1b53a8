import { passwordSignInSchema } from "@hourfern/core/contracts";
import { serverAddressField } from "@hourfern/core/sync";
import { z } from "zod";

import type { Identity } from "@/state/account/sign-in";

export type Method = "code" | "password";

export type TypedIdentity = Record<"email" | "password" | "server", string>;

/** The form's rules. An empty server address means the app's own server, where it has one. */
export function identitySchema(
  method: Method,
  defaultAddress: string | null,
): z.ZodType<Identity & { password: string }, TypedIdentity> {
  const { email, password } = passwordSignInSchema.shape;
  const server = z
    .string()
    .transform((typed) => typed.trim() || null)
    .refine((address) => (address ?? defaultAddress) !== null, "Server address is required")
    .pipe(serverAddressField.nullable());
  return z.object({ email, password: method === "password" ? password : z.string(), server });
}
