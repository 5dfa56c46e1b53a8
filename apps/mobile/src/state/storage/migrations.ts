import type { Entries } from "./entries";

/** Turns the entries of one format version into those of the next. */
export type Migration = (entries: Entries) => Entries;

/** Append only. The first leads from version 1 to 2, and the last to the current version. */
export const MIGRATIONS: readonly Migration[] = [];
