import { createLog } from "@hourfern/api/log";
import { openPostgresStore } from "@hourfern/api/postgres/store";
import type { Store } from "@hourfern/api/store";

import { createMemoryStore } from "../../dev/server/memory-store";
import { describeCodes } from "./contract/codes";
import { describeEvents } from "./contract/events";
import { describeFeed } from "./contract/feed";
import { describeIsolation } from "./contract/isolation";
import { describeMerging } from "./contract/merging";
import { describePasswords } from "./contract/passwords";
import { describePulling } from "./contract/pulling";
import { describePushing } from "./contract/pushing";
import { describeSessions } from "./contract/sessions";
import { createThrowawayDatabase } from "./throwaway-database";
import { openWorld, type World } from "./world";

async function throwawayPostgresStore(): Promise<Store> {
  const database = await createThrowawayDatabase();
  const store = await openPostgresStore(database.url, createLog("silent"));
  return { ...store, close: () => store.close().then(() => database.drop()) };
}

describe.each([
  ["PostgreSQL", throwawayPostgresStore],
  ["the in-memory stand-in", () => Promise.resolve(createMemoryStore())],
])("the API on %s", (_name, openStore) => {
  // The suites are declared before the server is open, so they get an object that is filled later.
  const world = {} as World;
  beforeAll(async () => {
    Object.assign(world, await openWorld({ store: await openStore() }));
  });
  afterAll(async () => {
    await world.close();
    await world.services.store.close();
  });

  describe("codes", () => describeCodes(world));
  describe("passwords", () => describePasswords(world));
  describe("sessions", () => describeSessions(world));
  describe("pushing", () => describePushing(world));
  describe("merging", () => describeMerging(world));
  describe("pulling", () => describePulling(world));
  describe("the event stream", () => describeEvents(world));
  describe("the calendar feed", () => describeFeed(world));
  describe("two users", () => describeIsolation(world));
});
