export interface SyncMeta {
  /** The account that this device's records belong to. It outlasts a sign-out that keeps them. */
  ownerId: string | null;
  email: string | null;
  /** The address of the user's own server, or null for the one in the app's config. */
  server: string | null;
  signedIn: boolean;
  /** The device was signed out without the user asking for it here. */
  sessionLost: boolean;
  /** The server's bookmark. It is sent back unchanged and never read as a time. */
  lastPulledAt: string | null;
  /** The last completed pull, by the device's clock. */
  lastSyncedAt: number | null;
  clockOffsetMs: number;
  /** The time of an export that was restored since the last pull. */
  restoredFrom: string | null;
}

export const DEFAULT_SYNC_META: SyncMeta = {
  ownerId: null,
  email: null,
  server: null,
  signedIn: false,
  sessionLost: false,
  lastPulledAt: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  restoredFrom: null,
};
