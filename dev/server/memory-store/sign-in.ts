import type { CodeStore, CounterStore } from "@hourfern/api/store";

import type { Immediate } from "./immediate";
import { removeWhere, type Tables } from "./tables";

export function memoryCodes({ codes }: Tables): Immediate<CodeStore> {
  return {
    put(code) {
      codes.set(code.email, code);
    },
    spendTry(email, now) {
      const code = codes.get(email);
      if (!code || code.triesLeft === 0 || code.expiresAt <= now) return undefined;
      code.triesLeft--;
      return code.codeHash;
    },
    redeem: (email, codeHash) => codes.get(email)?.codeHash === codeHash && codes.delete(email),
    removeExpired(now) {
      removeWhere(codes, ({ expiresAt }) => expiresAt <= now);
    },
  };
}

export function memoryCounters({ counters }: Tables): Immediate<CounterStore> {
  return {
    take({ key, max, windowMs }, now) {
      const counter = counters.get(key);
      if (!counter || counter.expiresAt <= now || counter.count === 0) {
        counters.set(key, { count: 1, expiresAt: now + windowMs });
        return 0;
      }
      if (counter.count >= max) return counter.expiresAt - now;
      counter.count++;
      return 0;
    },
    giveBack(key) {
      const counter = counters.get(key);
      if (counter?.count) counter.count--;
    },
    reset(keys) {
      for (const key of keys) counters.delete(key);
    },
    removeExpired(now) {
      removeWhere(counters, ({ expiresAt }) => expiresAt <= now);
    },
  };
}
