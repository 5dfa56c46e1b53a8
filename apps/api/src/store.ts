import type { ListedKind, RecordKey } from "@hourfern/core/records";

/** All of the server's state. Each method is atomic, and times are epoch milliseconds. */
export interface Store {
  accounts: AccountStore;
  sessions: SessionStore;
  codes: CodeStore;
  counters: CounterStore;
  records: RecordStore;
  signals: SignalBus;
  /** Rejects while the store can't be reached. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

/** The store can't be reached just now, and the call can be tried again. */
export class StoreUnavailableError extends Error {}

export interface Account {
  id: string;
  email: string;
  passwordHash: string | null;
  feedHash: string | null;
}

export interface AccountStore {
  findBy(field: "id" | "email" | "feedHash", value: string): Promise<Account | undefined>;
  findOrCreate(email: string): Promise<Account>;
  update(id: string, fields: Partial<Pick<Account, "passwordHash" | "feedHash">>): Promise<void>;
  /** Takes its sessions, records and sign-in code with it. */
  erase(account: Account): Promise<void>;
}

export interface Session {
  id: string;
  userId: string;
  tokenHash: string;
  deviceName: string;
  method: "code" | "password";
  createdAt: number;
  lastUsedAt: number;
}

export interface SessionStore {
  add(session: Session): Promise<void>;
  find(tokenHash: string): Promise<Session | undefined>;
  ofUser(userId: string): Promise<Session[]>;
  unusedSince(time: number): Promise<Session[]>;
  touch(id: string, now: number): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface SignInCode {
  email: string;
  codeHash: string;
  triesLeft: number;
  expiresAt: number;
}

export interface CodeStore {
  /** Replaces the address's earlier code. */
  put(code: SignInCode): Promise<void>;
  /** Uses up one try of a code that is still good, and gives its hash. */
  spendTry(email: string, now: number): Promise<string | undefined>;
  /** True for the one caller that removed the code. */
  redeem(email: string, codeHash: string): Promise<boolean>;
  removeExpired(now: number): Promise<void>;
}

export interface Allowance {
  key: string;
  max: number;
  windowMs: number;
}

export interface CounterStore {
  /** Counts one use and gives 0, or, with none left, gives the milliseconds until there is one. */
  take(allowance: Allowance, now: number): Promise<number>;
  giveBack(key: string): Promise<void>;
  reset(keys: string[]): Promise<void>;
  removeExpired(now: number): Promise<void>;
}

/** The server's own change time, in epoch microseconds. Per user it rises in commit order. */
export type ChangeTime = number;

export interface StoredRecord {
  key: RecordKey;
  /** The `{kind, record}` pair, ready to send. */
  json: string;
  changedAt: ChangeTime;
  /** Set on a record that ends with the session that wrote it. */
  sessionId: string | null;
  /** The hash of a version from a fast clock that gave way, so that a repeat of it is known. */
  overtakenHash: string | null;
}

/** An account's running totals. */
export interface Ledger {
  changedAt: ChangeTime;
  recordCount: number;
  byteCount: number;
}

export interface Holdings {
  ledger: Ledger;
  rows: StoredRecord[];
}

export interface PageSize {
  rows: number;
  /** The row that reaches this many bytes is the page's last. */
  bytes: number;
}

export interface RecordStore {
  /**
   * Gives `decide` the named records and saves what it returns, with no other write to the account
   * in between. `decide` may run twice. Gives undefined if the account is gone.
   */
  update<Decision extends Holdings>(
    userId: string,
    keys: RecordKey[],
    decide: (stored: Holdings) => Decision,
  ): Promise<Decision | undefined>;
  /** Oldest first. */
  changedAfter(
    userId: string,
    since: ChangeTime,
    size: PageSize,
  ): Promise<Pick<StoredRecord, "json" | "changedAt">[]>;
  ofKind(userId: string, kind: ListedKind): Promise<StoredRecord[]>;
  read(userId: string, keys: RecordKey[]): Promise<StoredRecord[]>;
  ofSession(session: Session): Promise<StoredRecord[]>;
}

/** Records changed at `changedAt`, or, where that is null, a session of the user has ended. */
export interface Signal {
  userId: string;
  changedAt: ChangeTime | null;
}

export interface SignalListener {
  onSignal(signal: Signal): void;
  /** Signals may have been missed. */
  onGap(): void;
}

/** Reaches the listeners of every server process. A signal is a hint, and may be lost. */
export interface SignalBus {
  publish(signal: Signal): void;
  subscribe(listener: SignalListener): () => void;
}
