import { connectionTo } from "@hourfern/api/postgres/database";
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from "pg";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/hourfern_dev";
const NO_SUCH_DATABASE = "3D000";

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export async function queryOnce<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(connectionTo(url));
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** `url` if its database exists, and otherwise the same server's `postgres` database. */
export async function existingDatabase(url: string): Promise<string> {
  try {
    await queryOnce(url, "select 1");
    return url;
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    return withDatabaseName(url, "postgres");
  }
}

export async function createDatabase(throughUrl: string, name: string): Promise<void> {
  await queryOnce(throughUrl, `create database ${escapeIdentifier(name)}`);
}

export async function ensureDatabase(url: string): Promise<void> {
  const existing = await existingDatabase(url);
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (existing !== url) await createDatabase(existing, name);
}
