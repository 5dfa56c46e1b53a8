import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { DatabaseError, Pool, type ClientConfig, type PoolClient } from "pg";

import type { Log } from "../log";
import { StoreUnavailableError } from "../store";

const POOL_SIZE = 10;
const QUERY_TIMEOUT_MS = 30_000;
/** Frees an account's lock if the process that holds it hangs or loses its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;
/** The SQLSTATE classes of a lost connection, exhausted resources and a shutdown. */
const OUTAGE_CODE = /^(08|53|57)/;

export interface Database {
  /** Runs `work` on one connection. A connection always comes with the same `db`. */
  run<Result>(work: (db: NodePgDatabase) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function connectionTo(url: string): ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  return !(error.cause instanceof DatabaseError) || OUTAGE_CODE.test(error.cause.code ?? "");
}

function unavailable(cause: unknown): never {
  throw new StoreUnavailableError("PostgreSQL can't be reached", { cause });
}

export function openDatabase(url: string, log: Log): Database {
  const pool = new Pool({
    ...connectionTo(url),
    max: POOL_SIZE,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An unheard error event would end the process. The pool repeats those of its idle clients.
  pool.on("connect", (client) => {
    client.on("error", (err) => log.warn({ err }, "Lost a database connection"));
  });
  pool.on("error", () => undefined);
  const dbOf = new WeakMap<PoolClient, NodePgDatabase>();

  return {
    async run(work) {
      const client = await pool.connect().catch(unavailable);
      const db = dbOf.get(client) ?? drizzle(client);
      dbOf.set(client, db);
      let isBroken = false;
      try {
        return await work(db);
      } catch (error) {
        isBroken = isOutage(error);
        if (isBroken) unavailable(error);
        throw error;
      } finally {
        client.release(isBroken);
      }
    },
    close: () => pool.end(),
  };
}

/** Builds statements once for each connection, so that a busy route neither builds nor plans SQL. */
export function prepared<Statements>(
  build: (db: NodePgDatabase) => Statements,
): (db: NodePgDatabase) => Statements {
  const built = new WeakMap<NodePgDatabase, Statements>();
  return (db) => {
    const statements = built.get(db) ?? build(db);
    built.set(db, statements);
    return statements;
  };
}
