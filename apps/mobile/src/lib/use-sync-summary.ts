import { pendingOps } from "@hourfern/core/sync";
import { MINUTE_MS } from "@hourfern/core/time";
import { useStore } from "zustand";

import type { IconName } from "@/components/Icon";
import { conditionOf, type SyncCondition } from "@/state/account/condition";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { countOf } from "./labels";
import { useFormat } from "./use-format";

export interface SyncSummary {
  condition: SyncCondition;
  icon: IconName;
  /** "Synced just now", or "Offline · 2 changes waiting". */
  line: string;
  /** "just now", or "yesterday, 17:00". */
  lastSync: string;
  waiting: number;
  problem: string | undefined;
}

const ICONS: Record<SyncCondition, IconName> = {
  local: "phone-portrait-outline",
  offline: "cloud-offline-outline",
  stuck: "alert-circle-outline",
  sending: "cloud-upload-outline",
  synced: "cloud-done-outline",
};

export function useSyncSummary(): SyncSummary {
  const { status } = useRuntime().account;
  const format = useFormat();
  const connected = useStore(status, (state) => state.connected);
  const failure = useStore(status, (state) => state.failure);
  const syncedAt = useStore(status, (state) => state.syncedAt);
  const meta = useEngineState((state) => state.local.sync);
  const now = useEngineState((state) => state.now);
  const waiting = useEngineState((state) => (state.local.sync.signedIn ? pendingOps(state) : 0));

  const condition = conditionOf(meta, { connected, failure }, waiting);
  const last = syncedAt ?? meta.lastSyncedAt ?? now;
  const lastSync = now - last < MINUTE_MS ? "just now" : format.dayTime(last, { inSentence: true });
  const backlog = waiting > 0 ? ` · ${countOf(waiting, "change")} waiting` : "";
  const lines: Record<SyncCondition, string> = {
    local: "On this device only",
    offline: `Offline${backlog}`,
    stuck: `Sync is paused${backlog}`,
    sending: "Syncing…",
    synced: `Synced ${lastSync}`,
  };
  return {
    condition,
    icon: ICONS[condition],
    line: lines[condition],
    lastSync,
    waiting,
    problem: failure?.message,
  };
}
