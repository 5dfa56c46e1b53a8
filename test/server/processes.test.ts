import type { Mail } from "@hourfern/api/mail/mailer";
import type { SignedIn } from "@hourfern/core/contracts";

import { startMailCatcher, type MailCatcher } from "../../dev/server/mail-catcher";
import { aTask } from "../support/builders";
import { createClient, succeeded, tasksIn, type Client } from "./client";
import { startDatabaseProxy, type DatabaseProxy } from "./database-proxy";
import { latestCode } from "./mailbox";
import { taskOp } from "./ops";
import { SOURCE, startServerProcess, type ServerProcess } from "./server-process";
import { stallWriteOf } from "./stalled-write";
import { createThrowawayDatabase, type ThrowawayDatabase } from "./throwaway-database";
import { newEmail, times } from "./world";

const mails: Mail[] = [];
let database: ThrowawayDatabase;
let proxy: DatabaseProxy;
let catcher: MailCatcher;
let first: ServerProcess;
let second: ServerProcess;

const startServer = (): Promise<ServerProcess> =>
  startServerProcess(SOURCE, { DATABASE_URL: proxy.url, SMTP_URL: catcher.smtpUrl });

beforeAll(async () => {
  database = await createThrowawayDatabase();
  proxy = await startDatabaseProxy(database.url);
  catcher = await startMailCatcher((mail) => mails.push(mail));
  // Both meet the empty database at once, and have to take turns at migrating it.
  [first, second] = await Promise.all([startServer(), startServer()]);
});
afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), catcher.close()]);
  proxy.cut();
  await database.drop();
});

/** Asks one process for the code, and gives it to the other. */
async function signIn(): Promise<(server: ServerProcess) => Client> {
  const email = newEmail();
  await succeeded(createClient(first.url).call("POST /auth/code/request", { email }));
  const body = { email, code: latestCode(mails, email) };
  const { token } = await succeeded(
    createClient(second.url).call<SignedIn>("POST /auth/code/verify", body),
  );
  return ({ url }) => createClient(url).as(token);
}

/** A push of 100 changes to the first process, stopped after it has written 99. */
async function halfDonePush() {
  const on = await signIn();
  const saved = aTask();
  await on(first).push([taskOp(saved)]);
  const { pulledAt } = await on(first).pull();
  const ops = [...times(99, () => taskOp(aTask())), taskOp(saved, { deleted: true })];
  const stall = await stallWriteOf(database.url, saved.id);
  const outcome = on(first)
    .call("POST /sync", { ops })
    .then(
      ({ status }) => status,
      () => "no answer",
    );
  await stall.reached();

  async function expectRetryToSaveAll(): Promise<void> {
    // A push that was never confirmed is saved whole or not at all.
    expect([0, 100]).toContain((await on(first).pull(pulledAt)).changes.length);
    await on(first).push(ops);
    expect(tasksIn(await on(second).pull(pulledAt))).toHaveLength(100);
  }
  return { on, stall, outcome, expectRetryToSaveAll };
}

describe("two server processes on one database", () => {
  it("tell each other's devices of a change and of a deleted account", async () => {
    const on = await signIn();
    const watch = await on(second).watch();
    await on(first).push([taskOp(aTask({ title: "Water the fern" }))]);
    const cursor = await watch.next();
    expect(await on(second).pull()).toMatchObject({
      pulledAt: cursor,
      changes: [{ record: { title: "Water the fern" } }],
    });

    await on(first).call("DELETE /account");
    expect([await watch.next(), await watch.next()]).toEqual(["unknown", undefined]);
    expect((await on(second).call("GET /sync")).status).toBe(401);
  });

  it("deliver change events again after a database outage", async () => {
    const createClientFor = await signIn();
    const eventStream = await createClientFor(second).watch();
    await createClientFor(second).pull();
    proxy.cut();
    await proxy.restore();
    expect(await eventStream.next()).toBe("unknown");

    await createClientFor(first).push([taskOp(aTask())]);

    expect(await eventStream.next()).toBe((await createClientFor(second).pull()).pulledAt);
    eventStream.stop();
  });

  it("share the throttles", async () => {
    const body = { email: newEmail() };
    const answers = await Promise.all(
      [first, second].map(({ url }) => createClient(url).call("POST /auth/code/request", body)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 429]);
  });
});

describe("in the middle of a push", () => {
  it("a killed server loses nothing", async () => {
    const { stall, outcome, expectRetryToSaveAll } = await halfDonePush();
    await first.stop("SIGKILL");
    await stall.release();
    expect(await outcome).toBe("no answer");
    first = await startServer();
    await expectRetryToSaveAll();
  });

  it("a killed PostgreSQL loses nothing, and the servers and their streams recover", async () => {
    const { on, stall, outcome, expectRetryToSaveAll } = await halfDonePush();
    const watch = await on(second).watch();
    await on(second).pull();
    proxy.cut();
    await stall.release();
    expect(await outcome).toBe(503);
    expect(await on(first).call("GET /sync")).toMatchObject({
      status: 503,
      body: { code: "unavailable" },
    });
    expect((await on(second).call("GET /health")).status).toBe(503);

    await proxy.restore();
    expect(await watch.next()).toBe("unknown");
    await expectRetryToSaveAll();
    expect((await on(second).call("GET /health")).body).toEqual({ status: "ok" });
    watch.stop();
  });

  it("a PostgreSQL that ends its connections loses nothing", async () => {
    const { on, stall, outcome, expectRetryToSaveAll } = await halfDonePush();
    const watch = await on(first).watch();
    await on(first).pull();
    await stall.terminateBackends();
    expect(await outcome).toBe(503);
    await stall.release();
    expect(await watch.next()).toBe("unknown");
    await expectRetryToSaveAll();
    watch.stop();
  });

  it("a server that is asked to stop finishes it first, and waits for no stream", async () => {
    const { on, stall, outcome } = await halfDonePush();
    const watch = await on(first).watch();
    const stopped = first.stop();
    await expect(watch.next()).rejects.toThrow();
    await stall.release();
    expect([await outcome, await stopped]).toEqual([200, 0]);
    expect(await on(second).tasks()).toHaveLength(100);
  });
});

it("stops with the name of a missing setting", async () => {
  await expect(
    startServerProcess(SOURCE, { DATABASE_URL: database.url, SMTP_URL: "" }),
  ).rejects.toThrow("Exit code 1: Hourfern stopped: SMTP_URL is not set");
});
