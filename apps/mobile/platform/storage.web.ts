import { openDB, type IDBPDatabase } from "idb";

import type { StorageService } from "@/services/storage";

const DATABASE = "hourfern";
const STORE = "entries";

type Database = IDBPDatabase<{ [STORE]: { key: string; value: string } }>;

export function createStorage(): StorageService {
  const tabs = new BroadcastChannel(DATABASE);
  let connection: Promise<Database> | undefined;

  // Browsers may close an idle connection, so a failed call resets `connection` for the next one.
  async function withDatabase<T>(work: (database: Database) => Promise<T>): Promise<T> {
    connection ??= openDB(DATABASE, 1, {
      upgrade: (database) => database.createObjectStore(STORE),
      terminated: () => (connection = undefined),
    });
    try {
      return await work(await connection);
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  // Opening now overlaps with the rest of start-up. The first read reports a failure.
  withDatabase(() => Promise.resolve()).catch(() => undefined);

  return {
    read: (requestedKeys) =>
      withDatabase(async (database) => {
        const { store } = database.transaction(STORE);
        const [keys, values] = await Promise.all([
          requestedKeys ?? store.getAllKeys(),
          requestedKeys ? Promise.all(requestedKeys.map((key) => store.get(key))) : store.getAll(),
        ]);
        const found = new Map<string, string>();
        keys.forEach((key, index) => {
          const value = values[index];
          if (value !== undefined) found.set(key, value);
        });
        return found;
      }),

    write: (entries, guard) =>
      withDatabase(async (database) => {
        const { store, done } = database.transaction(STORE, "readwrite");
        if ((await store.get(guard.key)) !== guard.value) return false;
        const writes = [...entries].map(([key, value]) =>
          value === null ? store.delete(key) : store.put(value, key),
        );
        await Promise.all([...writes, done]);
        tabs.postMessage("written");
        return true;
      }),

    onForeignWrite: (listener) => tabs.addEventListener("message", listener),
  };
}
