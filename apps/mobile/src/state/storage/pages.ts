import { isRecordList, type Entries } from "./entries";

type Page = readonly { id: string; value: unknown }[];

/**
 * Small batches of one group's entries, by names such as "task#0". A save rewrites only the pages that
 * it touches, and a start reads hundreds of values rather than tens of thousands. One value per record
 * would not do on iOS, which keeps all small values in one file and rewrites it for each save.
 */
export type Pages = Map<string, Page>;

const ENTRIES_PER_PAGE = 32;

/** A month of a full calendar is large, and Android can't read a value over 2 MB back. */
function getCapacity(group: string): number {
  return group.endsWith("busyMonth") ? 1 : ENTRIES_PER_PAGE;
}

function getGroup(pageName: string): string {
  return pageName.slice(0, pageName.indexOf("#"));
}

/** Records are stored as an array, which parses twice as fast as an object with a key for each. */
export function serializePage(name: string, page: Page): string {
  return JSON.stringify(
    isRecordList(getGroup(name))
      ? page.map(({ value }) => value)
      : Object.fromEntries(page.map(({ id, value }) => [id, value])),
  );
}

export function parsePage(name: string, json: string): Page {
  const stored = JSON.parse(json) as Record<string, { id: string }>;
  return isRecordList(getGroup(name))
    ? Object.values(stored).map((value) => ({ id: value.id, value }))
    : Object.entries(stored).map(([id, value]) => ({ id, value }));
}

export function collectEntries(pages: Pages): Entries {
  const entries: Entries = new Map();
  for (const [name, page] of pages) {
    const values = entries.get(getGroup(name)) ?? new Map<string, unknown>();
    page.forEach(({ id, value }) => values.set(id, value));
    entries.set(getGroup(name), values);
  }
  return entries;
}

/** `pages` with the `replacements` in, and without empty pages. */
export function replacePages(pages: Pages, replacements: Pages): Pages {
  const result = new Map(pages);
  for (const [name, page] of replacements) {
    if (page.length === 0) result.delete(name);
    else result.set(name, page);
  }
  return result;
}

function rewriteGroup(pages: Pages, group: string, changes: ReadonlyMap<string, unknown>): Pages {
  const rewritten: Pages = new Map();
  const additions = new Map(changes);
  const prefix = `${group}#`;
  let lastIndex = 0;

  pages.forEach((page, name) => {
    if (!name.startsWith(prefix)) return;
    lastIndex = Math.max(lastIndex, Number(name.slice(prefix.length)));
    if (!page.some(({ id }) => changes.has(id))) return;
    for (const { id } of page) additions.delete(id);
    const updatedPage = page
      .map(({ id, value }) => ({ id, value: changes.has(id) ? changes.get(id) : value }))
      .filter(({ value }) => value !== undefined);
    rewritten.set(name, updatedPage);
  });

  const getLastPage = (): Page =>
    rewritten.get(prefix + lastIndex) ?? pages.get(prefix + lastIndex) ?? [];
  for (const [id, value] of additions) {
    if (value === undefined) continue;
    if (getLastPage().length >= getCapacity(group)) lastIndex++;
    rewritten.set(prefix + lastIndex, [...getLastPage(), { id, value }]);
  }
  return rewritten;
}

/** The new content of each page that `changes` affect. The value undefined removes an entry. */
export function rewritePages(pages: Pages, changes: Entries): Pages {
  return new Map(
    [...changes].flatMap(([group, values]) => [...rewriteGroup(pages, group, values)]),
  );
}
