import type { Mailer } from "./mail/mailer";
import type { Store } from "./store";

/** What an entry point hands to the server. */
export interface Services {
  store: Store;
  mailer: Mailer;
  /** Epoch milliseconds. */
  now: () => number;
}
