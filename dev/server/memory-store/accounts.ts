import { randomUUID } from "node:crypto";

import type { Account, AccountStore, SessionStore } from "@hourfern/api/store";

import { removeWhere, type Tables } from "./tables";

export function memoryAccounts({ users, sessions, codes }: Tables): AccountStore {
  const findBy = (field: keyof Account, value: string): Account | undefined =>
    [...users.values()].find(({ account }) => account[field] === value)?.account;

  function create(email: string): Account {
    const account = { id: randomUUID(), email, passwordHash: null, feedHash: null };
    const ledger = { changedAt: 0, recordCount: 0, byteCount: 0 };
    users.set(account.id, { account, ledger, rows: new Map() });
    return account;
  }

  return {
    findBy: async (field, value) => findBy(field, value),
    findOrCreate: async (email) => findBy("email", email) ?? create(email),
    async update(id, fields) {
      const user = users.get(id);
      if (user) user.account = { ...user.account, ...fields };
    },
    async erase({ id, email }) {
      users.delete(id);
      codes.delete(email);
      removeWhere(sessions, ({ userId }) => userId === id);
    },
  };
}

export function memorySessions({ users, sessions }: Tables): SessionStore {
  return {
    async add(session) {
      if (users.has(session.userId)) sessions.set(session.tokenHash, session);
    },
    find: async (tokenHash) => sessions.get(tokenHash),
    ofUser: async (id) => [...sessions.values()].filter(({ userId }) => userId === id),
    unusedSince: async (time) => [...sessions.values()].filter(({ lastUsedAt }) => lastUsedAt <= time),
    async touch(id, now) {
      for (const session of sessions.values()) if (session.id === id) session.lastUsedAt = now;
    },
    async remove(id) {
      removeWhere(sessions, (session) => session.id === id);
    },
  };
}
