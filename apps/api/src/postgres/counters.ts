import { and, eq, gt, inArray, lt, lte, or, sql } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";

import type { Allowance, CounterStore } from "../store";
import type { Database } from "./database";
import { counters } from "./schema";

async function take(
  db: NodePgDatabase,
  { key, max, windowMs }: Allowance,
  now: number,
): Promise<number> {
  const startsAnew = or(lte(counters.expiresAt, now), eq(counters.count, 0));
  const { rowCount } = await db
    .insert(counters)
    .values({ key, count: 1, expiresAt: now + windowMs })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        count: sql`case when ${startsAnew} then 1 else ${counters.count} + 1 end`,
        expiresAt: sql`case when ${startsAnew} then excluded.expires_at else ${counters.expiresAt} end`,
      },
      setWhere: or(startsAnew, lt(counters.count, max)),
    });
  if (rowCount === 1) return 0;
  const [full] = await db.select().from(counters).where(eq(counters.key, key));
  return Math.max(1, (full?.expiresAt ?? now) - now);
}

export function postgresCounters(database: Database): CounterStore {
  return {
    take: (allowance, now) => database.run((db) => take(db, allowance, now)),
    async giveBack(key) {
      await database.run((db) =>
        db
          .update(counters)
          .set({ count: sql`${counters.count} - 1` })
          .where(and(eq(counters.key, key), gt(counters.count, 0))),
      );
    },
    async reset(keys) {
      await database.run((db) => db.delete(counters).where(inArray(counters.key, keys)));
    },
    async removeExpired(now) {
      await database.run((db) => db.delete(counters).where(lte(counters.expiresAt, now)));
    },
  };
}
