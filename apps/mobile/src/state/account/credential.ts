import { signedInSchema } from "@hourfern/core/contracts";
import { z } from "zod";

/** A token is kept with its user and server, so it never goes out with, or to, any other. */
export const credentialSchema = signedInSchema.extend({ server: z.string().nullable() });
export type Credential = z.infer<typeof credentialSchema>;
