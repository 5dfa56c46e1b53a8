import { rootCause, type Log } from "@hourfern/api/log";
import { openPostgresStore } from "@hourfern/api/postgres/store";
import type { Store } from "@hourfern/api/store";

import { DEFAULT_DATABASE_URL, ensureDatabase } from "./databases";
import { createMemoryStore } from "./memory-store";

interface DevStore {
  store: Store;
  description: string;
}

/** A database that was asked for has to work. Only the default gives way to the stand-in. */
export async function openDevStore(
  askedUrl: string | undefined,
  log: Log,
  defaultUrl = DEFAULT_DATABASE_URL,
): Promise<DevStore> {
  const url = askedUrl || defaultUrl;
  try {
    const { host, pathname } = new URL(url);
    await ensureDatabase(url);
    return {
      store: await openPostgresStore(url, log),
      description: `in PostgreSQL at ${host}${pathname}`,
    };
  } catch (error) {
    const cause = rootCause(error).message;
    if (askedUrl) throw new Error(`the database at DATABASE_URL can't be used: ${cause}`);
    const description = [
      "in memory, so they are lost when you stop this command.",
      `PostgreSQL at ${new URL(url).host} can't be used: ${cause}`,
      "To keep them, start it or set DATABASE_URL.",
    ].join("\n");
    return { store: createMemoryStore(), description };
  }
}
