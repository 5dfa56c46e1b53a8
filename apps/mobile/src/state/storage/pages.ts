import { groupOf, type Entries } from "./entries";

export type Page = Record<string, unknown>;

export function isEmpty(page: Page): boolean {
  return Object.keys(page).length === 0;
}

const ENTRIES_PER_PAGE = 32;

/** A month of a full calendar is large, and Android can't read a value over 2 MB back. */
function capacityOf(group: string): number {
  return group.endsWith("busyMonth") ? 1 : ENTRIES_PER_PAGE;
}

/**
 * The stored entries, packed into small pages. A save rewrites only the pages that it touches, and
 * a start reads hundreds of values rather than tens of thousands. One value per record would not
 * do on iOS, which keeps all small values in one file and rewrites it for each save.
 */
export class Pages {
  private readonly pages = new Map<string, Page>();
  private readonly pageOfEntry = new Map<string, string>();
  private readonly lastPageOfGroup = new Map<string, number>();

  /** Notes what a stored page now holds. */
  put(name: string, page: Page): void {
    for (const key of Object.keys(this.pages.get(name) ?? {})) this.pageOfEntry.delete(key);
    for (const key of Object.keys(page)) this.pageOfEntry.set(key, name);
    if (isEmpty(page)) this.pages.delete(name);
    else this.pages.set(name, page);
    const [group = "", number] = name.split("#");
    this.lastPageOfGroup.set(group, Math.max(Number(number), this.lastPageOfGroup.get(group) ?? 0));
  }

  /** How many pages there will be once `rewritten` is stored. */
  countWith(rewritten: ReadonlyMap<string, Page>): number {
    let count = this.pages.size;
    for (const [name, page] of rewritten) {
      count += Number(!isEmpty(page)) - Number(this.pages.has(name));
    }
    return count;
  }

  entries(): Entries {
    const entries: Entries = new Map();
    for (const page of this.pages.values()) {
      for (const key of Object.keys(page)) entries.set(key, page[key]);
    }
    return entries;
  }

  /** The pages to store for these entries, where undefined removes one. Nothing is noted yet. */
  rewrittenFor(changed: Entries): Map<string, Page> {
    const rewritten = new Map<string, Page>();
    const lastPages = new Map(this.lastPageOfGroup);
    const sizeOf = (name: string): number =>
      Object.keys(rewritten.get(name) ?? this.pages.get(name) ?? {}).length;

    const pageWithRoom = (group: string): string => {
      let number = lastPages.get(group) ?? 0;
      if (sizeOf(`${group}#${number}`) >= capacityOf(group)) lastPages.set(group, ++number);
      return `${group}#${number}`;
    };

    for (const [key, value] of changed) {
      const home = this.pageOfEntry.get(key);
      if (home === undefined && value === undefined) continue;
      const name = home ?? pageWithRoom(groupOf(key));
      const page = rewritten.get(name) ?? { ...this.pages.get(name) };
      if (value === undefined) delete page[key];
      else page[key] = value;
      rewritten.set(name, page);
    }
    return rewritten;
  }
}
