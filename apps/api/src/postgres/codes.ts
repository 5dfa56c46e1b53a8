import { and, eq, gt, lte, sql } from "drizzle-orm";

import type { CodeStore } from "../store";
import type { Database } from "./database";
import { signInCodes as codes } from "./schema";

export function postgresCodes(database: Database): CodeStore {
  return {
    async put(code) {
      await database.run((db) =>
        db.insert(codes).values(code).onConflictDoUpdate({ target: codes.email, set: code }),
      );
    },
    async spendTry(email, now) {
      const [code] = await database.run((db) =>
        db
          .update(codes)
          .set({ triesLeft: sql`${codes.triesLeft} - 1` })
          .where(and(eq(codes.email, email), gt(codes.triesLeft, 0), gt(codes.expiresAt, now)))
          .returning(),
      );
      return code?.codeHash;
    },
    async redeem(email, codeHash) {
      const { rowCount } = await database.run((db) =>
        db.delete(codes).where(and(eq(codes.email, email), eq(codes.codeHash, codeHash))),
      );
      return rowCount === 1;
    },
    async removeExpired(now) {
      await database.run((db) => db.delete(codes).where(lte(codes.expiresAt, now)));
    },
  };
}
