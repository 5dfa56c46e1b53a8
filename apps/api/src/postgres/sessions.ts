import { eq, lte, sql } from "drizzle-orm";

import type { SessionStore } from "../store";
import { prepared, type Database } from "./database";
import { sessions } from "./schema";

const findSession = prepared((db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session"),
);

export function postgresSessions(database: Database): SessionStore {
  return {
    async add(session) {
      await database.run((db) => db.insert(sessions).values(session));
    },
    async find(tokenHash) {
      const [session] = await database.run((db) => findSession(db).execute({ tokenHash }));
      return session;
    },
    ofUser: (userId) =>
      database.run((db) => db.select().from(sessions).where(eq(sessions.userId, userId))),
    unusedSince: (time) =>
      database.run((db) => db.select().from(sessions).where(lte(sessions.lastUsedAt, time))),
    async touch(id, now) {
      await database.run((db) =>
        db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, id)),
      );
    },
    async remove(id) {
      await database.run((db) => db.delete(sessions).where(eq(sessions.id, id)));
    },
  };
}
