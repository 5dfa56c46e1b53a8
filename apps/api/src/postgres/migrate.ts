import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client } from "pg";

import { MIGRATIONS_DIR } from "../paths";
import { connectionTo } from "./database";

export async function migrateDatabase(url: string): Promise<void> {
  const client = new Client(connectionTo(url));
  await client.connect();
  try {
    const db = drizzle(client);
    // Processes that start together take turns. The lock ends with the connection.
    await db.execute(sql`select pg_advisory_lock(hashtext('hourfern migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}
