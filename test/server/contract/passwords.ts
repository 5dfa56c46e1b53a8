import { HOUR_MS, MINUTE_MS } from "@hourfern/core/time";

import { succeeded, type Answer } from "../client";
import { newEmail, times, type Device, type World } from "../world";

const PASSWORD = "fern café 27";

export function describePasswords(world: World): void {
  const signIn = (email: string, password: string): Promise<Answer> =>
    world.guest.call("POST /auth/password", { email, password });

  async function withPassword(): Promise<Device> {
    const device = await world.device();
    await succeeded(device.call("PUT /account/password", { password: PASSWORD }));
    return device;
  }

  it("signs in with a password that was set while signed in, however its accent is encoded", async () => {
    const { email, userId } = await withPassword();
    const answer = await signIn(` ${email.toUpperCase()}`, PASSWORD.normalize("NFD"));
    expect(answer).toMatchObject({ status: 200, body: { userId } });
  });

  it("answers the same to a wrong password, an account without one, and no account", async () => {
    const { status, body } = await signIn((await withPassword()).email, "not the one");
    expect(status).toBe(401);
    expect(await signIn((await world.device()).email, PASSWORD)).toMatchObject({ status, body });
    expect(await signIn(newEmail(), PASSWORD)).toMatchObject({ status, body });
  });

  it("refuses a short password by name", async () => {
    const device = await world.device();
    expect(await device.call("PUT /account/password", { password: "1234567" })).toMatchObject({
      status: 400,
      body: { field: "password", message: "Password must be at least 8 characters" },
    });
  });

  it("asks for the current password before it changes one", async () => {
    const device = await withPassword();
    world.pass(HOUR_MS);
    expect((await device.call("GET /account")).body).toMatchObject({ needsCurrentPassword: true });
    const change = (currentPassword?: string): Promise<Answer> =>
      device.call("PUT /account/password", { password: "a new password", currentPassword });

    expect(await change()).toMatchObject({ status: 403, body: { field: "currentPassword" } });
    expect((await change(PASSWORD)).status).toBe(204);
    expect((await signIn(device.email, PASSWORD)).status).toBe(401);
    expect((await signIn(device.email, "a new password")).status).toBe(200);
  });

  it("replaces a forgotten password after a sign-in by code, and signs the others out", async () => {
    const old = await withPassword();
    world.pass(HOUR_MS);
    const fresh = await world.signInByMail(old.email);
    await succeeded(fresh.call("PUT /account/password", { password: "a new password" }));
    expect((await old.call("GET /sync")).status).toBe(401);
    expect((await fresh.call("GET /sync")).status).toBe(200);
  });

  it("leaves the other devices signed in when a first password is set", async () => {
    const phone = await world.device();
    const tablet = await world.device(phone.email);
    await succeeded(phone.call("PUT /account/password", { password: PASSWORD }));
    expect((await tablet.call("GET /sync")).status).toBe(200);
  });

  it.each<[string, (email: string) => unknown]>([
    ["15 minutes have passed", () => world.pass(15 * MINUTE_MS)],
    ["the owner signs in by code", (email) => world.signInByMail(email)],
  ])("stops after ten wrong passwords, parallel ones too, until %s", async (_name, unlock) => {
    const { email } = await withPassword();
    const answers = await Promise.all(times(14, () => signIn(email, "not the one")));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await signIn(email, PASSWORD)).status).toBe(429);
    await unlock(email);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });
}
