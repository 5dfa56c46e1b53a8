import { hasUnsent } from "@hourfern/core/sync";

import type { Services } from "@/services";

import type { Engine, EngineState } from "../engine";
import { backoffMs } from "./backoff";
import { followChanges } from "./change-stream";
import type { Session } from "./session";
import type { SyncRunner, SyncState } from "./sync-runner";

/** Lets the screen answer the tap first, and gathers a burst of edits into one push. */
const EDIT_DELAY_MS = 150;
/** Behind a proxy that holds events back, a change still arrives within a minute. */
const POLL_MS = 45_000;

type TriggerServices = Pick<Services, "backend" | "clock" | "lifecycle" | "network">;

function canSync({ status, local }: EngineState): boolean {
  return status === "ready" && local.sync.signedIn;
}

/** Syncs whenever the open app has a reason to. Gives the function that stops it. */
export function keepInSync(
  engine: Engine,
  session: Session,
  { status, syncNow }: SyncRunner,
  services: TriggerServices,
): () => void {
  const { clock, lifecycle, network } = services;
  let inForeground = true;
  let failures = 0;
  /** A bookmark that was announced during a sync, which that sync may or may not reach. */
  let announced: string | undefined;
  let cancelTimer: (() => void) | undefined;
  let closeStream: (() => void) | undefined;

  function syncIn(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.after(delayMs, () => void syncNow());
  }

  function onAnnounced(bookmark: string): void {
    announced = status.getState().syncing ? bookmark : undefined;
    if (announced === undefined && bookmark !== session.meta().lastPulledAt) void syncNow();
  }

  function afterSync({ failure }: SyncState): void {
    failures = failure ? failures + 1 : 0;
    const askedFor = (failure?.retryAfterSec ?? 0) * 1000;
    if (failure) return syncIn(Math.max(askedFor, backoffMs(failures, clock.now())));
    syncIn(hasUnsent(engine.store.getState()) ? EDIT_DELAY_MS : POLL_MS);
    if (announced !== undefined) onAnnounced(announced);
  }

  function disconnect(): void {
    cancelTimer?.();
    closeStream?.();
  }

  function reconnect(): void {
    disconnect();
    if (!canSync(engine.store.getState())) return;
    if (inForeground) closeStream = followChanges(session, services, onAnnounced);
    void syncNow();
  }

  const stops = [
    disconnect,
    engine.store.subscribe((state, before) => {
      if (canSync(state) !== canSync(before)) return reconnect();
      const isEdited = state.records !== before.records || state.outbox !== before.outbox;
      if (isEdited && !status.getState().syncing && hasUnsent(state)) syncIn(EDIT_DELAY_MS);
    }),
    status.subscribe((state, before) => {
      if (before.syncing && !state.syncing) afterSync(state);
      if (state.connected && !before.connected) reconnect();
    }),
    network.watch((connected) => status.setState({ connected })),
    // A browser gives a site only six connections, so hidden tabs give theirs up and poll.
    lifecycle.onPause(() => {
      inForeground = false;
      closeStream?.();
      // A phone stops timers in the background, so an edit of a moment ago goes out now.
      if (hasUnsent(engine.store.getState())) void syncNow();
    }),
    lifecycle.onResume(() => {
      inForeground = true;
      reconnect();
    }),
  ];
  reconnect();
  return () => stops.forEach((stop) => stop());
}
