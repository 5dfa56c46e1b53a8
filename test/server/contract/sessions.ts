import { keepHouse } from "@hourfern/api/housekeeping";
import type { SignedInDevice } from "@hourfern/core/contracts";
import { DAY_MS } from "@hourfern/core/time";

import { aTask } from "../../support/builders";
import { succeeded, type Client } from "../client";
import { endpointOp, taskOp } from "../ops";
import { newEmail, type Device, type World } from "../world";

export async function devicesOf(client: Client): Promise<SignedInDevice[]> {
  return (await succeeded(client.call<{ devices: SignedInDevice[] }>("GET /account/devices")))
    .devices;
}

export function describeSessions(world: World): void {
  it("lists the devices by name, the asking one first", async () => {
    const phone = await world.signInByMail(newEmail(), "Pixel\0 9");
    const signedInAt = world.stamp();
    world.pass(DAY_MS);
    const tablet = await world.signInByMail(phone.email);
    expect(await devicesOf(tablet)).toMatchObject([
      { name: "Unnamed device", current: true },
      { name: "Pixel  9", current: false, signedInAt, lastSeenAt: signedInAt },
    ]);
    expect((await devicesOf(phone))[0]).toMatchObject({ signedInAt, lastSeenAt: world.stamp() });
  });

  it.each<[string, (phone: Device, tablet: Device) => Promise<unknown>]>([
    ["signs out", (phone) => succeeded(phone.call("POST /auth/sign-out"))],
    [
      "is signed out from another device",
      async (_phone, tablet) => {
        const [, other] = await devicesOf(tablet);
        await succeeded(tablet.call(`DELETE /account/devices/${other?.id}`));
      },
    ],
    [
      "goes unused for 90 days",
      async (_phone, tablet) => {
        world.pass(89 * DAY_MS);
        await tablet.pull();
        world.pass(DAY_MS);
        await keepHouse(world.services);
      },
    ],
  ])("revokes the token and removes the endpoint of just the phone that %s", async (_name, end) => {
    const phone = await world.device();
    const tablet = await world.device(phone.email);
    const phoneEndpoint = endpointOp("of the phone");
    await phone.push([phoneEndpoint]);
    await tablet.push([endpointOp("of the tablet"), phoneEndpoint]);

    await end(phone, tablet);
    expect(await phone.call("GET /sync")).toMatchObject({
      status: 401,
      body: { code: "signed_out" },
    });
    expect((await tablet.pull()).changes).toMatchObject([
      { record: { pushToken: "of the tablet", deleted: false } },
      { record: { id: phoneEndpoint.record.id, pushToken: "", deleted: true } },
    ]);
    expect(await devicesOf(tablet)).toHaveLength(1);
  });

  it("refuses a lapsed token that has not been cleared out yet", async () => {
    const phone = await world.device();
    world.pass(90 * DAY_MS);
    expect((await phone.call("GET /sync")).status).toBe(401);
  });

  it("locks every device out of a deleted account, and starts the address afresh", async () => {
    const phone = await world.device();
    const tablet = await world.device(phone.email);
    await phone.push([taskOp(aTask()), endpointOp("of the phone")]);

    expect((await phone.call("DELETE /account")).status).toBe(204);
    expect((await tablet.call("GET /sync")).status).toBe(401);
    expect((await tablet.call("POST /sync", { ops: [taskOp(aTask())] })).status).toBe(401);
    const again = await world.signInByMail(phone.email);
    expect(again.userId).not.toBe(phone.userId);
    expect((await again.pull()).changes).toEqual([]);
  });
}
