import { z } from "zod";

export const syncMetaSchema = z.object({
  /** The account that this device's records belong to. It outlasts a sign-out that keeps them. */
  ownerId: z.string().nullable().default(null),
  email: z.string().nullable().default(null),
  /** The address of the user's own server, or null for the one in the app's config. */
  server: z.string().nullable().default(null),
  signedIn: z.boolean().default(false),
  /** The device was signed out without the user asking for it here. */
  sessionLost: z.boolean().default(false),
  /** The server's bookmark. It is sent back unchanged and never read as a time. */
  lastPulledAt: z.string().nullable().default(null),
  /** The last completed pull, by the device's clock. */
  lastSyncedAt: z.number().nullable().default(null),
  clockOffsetMs: z.number().default(0),
  /** The time of an export that was restored since the last pull. */
  restoredFrom: z.string().nullable().default(null),
});
export type SyncMeta = z.infer<typeof syncMetaSchema>;
