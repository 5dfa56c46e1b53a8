import type { RecordKey } from "@hourfern/core/records";
import { and, eq, inArray, like, type SQL } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";

import type { Holdings, RecordStore, StoredRecord } from "../store";
import type { Database } from "./database";
import { readHoldings, readPage, STORED_RECORD, writeHoldings } from "./record-statements";
import { accounts, records } from "./schema";

/** Returns undefined if there is no account `userId`. */
async function readRows(
  db: NodePgDatabase,
  userId: string,
  keys: RecordKey[],
): Promise<Holdings | undefined> {
  const results = await readHoldings(db).execute({ userId, keys });
  if (!results[0]) return undefined;
  const { accountChangedAt, recordCount, byteCount } = results[0];
  return {
    ledger: { changedAt: accountChangedAt, recordCount, byteCount },
    rows: results.filter((result): result is typeof result & StoredRecord => result.key !== null),
  };
}

/** False, with nothing written, if the account has changed since `stored` was read. */
async function write(
  db: NodePgDatabase,
  userId: string,
  stored: Holdings,
  { ledger, rows }: Holdings,
): Promise<boolean> {
  const { rowCount } = await writeHoldings(db).execute({
    userId,
    readAt: stored.ledger.changedAt,
    ...ledger,
    keys: rows.map(({ key }) => key),
    jsonLines: rows.map(({ json }) => json).join("\n"),
    changeTimes: rows.map(({ changedAt }) => changedAt),
    sessionIds: rows.map(({ sessionId }) => sessionId),
    overtakenHashes: rows.map(({ overtakenHash }) => overtakenHash),
  });
  return rowCount === rows.length;
}

/**
 * Pushes to one account seldom meet, so the first try holds no lock between its read and its write,
 * and takes two round trips instead of five. One that is overtaken tries again under the lock.
 */
async function update<Decision extends Holdings>(
  db: NodePgDatabase,
  userId: string,
  keys: RecordKey[],
  decide: (stored: Holdings) => Decision,
): Promise<Decision | undefined> {
  const stored = await readRows(db, userId, keys);
  if (!stored) return undefined;
  const decision = decide(stored);
  if (decision.rows.length === 0 || (await write(db, userId, stored, decision))) return decision;

  // `db` is one connection, so its statements run inside the transaction.
  return db.transaction(async () => {
    await db
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, userId))
      .for("no key update");
    return update(db, userId, keys, decide);
  });
}

export function postgresRecords(database: Database): RecordStore {
  const select = (userId: string, condition: SQL): Promise<StoredRecord[]> =>
    database.run((db) =>
      db
        .select(STORED_RECORD)
        .from(records)
        .where(and(eq(records.userId, userId), condition)),
    );

  return {
    update: (userId, keys, decide) => database.run((db) => update(db, userId, keys, decide)),
    changedAfter: (userId, since, size) =>
      database.run((db) => readPage(db).execute({ userId, since, ...size })),
    read: (userId, keys) => select(userId, inArray(records.key, keys)),
    ofKind: (userId, kind) => select(userId, like(records.key, `${kind}:%`)),
    ofSession: ({ id, userId }) => select(userId, eq(records.sessionId, id)),
  };
}
