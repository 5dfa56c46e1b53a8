import type { Account, Ledger, Session, SignInCode, StoredRecord } from "@hourfern/api/store";

export interface Tables {
  /** By user id. Each user's rows are kept in change order. */
  users: Map<string, { account: Account; ledger: Ledger; rows: Map<string, StoredRecord> }>;
  /** By token hash. */
  sessions: Map<string, Session>;
  /** By email address. */
  codes: Map<string, SignInCode>;
  counters: Map<string, { count: number; expiresAt: number }>;
}

export function emptyTables(): Tables {
  return { users: new Map(), sessions: new Map(), codes: new Map(), counters: new Map() };
}

export function removeWhere<Row>(table: Map<string, Row>, matches: (row: Row) => boolean): void {
  for (const [key, row] of table) if (matches(row)) table.delete(key);
}
