import { readFileSync } from "node:fs";

import { createLog } from "@hourfern/api/log";
import type { Mail } from "@hourfern/api/mail/mailer";
import { MAX_PUSH_BYTES } from "@hourfern/core/contracts";

import { newEmail, openWorld, type World } from "./world";

let world: World;
beforeAll(async () => {
  world = await openWorld();
});
afterAll(() => world.close());

it.each(["", "{", "[]", "null", '"text"'])(
  "says that the body %j is not a JSON object",
  async (body) => {
    expect(await world.guest.call("POST /auth/password", body)).toMatchObject({
      status: 400,
      body: {
        code: "invalid_input",
        message: "The body must be a JSON object, sent as application/json.",
      },
    });
  },
);

it("reads a body that starts with a byte-order mark", async () => {
  const body = `\ufeff${JSON.stringify({ email: newEmail() })}`;
  expect((await world.guest.call("POST /auth/code/request", body)).status).toBe(200);
});

it.each([
  ["POST /sync", MAX_PUSH_BYTES, "8 MB"],
  ["PUT /account/password", 16 * 1024, "16 kB"],
])("states the limit when the body of %s is too large", async (request, bytes, limit) => {
  expect(await (await world.device()).call(request, { filler: "x".repeat(bytes) })).toMatchObject({
    status: 413,
    body: { code: "too_large", message: `The body must be at most ${limit}.` },
  });
});

it("answers a malformed address in the one error shape", async () => {
  expect(await world.guest.call("GET /feeds/%zz/plan.ics")).toMatchObject({
    status: 400,
    body: { code: "invalid_input" },
  });
});

it.each(["PUT", "DELETE"])(
  "lets an app on another origin send %s with its token",
  async (method) => {
    const { headers } = await world.guest
      .with({
        origin: "http://localhost:8081",
        "access-control-request-method": method,
        "access-control-request-headers": "authorization",
      })
      .call("OPTIONS /account");
    expect(headers.get("access-control-allow-methods")).toContain(method);
    expect(headers.get("access-control-allow-headers")).toBe("authorization");
  },
);

it.each(["/sync", "/sync/events", "/unknown"])(
  "lets another origin read %s, and no cache keep it",
  async (path) => {
    const { token } = await world.device();
    const { headers, body } = await world.fetch(`http://localhost${path}`, {
      headers: { origin: "http://localhost:8081", authorization: `Bearer ${token}` },
    });
    await body?.cancel();
    expect(headers.get("access-control-allow-origin")).toBe("*");
    expect(headers.get("cache-control")).toBe("no-store");
  },
);

it("says so when the mail can't be sent, and lets the user try again at once", async () => {
  const send = jest
    .fn<Promise<void>, [Mail]>()
    .mockRejectedValueOnce(new Error("Connection refused"));
  const lines: string[] = [];
  const log = createLog("error", { write: (line) => lines.push(line) });
  const failing = await openWorld({ mailer: { send } }, { log });
  const body = { email: newEmail() };

  expect(await failing.guest.call("POST /auth/code/request", body)).toMatchObject({
    status: 503,
    body: { code: "unavailable" },
  });
  expect(lines.join("")).toContain("Connection refused");
  expect((await failing.guest.call("POST /auth/code/request", body)).status).toBe(200);
  await failing.close();
});

it("matches docs/openapi.json, which `npm run openapi -w @hourfern/api` writes", async () => {
  const { body } = await world.guest.call("GET /openapi.json");
  expect(body).toEqual(JSON.parse(readFileSync("docs/openapi.json", "utf8")));
});
