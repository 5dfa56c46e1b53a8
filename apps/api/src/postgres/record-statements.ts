import { and, eq, gt, lt, sql } from "drizzle-orm";

import { prepared } from "./database";
import { accounts, records } from "./schema";

const value = sql.placeholder;
const isOwned = eq(records.userId, value("userId"));

export const STORED_RECORD = {
  key: records.key,
  json: records.json,
  changedAt: records.changedAt,
  sessionId: records.sessionId,
  overtakenHash: records.overtakenHash,
};

export const lockLedger = prepared((db) =>
  db
    .select({ changedAt: accounts.changedAt, recordCount: accounts.recordCount, byteCount: accounts.byteCount })
    .from(accounts)
    .where(eq(accounts.id, value("userId")))
    .for("no key update")
    .prepare("lock_ledger"),
);

export const readRecords = prepared((db) =>
  db
    .select(STORED_RECORD)
    .from(records)
    .where(and(isOwned, sql`${records.key} = any(${value("keys")})`))
    .prepare("read_records"),
);

/** Writes the ledger and the rows in one round trip. The rows come as one list for each column. */
export const writeHoldings = prepared((db) => {
  const ledger = db.$with("ledger").as(
    db
      .update(accounts)
      .set({
        changedAt: sql`${value("changedAt")}`,
        recordCount: sql`${value("recordCount")}`,
        byteCount: sql`${value("byteCount")}`,
      })
      .where(eq(accounts.id, value("userId"))),
  );
  return db
    .with(ledger)
    .insert(records)
    .select(
      sql`select ${value("userId")}::uuid, * from unnest(
        ${value("keys")}::text[], ${value("jsons")}::text[],
        ${value("changeTimes")}::bigint[], ${value("sessionIds")}::uuid[],
        ${value("overtakenHashes")}::text[])`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.key],
      set: { json: sql`excluded.json`, changedAt: sql`excluded.changed_at`, sessionId: sql`excluded.session_id`, overtakenHash: sql`excluded.overtaken_hash` },
    })
    .prepare("write_holdings");
});

export const readPage = prepared((db) => {
  const bytes = sql`octet_length(${records.json})`;
  const page = db
    .select({
      json: records.json,
      changedAt: records.changedAt,
      bytesBefore: sql`sum(${bytes}) over (order by ${records.changedAt}) - ${bytes}`.as("bytes_before"),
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
