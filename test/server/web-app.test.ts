import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { openWorld, type World } from "./world";

const HASH = "0123456789abcdef".repeat(2);
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const IMAGE = `/assets/node_modules/icons/back.${HASH}@2x.png`;
const FILES = ["/index.html", "/sw.js", SCRIPT, `${SCRIPT}.br`, `${SCRIPT}.gz`, IMAGE];
const FOREVER = "public, max-age=31536000, immutable";

let webAppDir: string;
let world: World;
beforeAll(async () => {
  webAppDir = await mkdtemp(path.join(tmpdir(), "hourfern-"));
  for (const file of FILES) {
    await mkdir(path.dirname(webAppDir + file), { recursive: true });
    await writeFile(webAppDir + file, file);
  }
  world = await openWorld({}, { webAppDir });
});
afterAll(async () => {
  await world.close();
  await rm(webAppDir, { recursive: true });
});

it.each(["/", "/settings/account", "/task/7", "/editor?title=a.b"])(
  "opens the app at %s",
  async (url) => {
    const browser = world.guest.with({ accept: "text/html", "accept-encoding": "gzip, br" });
    const { status, body, headers } = await browser.call(`GET ${url}`);
    expect([status, body, headers.get("cache-control")]).toEqual([200, "/index.html", "no-cache"]);
  },
);

it.each([
  "GET /auth/password",
  "GET /sync/all",
  "POST /tasks",
  "GET /_expo/static/js/web/gone.js",
  "GET /..%2f..%2fpackage.json",
])("does not answer %s with the app", async (request) => {
  const { status, body } = await world.guest.call(request);
  expect(status).toBeGreaterThanOrEqual(400);
  expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
});

it("gives a caller that wants JSON a 404 at an unknown address", async () => {
  const answer = await world.guest.with({ accept: "application/json" }).call("GET /tasks");
  expect(answer).toMatchObject({ status: 404, body: { code: "not_found" } });
});

it.each([
  [SCRIPT, FOREVER],
  [IMAGE, FOREVER],
  ["/sw.js", "no-cache"],
])("serves %s as %s", async (file, policy) => {
  expect((await world.guest.call(`GET ${file}`)).headers.get("cache-control")).toBe(policy);
});

it.each([
  ["br", ".br"],
  ["gzip", ".gz"],
])("serves the %s copy of a script", async (encoding, suffix) => {
  const { body, headers } = await world.guest
    .with({ "accept-encoding": encoding })
    .call(`GET ${SCRIPT}`);
  expect(body).toBe(SCRIPT + suffix);
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-encoding": encoding,
    "cache-control": FOREVER,
  });
});

it("allows only the app's own scripts, over plain HTTP too", async () => {
  const policy = (await world.guest.call("GET /")).headers.get("content-security-policy");
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
});
