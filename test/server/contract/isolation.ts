import { CALLS } from "@hourfern/core/contracts";

import { aTask, newId } from "../../support/builders";
import { endpointOp, planOp, taskOp } from "../ops";
import { newEmail, type World } from "../world";
import { startFeed } from "./feed";
import { devicesOf } from "./sessions";

const SIGN_IN_CALLS: object[] = [CALLS.requestCode, CALLS.signInWithCode, CALLS.signInWithPassword];
const GUARDED = Object.values(CALLS)
  .filter((call) => !SIGN_IN_CALLS.includes(call))
  .map(({ method, path }) => `${method} ${path}`);

export function describeIsolation(world: World): void {
  it.each(GUARDED)("%s refuses a missing or unknown token", async (request) => {
    for (const client of [world.guest, world.guest.as("unknown")]) {
      const answer = await client.call(request.replace(":id", newId()));
      expect(answer).toMatchObject({ status: 401, body: { code: "signed_out" } });
    }
  });

  it.each(GUARDED.filter((request) => !request.endsWith(CALLS.watch.path)))(
    "%s neither shows nor changes anything of another user's",
    async (request) => {
      const [owner, other] = [await world.device(), await world.device()];
      const [task, endpoint] = [aTask({ title: "The owner's task" }), endpointOp("token")];
      await owner.push([taskOp(task), planOp(task.id), endpoint]);
      await other.push([endpoint]);
      const feed = await startFeed(owner);
      const deviceId = String((await devicesOf(owner))[0]?.id);
      const views = ["GET /sync", "GET /account", "GET /account/devices", feed];
      const ownersView = (): Promise<unknown[]> =>
        Promise.all(views.map(async (view) => (await owner.call(view)).body));
      const before = await ownersView();

      const { userId, email } = owner;
      const ops = [taskOp(task, { userId, title: "Taken over", deleted: true })];
      const body = request.startsWith("GET")
        ? undefined
        : { userId, email, ops, password: "taken over" };
      const answer = await other.call(`${request.replace(":id", deviceId)}?userId=${userId}`, body);

      expect(request.endsWith(":id") ? [404] : [200, 204]).toContain(answer.status);
      for (const secret of [task.title, userId, email, deviceId]) {
        expect(JSON.stringify(answer.body)).not.toContain(secret);
      }
      expect(await ownersView()).toEqual(before);
    },
  );

  it("keeps their records apart under one id, and takes the owner from the token", async () => {
    const [ada, ben] = [await world.device(), await world.device()];
    const task = aTask({ userId: ada.userId });
    await ada.push([taskOp(task, { title: "Hers", updatedAt: world.stamp() })]);
    const { winners } = await ben.push([taskOp(task, { title: "His" }), planOp(task.id)]);

    expect(winners).toEqual([]);
    expect(await ada.tasks()).toMatchObject([{ title: "Hers", userId: ada.userId }]);
    expect((await ben.pull()).changes).toMatchObject([
      { record: { title: "His", userId: ben.userId } },
      { record: { userId: ben.userId, blocks: [{ userId: ben.userId }] } },
    ]);
  });

  it("shows no one else's task in a feed whose plan names its id", async () => {
    const [ada, ben] = [await world.device(), await world.device()];
    const task = aTask();
    await ada.push([taskOp(task)]);
    await ben.push([planOp(task.id)]);
    const { status, body } = await world.guest.call(await startFeed(ben));
    expect(status).toBe(200);
    expect(body).not.toContain(task.title);
  });

  it("tells a stream nothing of the other's changes", async () => {
    const [ada, ben] = [await world.device(), await world.device()];
    const watch = await ada.watch();
    await ben.push([taskOp(aTask())]);
    world.pass(1000);
    await ada.push([taskOp(aTask())]);
    expect(await watch.next()).toBe((await ada.pull()).pulledAt);
    watch.stop();
  });

  it("does not let one's code or password open the other's account", async () => {
    const [ada, ben] = [await world.device(), await world.device()];
    await world.requestCode(ada.email);
    expect((await world.verify(ada.email, await world.requestCode(newEmail()))).status).toBe(401);

    const password = "his password";
    await ben.call("PUT /account/password", { password });
    expect(
      (await world.guest.call("POST /auth/password", { email: ada.email, password })).status,
    ).toBe(401);
  });
}
