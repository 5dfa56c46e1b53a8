import { keepHouse } from "@hourfern/api/housekeeping";
import { HOUR_MS, MINUTE_MS } from "@hourfern/core/time";

import type { Answer } from "../client";
import { newEmail, times, type World } from "../world";

const otherThan = (code: string): string => (code === "000000" ? "000001" : "000000");

export function describeCodes(world: World): void {
  const ask = (email: unknown): Promise<Answer> =>
    world.guest.call("POST /auth/code/request", { email });

  it("creates the account when its code is verified, and not before", async () => {
    const email = newEmail();
    const code = await world.requestCode(email);
    expect(await world.services.store.accounts.findBy("email", email)).toBeUndefined();

    const { body } = await world.verify(email, code);
    expect(Object.keys(body)).toEqual(["token", "userId"]);
    const account = await world.guest.as(body.token).call("GET /account");
    expect(account.body).toMatchObject({ email, userId: body.userId, hasPassword: false });
  });

  it("answers the same whether or not the account exists", async () => {
    const known = await ask((await world.device()).email);
    expect(known.status).toBe(200);
    expect(await ask(newEmail())).toMatchObject({ status: 200, body: known.body });
  });

  it("ignores the address's case and outer spaces, and spaces in a pasted code", async () => {
    const { email, userId } = await world.device();
    const code = await world.requestCode(`  ${email.toUpperCase()} `);
    const { body } = await world.verify(`${email}\n`, ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.userId).toBe(userId);
  });

  it.each([
    undefined,
    7,
    "",
    "ada",
    "ada@host",
    "a@b.de, c@d.de",
    "a@b.de\r\nBcc: c@d.de",
    "a\0@b.de",
  ])("refuses the address %j by name", async (email) => {
    expect(await ask(email)).toMatchObject({ status: 400, body: { field: "email" } });
  });

  it("takes a code once, even when it is sent several times at once", async () => {
    const email = newEmail();
    const code = await world.requestCode(email);
    const answers = await Promise.all(times(4, () => world.verify(email, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  it("keeps a code for ten minutes and no longer", async () => {
    const [early, late] = [newEmail(), newEmail()];
    const codes = [await world.requestCode(early), await world.requestCode(late)] as const;
    world.pass(10 * MINUTE_MS - 1);
    await keepHouse(world.services);
    expect((await world.verify(early, codes[0])).status).toBe(200);
    world.pass(1);
    expect((await world.verify(late, codes[1])).status).toBe(401);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])("after %i parallel wrong tries, answers the right code with %i", async (tries, status) => {
    const email = newEmail();
    const code = await world.requestCode(email);
    await Promise.all(times(tries, () => world.verify(email, otherThan(code))));
    expect((await world.verify(email, code)).status).toBe(status);
  });

  it("checks only five of thirty parallel guesses", async () => {
    const email = newEmail();
    const code = otherThan(await world.requestCode(email));
    const answers = await Promise.all(times(30, () => world.verify(email, code)));
    expect(answers.filter(({ body }) => JSON.stringify(body).includes("is wrong"))).toHaveLength(5);
  });

  it("sends the next code after 60 seconds, and that one replaces the first", async () => {
    const email = newEmail();
    const answers = await Promise.all(times(3, () => ask(email)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
    const first = world.codeFor(email);

    world.pass(45_000);
    const early = await ask(email);
    expect(early).toMatchObject({ status: 429, body: { code: "throttled", retryAfterSec: 15 } });
    expect(early.headers.get("retry-after")).toBe("15");
    expect(world.mails.filter(({ to }) => to === email)).toHaveLength(1);

    world.pass(15_000);
    const second = await world.requestCode(email);
    expect((await world.verify(email, first)).status).toBe(401);
    expect((await world.verify(email, second)).status).toBe(200);
  });

  it("sends a second device its code as soon as the first has signed in", async () => {
    const { email, userId } = await world.signInByMail();
    expect((await world.signInByMail(email)).userId).toBe(userId);
  });

  it("sends one address six unused codes an hour", async () => {
    const email = newEmail();
    for (let sent = 0; sent < 6; sent++) {
      await world.requestCode(email);
      world.pass(MINUTE_MS);
    }
    const message = "Too many codes were sent to this address. Try again in 54 min.";
    expect(await ask(email)).toMatchObject({ status: 429, body: { message } });
    world.pass(HOUR_MS);
    expect((await ask(email)).status).toBe(200);
  });
}
