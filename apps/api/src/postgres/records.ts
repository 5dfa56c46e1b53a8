import { and, eq, like } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";

import type { Holdings, RecordStore } from "../store";
import type { Database } from "./database";
import { lockLedger, readPage, readRecords, STORED_RECORD, writeHoldings } from "./record-statements";
import { records } from "./schema";

async function write(db: NodePgDatabase, userId: string, { ledger, rows }: Holdings): Promise<void> {
  await writeHoldings(db).execute({
    userId,
    ...ledger,
    keys: rows.map(({ key }) => key),
    jsons: rows.map(({ json }) => json),
    changeTimes: rows.map(({ changedAt }) => changedAt),
    sessionIds: rows.map(({ sessionId }) => sessionId),
    overtakenHashes: rows.map(({ overtakenHash }) => overtakenHash),
  });
}

export function postgresRecords(database: Database): RecordStore {
  return {
    update: (userId, keys, decide) =>
      database.run((db) =>
        // `db` is one connection, so its statements run inside the transaction.
        db.transaction(async () => {
          const [ledger] = await lockLedger(db).execute({ userId });
          if (!ledger) return undefined;
          const decision = decide({ ledger, rows: await readRecords(db).execute({ userId, keys }) });
          if (decision.rows.length > 0) await write(db, userId, decision);
          return decision;
        }),
      ),
    changedAfter: (userId, since, size) =>
      database.run((db) => readPage(db).execute({ userId, since, ...size })),
    read: (userId, keys) => database.run((db) => readRecords(db).execute({ userId, keys })),
    ofKind: (userId, kind) =>
      database.run((db) =>
        db.select(STORED_RECORD).from(records).where(and(eq(records.userId, userId), like(records.key, `${kind}:%`)))),
    ofSession: ({ id }) =>
      database.run((db) => db.select(STORED_RECORD).from(records).where(eq(records.sessionId, id))),
  };
}
