import { randomBytes } from "node:crypto";

import { rootCause } from "@hourfern/api/log";

import {
  createDatabase,
  DEFAULT_DATABASE_URL,
  existingDatabase,
  queryOnce,
  withDatabaseName,
} from "../../dev/server/databases";

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `hourfern_test_${randomBytes(6).toString("hex")}`;
  try {
    const serverUrl = await existingDatabase(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
    await createDatabase(serverUrl, name);
    return {
      url: withDatabaseName(serverUrl, name),
      async drop() {
        await queryOnce(serverUrl, `drop database ${name} with (force)`);
      },
    };
  } catch (cause) {
    throw new Error(
      `These tests need PostgreSQL, and could not create a database: ${rootCause(cause).message}\n` +
        "Start one on localhost:5432 with the user and password postgres, or set DATABASE_URL " +
        "to a server on which your user may create databases.",
      { cause },
    );
  }
}
