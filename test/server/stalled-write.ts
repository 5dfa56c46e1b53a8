import { Client } from "pg";

import { queryOnce } from "../../dev/server/databases";

interface StalledWrite {
  /** Resolves once a push has written the rows before the locked one, and is waiting for it. */
  reached(): Promise<void>;
  /** Ends every other connection to this database, as a PostgreSQL that shuts down does. */
  terminateBackends(): Promise<void>;
  release(): Promise<void>;
}

/** Locks a stored task, so that a push that changes it stops in the middle of its write. */
export async function stallWriteOf(databaseUrl: string, taskId: string): Promise<StalledWrite> {
  const holder = new Client(databaseUrl);
  await holder.connect();
  await holder.query("begin");
  await holder.query("select from records where key = $1 for update", [`task:${taskId}`]);
  const ours = "from pg_stat_activity where datname = current_database() and usename = user";

  return {
    async reached() {
      let waiting: unknown[] = [];
      while (waiting.length === 0)
        waiting = await queryOnce(databaseUrl, `select ${ours} and wait_event_type = 'Lock'`);
    },
    async terminateBackends() {
      await holder.query(`select pg_terminate_backend(pid) ${ours} and pid <> pg_backend_pid()`);
    },
    release: () => holder.end(),
  };
}
