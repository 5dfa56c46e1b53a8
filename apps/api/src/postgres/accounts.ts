import { eq } from "drizzle-orm";

import type { Account, AccountStore } from "../store";
import type { Database } from "./database";
import { accounts, signInCodes } from "./schema";

const ACCOUNT = {
  id: accounts.id,
  email: accounts.email,
  passwordHash: accounts.passwordHash,
  feedHash: accounts.feedHash,
};

export function postgresAccounts(database: Database): AccountStore {
  return {
    async findBy(field, value) {
      const [account] = await database.run((db) =>
        db.select(ACCOUNT).from(accounts).where(eq(accounts[field], value)),
      );
      return account;
    },
    async findOrCreate(email) {
      const [account] = await database.run((db) =>
        db
          .insert(accounts)
          .values({ email })
          .onConflictDoUpdate({ target: accounts.email, set: { email } })
          .returning(ACCOUNT),
      );
      return account as Account;
    },
    async update(id, fields) {
      await database.run((db) => db.update(accounts).set(fields).where(eq(accounts.id, id)));
    },
    erase: ({ id, email }) =>
      database.run((db) =>
        db.transaction(async (tx) => {
          await tx.delete(accounts).where(eq(accounts.id, id));
          await tx.delete(signInCodes).where(eq(signInCodes.email, email));
        }),
      ),
  };
}
