import { codesFromClient, wrongGuessesFromClient, type Limit } from "@hourfern/api/auth/limits";
import { charge } from "@hourfern/api/auth/throttle";
import { MINUTE_MS } from "@hourfern/core/time";

import { newEmail, openWorld, times, type World } from "./world";

const PROXY = "10.0.0.2";
const OFFICE = "203.0.113.7";
const HOME = "198.51.100.9";

let world: World;
beforeAll(async () => {
  world = await openWorld({}, { trustedProxies: ["10.0.0.0/8"] });
});
beforeEach(() => world.pass(15 * MINUTE_MS));
afterAll(() => world.close());

async function statusOf(
  url: string,
  remoteAddress: string,
  forwardedFor?: string,
  { app } = world,
): Promise<number> {
  const headers = forwardedFor ? { "x-forwarded-for": forwardedFor } : {};
  const body = { email: newEmail(), password: "not the one" };
  return (await app.inject({ method: "POST", url, remoteAddress, headers, body })).statusCode;
}

function useUp(limit: Limit, left = 0, { services } = world): Promise<void> {
  return charge(
    services,
    times(limit.max - left, () => limit),
  );
}

it.each([
  ["/auth/code/request", 120, codesFromClient],
  ["/auth/password", 100, wrongGuessesFromClient],
])("stops %s after %i tries from one client, for 15 minutes", async (url, max, limitOf) => {
  await useUp({ ...limitOf(OFFICE), max }, 1);
  expect(await statusOf(url, OFFICE)).not.toBe(429);
  expect(await statusOf(url, OFFICE)).toBe(429);
  expect(await statusOf(url, HOME)).not.toBe(429);
  world.pass(15 * MINUTE_MS);
  expect(await statusOf(url, OFFICE)).not.toBe(429);
});

it("counts a client's wrong codes, and not its right ones", async () => {
  await useUp(wrongGuessesFromClient("127.0.0.1"), 1);
  const { email } = await world.signInByMail();
  const code = await world.requestCode(email);
  expect((await world.verify(email, code === "000000" ? "000001" : "000000")).status).toBe(401);
  expect((await world.verify(email, code)).status).toBe(429);
});

it("tells clients apart behind a trusted proxy, and believes no header that they wrote", async () => {
  await useUp(codesFromClient(OFFICE));
  expect(await statusOf("/auth/code/request", PROXY, HOME)).toBe(200);
  expect(await statusOf("/auth/code/request", PROXY, OFFICE)).toBe(429);
  expect(await statusOf("/auth/code/request", PROXY, `${HOME}, ${OFFICE}`)).toBe(429);
  expect(await statusOf("/auth/code/request", OFFICE, HOME)).toBe(429);
});

it("trusts no proxy unless told to", async () => {
  const plain = await openWorld({}, { trustedProxies: [] });
  await useUp(codesFromClient("127.0.0.1"), 0, plain);
  expect(await statusOf("/auth/code/request", "127.0.0.1", HOME, plain)).toBe(429);
  await plain.close();
});

it("counts an IPv6 /64 as one client, and a mapped IPv4 address as itself", async () => {
  await useUp(codesFromClient("2001:db8:0:1::1"));
  await useUp(codesFromClient(OFFICE));
  expect(await statusOf("/auth/code/request", "2001:db8:0:1::beef")).toBe(429);
  expect(await statusOf("/auth/code/request", "2001:db8:0:2::1")).toBe(200);
  expect(await statusOf("/auth/code/request", `::ffff:${OFFICE}`)).toBe(429);
  expect(await statusOf("/auth/code/request", `::ffff:${HOME}`)).toBe(200);
});
