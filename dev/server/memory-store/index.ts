import type { SignalBus, SignalListener, Store } from "@hourfern/api/store";

import { memoryAccounts, memorySessions } from "./accounts";
import { withPromises } from "./immediate";
import { memoryRecords } from "./records";
import { memoryCodes, memoryCounters } from "./sign-in";
import { emptyTables } from "./tables";

function memorySignals(): SignalBus {
  const listeners = new Set<SignalListener>();
  return {
    publish(signal) {
      for (const listener of listeners) listener.onSignal(signal);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Stands in for PostgreSQL behind the same routes. It forgets everything when the process ends. */
export function createMemoryStore(): Store {
  const tables = emptyTables();
  return {
    accounts: withPromises<Store["accounts"]>(memoryAccounts(tables)),
    sessions: withPromises<Store["sessions"]>(memorySessions(tables)),
    codes: withPromises<Store["codes"]>(memoryCodes(tables)),
    counters: withPromises<Store["counters"]>(memoryCounters(tables)),
    records: withPromises<Store["records"]>(memoryRecords(tables)),
    signals: memorySignals(),
    ping: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
