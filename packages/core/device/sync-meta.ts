import { z } from "zod";

export const syncMetaSchema = z.object({
  /** The account that this device's records belong to. It outlasts a sign-out that keeps them. */
  ownerId: z.string().nullable().default(null),
  signedIn: z.boolean().default(false),
  lastPulledAt: z.string().nullable().default(null),
  clockOffsetMs: z.number().default(0),
});
export type SyncMeta = z.infer<typeof syncMetaSchema>;
