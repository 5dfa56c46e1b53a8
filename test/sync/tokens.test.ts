import { pendingOps } from "@hourfern/core/sync";

import { newEmail } from "../server/world";
import type { Client } from "./client";
import { addTask, hardwareWith, households, syncInTurn, titlesIn, untilIdle } from "./household";

const newHousehold = households();
const tokenOf = ({ hardware }: Client): string =>
  JSON.parse(hardware.credentials.secret ?? "").token;

/** Resolves once the server has answered the client's next sign-out call. */
function revocation({ link }: Client): Promise<void> {
  return new Promise((resolve) => {
    link.carry = ({ url }, deliver) =>
      deliver().finally(() => url.endsWith("/sign-out") && resolve());
  });
}

it("ends sync at a 401, and keeps the data and the queue", async () => {
  const home = newHousehold();
  const phone = await home.signedIn();
  await home.server.guest.as(tokenOf(phone)).call("POST /auth/sign-out");
  addTask(phone, "Invoice");
  await syncInTurn(phone);
  expect(phone.state().local.sync).toMatchObject({ signedIn: false, sessionLost: true });
  expect([pendingOps(phone.state()), phone.hardware.credentials.secret]).toEqual([1, null]);

  await home.signIn(phone);
  expect(titlesIn(await home.stored())).toEqual(["Invoice"]);
});

it("revokes the token at sign-out, after sending what the hooks wrote", async () => {
  const home = newHousehold();
  const phone = await home.signedIn();
  const former = home.server.guest.as(tokenOf(phone));
  phone.account.onBeforeSignOut(() => addTask(phone, "Last words"));
  await Promise.all([revocation(phone), phone.account.signOut("keep")]);
  expect((await former.call("GET /sync")).status).toBe(401);
  expect(titlesIn(await home.stored())).toEqual(["Last words"]);
});

it.each(["throws", "hangs"] as const)("stays signed in while the keychain %s", async (fault) => {
  const home = newHousehold();
  const phone = await home.signedIn();
  addTask(phone, "Invoice");
  phone.hardware.credentials.fault = fault;
  const syncing = phone.account.syncNow();
  await untilIdle();
  home.pass(5000);
  await syncing;
  expect(phone.account.status.getState().failure?.code).toBe("locked");

  phone.hardware.credentials.fault = null;
  await syncInTurn(phone);
  expect(titlesIn(await home.stored())).toEqual(["Invoice"]);
});

it("asks for a new sign-in on a phone whose backup brought the data but not the token", async () => {
  const phone = await newHousehold().signedIn();
  addTask(phone, "Invoice");
  phone.hardware.credentials.secret = null;
  await syncInTurn(phone);
  expect(phone.state().local.sync).toMatchObject({ signedIn: false, sessionLost: true });
  expect(titlesIn(phone.state().records)).toEqual(["Invoice"]);
});

it("revokes a token that survived a reinstall, at the server that it came from", async () => {
  const home = newHousehold();
  const phone = await home.signedOut();
  await phone.account.signIn.join({ ...(await home.admission()), server: "https://own.test" });
  await syncInTurn(phone);
  expect(new Set(phone.link.requests.map(({ url }) => new URL(url).origin))).toEqual(
    new Set(["https://own.test"]),
  );

  const { credentials } = phone.hardware;
  const reinstalled = await home.launch({ ...(await hardwareWith()), credentials });
  const revoked = revocation(reinstalled);
  const stop = reinstalled.account.start();
  await revoked;
  stop();
  expect(reinstalled.link.requests.map(({ url }) => url)).toEqual([
    "https://own.test/auth/sign-out",
  ]);
  expect([reinstalled.state().local.sync.signedIn, credentials.secret]).toEqual([false, null]);
});

it("does not let a stale tab send one account's records with another's token", async () => {
  const home = newHousehold();
  const left = await home.signedIn();
  addTask(left, "Secret");
  await left.engine.saved();
  const right = await home.launch(left.hardware);
  const other = newEmail();
  await left.account.signOut("clear");
  await home.signIn(left, other);

  await syncInTurn(right, right);
  expect(titlesIn(await home.stored(other))).toEqual([]);
  expect(right.state().local.sync).toMatchObject({ signedIn: true, email: other });
});
