import { setTimeout } from "node:timers/promises";

import { sql } from "drizzle-orm";

import type { Log } from "../log";
import type { Signal, SignalBus, SignalListener } from "../store";
import { prepared, type Database } from "./database";
import { listen } from "./listener";

const CHANNEL = "hourfern_signals";
const PAUSE_BETWEEN_BATCHES_MS = 20;

const notify = prepared((db) =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder("payloads")}::text[]) as payload`)
    .prepare("notify"),
);

/** Signals over LISTEN and NOTIFY. */
export async function openSignals(
  url: string,
  database: Database,
  log: Log,
): Promise<SignalBus & { close(): Promise<void> }> {
  const listeners = new Set<SignalListener>();
  const waiting: string[] = [];
  let sending: Promise<void> | undefined;

  // A transaction that notifies holds a lock on all others that do until it is on disk. So
  // signals go out after their push has committed, and in batches when there are many.
  async function sendWaiting(): Promise<void> {
    while (waiting.length > 0) {
      const payloads = waiting.splice(0);
      await database
        .run((db) => notify(db).execute({ payloads }))
        .catch((err: unknown) => log.warn({ err }, "Could not tell devices of a change"));
      await setTimeout(PAUSE_BETWEEN_BATCHES_MS);
    }
    sending = undefined;
  }

  function onPayload(payload: string): void {
    const signal = JSON.parse(payload) as Signal;
    for (const listener of listeners) listener.onSignal(signal);
  }

  function onListening(): void {
    for (const listener of listeners) listener.onGap();
  }

  const stopListening = await listen(url, CHANNEL, { onPayload, onListening }, log);
  return {
    publish(signal) {
      waiting.push(JSON.stringify(signal));
      sending ??= sendWaiting();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      await sending;
      await stopListening();
    },
  };
}
