import { PassThrough, type Readable } from "node:stream";

import { CHANGE_EVENT, HEARTBEAT_MS } from "@hourfern/core/contracts";

import { ApiError } from "../http/api-error";
import type { ChangeTime, Session, Store } from "../store";
import { toCursor } from "./change-time";

export const MAX_STREAMS_PER_USER = 50;

interface Watcher {
  session: Session;
  stream: PassThrough;
}

interface EventStreams {
  open(session: Session): Readable;
  close(): void;
}

function write({ stream }: Watcher, text: string): void {
  // A device that has stopped reading has events enough waiting for it.
  if (stream.writable && !stream.writableNeedDrain) stream.write(`${text}\n\n`);
}

function announce(watcher: Watcher, changedAt: ChangeTime | null): void {
  const cursor = changedAt === null ? "unknown" : toCursor(changedAt);
  write(watcher, `event: ${CHANGE_EVENT}\ndata: ${cursor}`);
}

/** The server-sent event streams of this process. */
export function createEventStreams({ signals, sessions }: Store): EventStreams {
  const byUser = new Map<string, Set<Watcher>>();
  const everyWatcher = (): Watcher[] => [...byUser.values()].flatMap((watchers) => [...watchers]);

  /** The last event makes the device pull, and so learn that it is signed out. */
  async function endIfSignedOut(watcher: Watcher): Promise<void> {
    if (await sessions.find(watcher.session.tokenHash).catch(() => undefined)) return;
    announce(watcher, null);
    watcher.stream.end();
  }

  function catchUp(watcher: Watcher): void {
    announce(watcher, null);
    void endIfSignedOut(watcher);
  }

  const unsubscribe = signals.subscribe({
    onSignal({ userId, changedAt }) {
      for (const watcher of byUser.get(userId) ?? []) {
        if (changedAt === null) void endIfSignedOut(watcher);
        else announce(watcher, changedAt);
      }
    },
    onGap: () => everyWatcher().forEach(catchUp),
  });

  const heartbeat = setInterval(() => {
    for (const watcher of everyWatcher()) write(watcher, ": alive");
  }, HEARTBEAT_MS).unref();

  return {
    open(session) {
      const watchers = byUser.get(session.userId) ?? new Set();
      if (watchers.size >= MAX_STREAMS_PER_USER) {
        const message = "Too many devices are connected to this account.";
        throw new ApiError("throttled", message, { retryAfterSec: 60 });
      }
      const watcher = { session, stream: new PassThrough() };
      byUser.set(session.userId, watchers.add(watcher));
      watcher.stream.once("close", () => {
        watchers.delete(watcher);
        if (watchers.size === 0) byUser.delete(session.userId);
      });
      catchUp(watcher);
      return watcher.stream;
    },
    close() {
      clearInterval(heartbeat);
      unsubscribe();
      for (const { stream } of everyWatcher()) stream.destroy();
    },
  };
}
