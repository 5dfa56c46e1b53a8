import type { StorageService } from "@/services/storage";

import type { Entries } from "./entries";
import { MIGRATIONS, type Migration } from "./migrations";
import {
  collectEntries,
  parsePage,
  replacePages,
  rewritePages,
  serializePage,
  type Pages,
} from "./pages";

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

/** The changes that turn `previous` into `next`. */
function getReplacement(previous: Entries, next: Entries): Entries {
  const changes = new Map(next);
  for (const [group, values] of previous) {
    const removals = [...values.keys()].map((id) => [id, undefined] as const);
    changes.set(group, new Map([...removals, ...(next.get(group) ?? [])]));
  }
  return changes;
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
    const pages = new Map([...stored].map(([name, json]) => [name, parsePage(name, json)]));
    seen = { head, pages };
    return migrate(collectEntries(pages), parseHead(head).version);
  }

  async function migrate(stored: Entries, from: number): Promise<Entries> {
    if (from === version) return stored;
    const migrated = migrations.slice(from - 1).reduce((entries, step) => step(entries), stored);
    return (await save(getReplacement(stored, migrated))) ? migrated : readAll();
  }

  async function load(): Promise<Entries | null> {
    if (!seen || parseHead(seen.head).version < version) return readAll();
    const head = (await storage.read([HEAD])).get(HEAD);
    if (head === seen.head) return null;
    const { revision, written } = parseHead(head);
    if (revision !== parseHead(seen.head).revision + 1) return readAll();
    const stored = await storage.read([HEAD, ...written]);
    if (stored.get(HEAD) !== head) return readAll();
    const writtenPages = new Map(
      written.map((name) => [name, parsePage(name, stored.get(name) ?? "[]")]),
    );
    seen = { head, pages: replacePages(seen.pages, writtenPages) };
    return collectEntries(seen.pages);
  }

  async function save(changed: Entries): Promise<boolean> {
    if (!seen) throw new Error("Stored data has not been read");
    const writtenPages = rewritePages(seen.pages, changed);
    const pages = replacePages(seen.pages, writtenPages);
    const head = JSON.stringify({
      version,
      revision: parseHead(seen.head).revision + 1,
      written: [...writtenPages.keys()],
      pageCount: pages.size,
    } satisfies Head);
    const values = new Map<string, string | null>([[HEAD, head]]);
    for (const [name, page] of writtenPages) {
      values.set(name, page.length === 0 ? null : serializePage(name, page));
    }
    if (!(await storage.write(values, { key: HEAD, value: seen.head }))) return false;
    seen = { head, pages };
    return true;
  }

  return { load, save };
}
