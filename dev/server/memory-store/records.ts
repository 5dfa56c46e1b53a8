import type { RecordStore, StoredRecord } from "@hourfern/api/store";

import type { Immediate } from "./immediate";
import type { Tables } from "./tables";

export function memoryRecords({ users }: Tables): Immediate<RecordStore> {
  const allOf = (userId: string): StoredRecord[] => [...(users.get(userId)?.rows.values() ?? [])];
  const read = (userId: string, keys: string[]): StoredRecord[] =>
    [...new Set(keys)].flatMap((key) => users.get(userId)?.rows.get(key) ?? []);

  return {
    update(userId, keys, decide) {
      const user = users.get(userId);
      if (!user) return undefined;
      const decision = decide({ ledger: user.ledger, rows: read(userId, keys) });
      user.ledger = decision.ledger;
      for (const row of [...decision.rows].sort((one, other) => one.changedAt - other.changedAt)) {
        user.rows.delete(row.key);
        user.rows.set(row.key, row);
      }
      return decision;
    },
    changedAfter(userId, since, size) {
      const page: StoredRecord[] = [];
      let bytes = 0;
      for (const row of allOf(userId).filter(({ changedAt }) => changedAt > since)) {
        if (page.length === size.rows || bytes >= size.bytes) break;
        page.push(row);
        bytes += Buffer.byteLength(row.json);
      }
      return page;
    },
    read: (userId, keys) => read(userId, keys),
    ofKind: (userId, kind) => allOf(userId).filter(({ key }) => key.startsWith(`${kind}:`)),
    ofSession: ({ id, userId }) => allOf(userId).filter(({ sessionId }) => sessionId === id),
  };
}
