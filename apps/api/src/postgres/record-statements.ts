import { and, eq, gt, lt, sql } from "drizzle-orm";

import { prepared } from "./database";
import { accounts, records } from "./schema";

const value = sql.placeholder;
const isAccount = eq(accounts.id, value("userId"));
const isOwned = eq(records.userId, value("userId"));

export const STORED_RECORD = {
  key: records.key,
  json: records.json,
  changedAt: records.changedAt,
  sessionId: records.sessionId,
  overtakenHash: records.overtakenHash,
};

/** The ledger beside each of the named records, all as of one moment. */
export const readHoldings = prepared((db) => {
  // One look-up for each key. Given the whole list, PostgreSQL may scan all of a large account.
  const row = db
    .select(STORED_RECORD)
    .from(records)
    .where(and(isOwned, eq(records.key, sql`requested_key`)))
    .limit(1)
    .as("row");
  return db
    .select({
      accountChangedAt: accounts.changedAt,
      recordCount: accounts.recordCount,
      byteCount: accounts.byteCount,
      key: row.key,
      json: row.json,
      changedAt: row.changedAt,
      sessionId: row.sessionId,
      overtakenHash: row.overtakenHash,
    })
    .from(accounts)
    .leftJoin(sql`unnest(${value("keys")}::text[]) as requested_key`, sql`true`)
    .leftJoinLateral(row, sql`true`)
    .where(isAccount)
    .prepare("read_holdings");
});

/**
 * Writes the ledger and the rows, or nothing if the ledger has moved on from `readAt`. The rows
 * come as one array per column, except `jsonLines`: an array literal would escape every quote.
 */
export const writeHoldings = prepared((db) => {
  const ledger = db.$with("ledger").as(
    db
      .update(accounts)
      .set({
        changedAt: sql`${value("changedAt")}`,
        recordCount: sql`${value("recordCount")}`,
        byteCount: sql`${value("byteCount")}`,
      })
      .where(and(isAccount, eq(accounts.changedAt, value("readAt"))))
      .returning({ id: accounts.id }),
  );
  return db
    .with(ledger)
    .insert(records)
    .select(
      sql`select * from ${ledger}, unnest(
        ${value("keys")}::text[], string_to_array(${value("jsonLines")}, chr(10)),
        ${value("changeTimes")}::bigint[], ${value("sessionIds")}::uuid[],
        ${value("overtakenHashes")}::text[])`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.key],
      set: {
        json: sql`excluded.json`,
        changedAt: sql`excluded.changed_at`,
        sessionId: sql`excluded.session_id`,
        overtakenHash: sql`excluded.overtaken_hash`,
      },
    })
    .prepare("write_holdings");
});

export const readPage = prepared((db) => {
  const bytes = sql`octet_length(${records.json})`;
  const page = db
    .select({
      json: records.json,
      changedAt: records.changedAt,
      bytesBefore: sql`sum(${bytes}) over (order by ${records.changedAt}) - ${bytes}`.as(
        "bytes_before",
      ),
    })
    .from(records)
    .where(and(isOwned, gt(records.changedAt, value("since"))))
    .orderBy(records.changedAt)
    .limit(value("rows"))
    .as("page");
  return db
    .select({ json: page.json, changedAt: page.changedAt })
    .from(page)
    .where(lt(page.bytesBefore, value("bytes")))
    .orderBy(page.changedAt)
    .prepare("read_page");
});
