import { randomUUID } from "node:crypto";

import type { Account, AccountStore, SessionStore } from "@hourfern/api/store";

import type { Immediate } from "./immediate";
import { removeWhere, type Tables } from "./tables";

export function memoryAccounts({ users, sessions, codes }: Tables): Immediate<AccountStore> {
  const findBy = (field: keyof Account, value: string): Account | undefined =>
    [...users.values()].find(({ account }) => account[field] === value)?.account;

  function create(email: string): Account {
    const account = { id: randomUUID(), email, passwordHash: null, feedHash: null };
    const ledger = { changedAt: 0, recordCount: 0, byteCount: 0 };
    users.set(account.id, { account, ledger, rows: new Map() });
    return account;
  }

  return {
    findBy: (field, value) => findBy(field, value),
    findOrCreate: (email) => findBy("email", email) ?? create(email),
    update(id, fields) {
      const user = users.get(id);
      if (user) user.account = { ...user.account, ...fields };
    },
    erase({ id, email }) {
      users.delete(id);
      codes.delete(email);
      removeWhere(sessions, ({ userId }) => userId === id);
    },
  };
}

export function memorySessions({ users, sessions }: Tables): Immediate<SessionStore> {
  return {
    add(session) {
      if (users.has(session.userId)) sessions.set(session.tokenHash, session);
    },
    find: (tokenHash) => sessions.get(tokenHash),
    ofUser: (id) => [...sessions.values()].filter(({ userId }) => userId === id),
    unusedSince: (time) => [...sessions.values()].filter(({ lastUsedAt }) => lastUsedAt <= time),
    touch(id, now) {
      for (const session of sessions.values()) if (session.id === id) session.lastUsedAt = now;
    },
    remove(id) {
      removeWhere(sessions, (session) => session.id === id);
    },
  };
}
