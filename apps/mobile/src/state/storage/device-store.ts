import type { StorageService } from "@/services/storage";

import type { Entries } from "./entries";
import { MIGRATIONS, type Migration } from "./migrations";
import { isEmpty, Pages, type Page } from "./pages";

const HEAD = "head";

/** Written with every save. */
interface Head {
  version: number;
  revision: number;
  /** The pages of this save, so that a tab one save behind reads only those. */
  written: string[];
  /** How many pages there are in all, which exposes a read that left some out. */
  pageCount: number;
}

export class NewerDataError extends Error {}

export interface DeviceStore {
  /** Everything stored, or null if it is as this store last read or wrote it. */
  load(): Promise<Entries | null>;
  /** False, with nothing written, when another writer has saved since the last `load`. */
  save(changed: Entries): Promise<boolean>;
}

export function createDeviceStore(
  storage: StorageService,
  migrations: readonly Migration[] = MIGRATIONS,
): DeviceStore {
  const version = migrations.length + 1;
  /** Unset until a read has succeeded, so that nothing is ever saved over data not seen. */
  let seen: { head: string | undefined; pages: Pages } | undefined;

  function parseHead(text: string | undefined): Head {
    if (text === undefined) return { version, revision: 0, written: [], pageCount: 0 };
    const head = JSON.parse(text) as Head;
    if (head.version > version) throw new NewerDataError();
    return head;
  }

  async function readAll(): Promise<Entries> {
    const stored = await storage.read();
    const head = stored.get(HEAD);
    stored.delete(HEAD);
    if (stored.size !== parseHead(head).pageCount) throw new Error("Stored pages are missing");
    const pages = new Pages();
    for (const [name, text] of stored) pages.put(name, JSON.parse(text) as Page);
    seen = { head, pages };
    return migrate(pages.entries(), parseHead(head).version);
  }

  async function migrate(stored: Entries, from: number): Promise<Entries> {
    if (from === version) return stored;
    const removals = [...stored.keys()].map((key) => [key, undefined] as const);
    const migrated = migrations.slice(from - 1).reduce((entries, step) => step(entries), stored);
    return (await save(new Map([...removals, ...migrated]))) ? migrated : readAll();
  }

  async function load(): Promise<Entries | null> {
    if (!seen || parseHead(seen.head).version < version) return readAll();
    const head = (await storage.read([HEAD])).get(HEAD);
    if (head === seen.head) return null;
    const { revision, written } = parseHead(head);
    if (revision !== parseHead(seen.head).revision + 1) return readAll();
    const stored = await storage.read([HEAD, ...written]);
    if (stored.get(HEAD) !== head) return readAll();
    for (const name of written) seen.pages.put(name, JSON.parse(stored.get(name) ?? "{}") as Page);
    seen.head = head;
    return seen.pages.entries();
  }

  async function save(changed: Entries): Promise<boolean> {
    if (!seen) throw new Error("Stored data has not been read");
    const pages = seen.pages.rewrittenFor(changed);
    const head = JSON.stringify({
      version,
      revision: parseHead(seen.head).revision + 1,
      written: [...pages.keys()],
      pageCount: seen.pages.countWith(pages),
    } satisfies Head);
    const values = new Map<string, string | null>([[HEAD, head]]);
    for (const [name, page] of pages) values.set(name, isEmpty(page) ? null : JSON.stringify(page));
    if (!(await storage.write(values, { key: HEAD, value: seen.head }))) return false;
    for (const [name, page] of pages) seen.pages.put(name, page);
    seen.head = head;
    return true;
  }

  return { load, save };
}
