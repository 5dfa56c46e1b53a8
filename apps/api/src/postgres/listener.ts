import { Client } from "pg";

import type { Log } from "../log";
import { connectionTo } from "./database";

const RECONNECT_AFTER_MS = 500;

interface Handlers {
  onPayload(payload: string): void;
  /** Runs each time a connection starts to listen. */
  onListening(): void;
}

/** Keeps a LISTEN connection open until the function that it gives is called. */
export async function listen(
  url: string,
  channel: string,
  handlers: Handlers,
  log: Log,
): Promise<() => Promise<void>> {
  let latest: Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const client = new Client(connectionTo(url));
    latest = client;
    client.on("error", (err) => log.warn({ err }, "Lost the connection that hears of changes"));
    client.on("notification", ({ payload = "" }) => handlers.onPayload(payload));
    client.once("end", reconnectSoon);
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      handlers.onListening();
    } catch {
      await client.end();
    }
  }

  function reconnectSoon(): void {
    retry = setTimeout(() => void connect(), RECONNECT_AFTER_MS);
  }

  await connect();
  return async () => {
    clearTimeout(retry);
    await latest.off("end", reconnectSoon).end();
  };
}
