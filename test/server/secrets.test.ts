import { keepHouse } from "@hourfern/api/housekeeping";
import { createLog } from "@hourfern/api/log";
import { openPostgresStore } from "@hourfern/api/postgres/store";
import { DAY_MS } from "@hourfern/core/time";

import { queryOnce } from "../../dev/server/databases";
import { aTask } from "../support/builders";
import { startFeed } from "./contract/feed";
import { endpointOp, taskOp } from "./ops";
import { createThrowawayDatabase, type ThrowawayDatabase } from "./throwaway-database";
import { newEmail, openWorld, type Device, type World } from "./world";

const PASSWORD = "moss and bracken";
const TITLE = "Plan the surprise";

const logged: string[] = [];
let database: ThrowawayDatabase;
let world: World;

beforeAll(async () => {
  const log = createLog("trace", { write: (line) => logged.push(line) });
  database = await createThrowawayDatabase();
  world = await openWorld({ store: await openPostgresStore(database.url, log) }, { log });
});
afterAll(async () => {
  await world.close();
  await world.services.store.close();
  await database.drop();
});

/** Every row of every table, as XML. */
async function dump(): Promise<string> {
  const [all] = await queryOnce<{ xml: string }>(
    database.url,
    "select schema_to_xml('public', false, false, '') as xml",
  );
  return String(all?.xml);
}

/** Uses every feature that has a secret. */
async function busyUser(): Promise<{ phone: Device; secrets: RegExp }> {
  const phone = await world.signInByMail();
  await phone.call("PUT /account/password", { password: PASSWORD });
  await world.guest.call("POST /auth/password", { email: phone.email, password: `${PASSWORD}!` });
  await phone.push([taskOp(aTask({ title: TITLE })), endpointOp("of the phone")]);
  const feed = await startFeed(phone);
  await world.guest.call(feed);
  await world.guest.call(`${feed}/mistyped`);
  const code = await world.requestCode(phone.email);
  const secrets = [phone.token, PASSWORD, feed.split("/")[2], `\\b${code}\\b`];
  return { phone, secrets: new RegExp(secrets.join("|")) };
}

it("stores tokens only as hashes, and passwords and codes only as argon2id", async () => {
  const { secrets } = await busyUser();
  const rows = await dump();
  expect(rows).not.toMatch(secrets);
  expect(rows).toContain("<password_hash>$argon2id$");
  expect(rows).toContain("<code_hash>$argon2id$");
});

it("erases every row of a deleted account", async () => {
  const { phone } = await busyUser();
  expect(await dump()).toContain(phone.userId);
  await phone.call("DELETE /account");
  expect(await dump()).not.toMatch(new RegExp(`${phone.userId}|${phone.email}`));
});

it("forgets an address that never signed in, and the throttles", async () => {
  await world.requestCode(newEmail());
  world.pass(DAY_MS);
  await keepHouse(world.services);
  expect(await dump()).not.toContain("<expires_at>");
});

it("logs no secret, address or task text, even when a query fails", async () => {
  const { phone, secrets } = await busyUser();
  await phone.call("POST /sync", `{"ops": [${TITLE}`);
  await queryOnce(
    database.url,
    `alter table records add constraint refusal check (user_id <> '${phone.userId}') not valid`,
  );
  const answer = await phone.call("POST /sync", { ops: [taskOp(aTask({ title: TITLE }))] });

  expect(answer).toMatchObject({ status: 500, body: { code: "server_error" } });
  const log = logged.join("");
  expect(log).toContain("violates check constraint");
  expect(log).toContain('"route":"/feeds/:token/plan.ics"');
  expect(log).not.toMatch(secrets);
  expect(log).not.toMatch(new RegExp(`${TITLE}|${phone.email}|Failing row`));
});
