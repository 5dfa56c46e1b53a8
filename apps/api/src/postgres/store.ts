import { sql } from "drizzle-orm";

import type { Log } from "../log";
import type { Store } from "../store";
import { postgresAccounts } from "./accounts";
import { postgresCodes } from "./codes";
import { postgresCounters } from "./counters";
import { openDatabase } from "./database";
import { migrateDatabase } from "./migrate";
import { postgresRecords } from "./records";
import { postgresSessions } from "./sessions";
import { openSignals } from "./signals";

/** Migrates the database, and rejects if it can't be used. */
export async function openPostgresStore(url: string, log: Log): Promise<Store> {
  await migrateDatabase(url);
  const database = openDatabase(url, log);
  const signals = await openSignals(url, database, log);
  return {
    accounts: postgresAccounts(database),
    sessions: postgresSessions(database),
    codes: postgresCodes(database),
    counters: postgresCounters(database),
    records: postgresRecords(database),
    signals,
    async ping() {
      await database.run((db) => db.execute(sql`select 1`));
    },
    async close() {
      await signals.close();
      await database.close();
    },
  };
}
