import { createLog } from "@hourfern/api/log";

import { openDevStore } from "../../dev/server/dev-store";
import { freePort } from "../../dev/server/ports";
import { createThrowawayDatabase } from "./throwaway-database";

const log = createLog("silent");
const unreachable = async (): Promise<string> =>
  `postgres://ada:secret@127.0.0.1:${await freePort()}/hourfern_dev`;

it("creates and migrates a database that is not there yet", async () => {
  const database = await createThrowawayDatabase();
  await database.drop();
  const { store, description } = await openDevStore(database.url, log);
  expect(description).toMatch(/^in PostgreSQL/);
  expect(await store.accounts.findOrCreate("ada@example.com")).toMatchObject({
    passwordHash: null,
  });
  await store.close();
  await database.drop();
});

it("hands in the stand-in, and says so, when the default database can't be used", async () => {
  const { store, description } = await openDevStore(undefined, log, await unreachable());
  expect(description).toMatch(/^in memory.*ECONNREFUSED.*set DATABASE_URL/s);
  expect(description).not.toContain("secret");
  await expect(store.ping()).resolves.toBeUndefined();
});

it("stops when the database that was asked for can't be used", async () => {
  await expect(openDevStore(await unreachable(), log)).rejects.toThrow(
    /DATABASE_URL.*ECONNREFUSED/,
  );
});
