import { setImmediate } from "node:timers/promises";

import { MAX_STREAMS_PER_USER } from "@hourfern/api/sync/event-streams";

import { aTask } from "../../support/builders";
import { taskOp } from "../ops";
import { times, type World } from "../world";

export function describeEvents(world: World): void {
  it("tells another device of each change, and not of a repeated push", async () => {
    const phone = await world.device();
    const watch = await (await world.device(phone.email)).watch();
    for (const op of [taskOp(aTask()), taskOp(aTask())]) {
      await phone.push([op]);
      await phone.push([op]);
      expect(await watch.next()).toBe((await phone.pull()).pulledAt);
    }
    watch.stop();
  });

  it.each(["POST /auth/sign-out", "DELETE /account"])(
    "ends with a last event after %s",
    async (request) => {
      const phone = await world.device();
      const watch = await phone.watch();
      await phone.call(request);
      expect([await watch.next(), await watch.next()]).toEqual(["unknown", undefined]);
    },
  );

  it("stays open when another device signs out", async () => {
    const phone = await world.device();
    const watch = await phone.watch();
    await (await world.device(phone.email)).call("POST /auth/sign-out");
    await phone.push([taskOp(aTask())]);
    expect(await watch.next()).toBe((await phone.pull()).pulledAt);
    watch.stop();
  });

  it("limits an account's streams, and frees the place of one that closes", async () => {
    const phone = await world.device();
    const watches = await Promise.all(times(MAX_STREAMS_PER_USER, () => phone.watch()));
    await expect(phone.watch()).rejects.toThrow("429");
    for (const watch of watches) watch.stop();
    await setImmediate();
    (await phone.watch()).stop();
  });
}
