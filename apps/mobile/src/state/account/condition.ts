import type { SyncMeta } from "@hourfern/core/device";

import type { FailureCode } from "./account-error";
import type { SyncState } from "./sync-runner";

/** "stuck" means that the connection works and something else is in the way. */
export type SyncCondition = "local" | "offline" | "stuck" | "sending" | "synced";

const OUT_OF_REACH: readonly FailureCode[] = ["unreachable", "unavailable", "server_error"];

export function conditionOf(
  { signedIn }: Pick<SyncMeta, "signedIn">,
  { connected, failure }: Pick<SyncState, "connected" | "failure">,
  waiting: number,
): SyncCondition {
  if (!connected) return "offline";
  if (!signedIn) return "local";
  if (failure) return OUT_OF_REACH.includes(failure.code) ? "offline" : "stuck";
  return waiting > 0 ? "sending" : "synced";
}
