import { DAY_MS, HOUR_MS } from "@hourfern/core/time";

import { aTask } from "../../support/builders";
import { tasksIn } from "../client";
import { taskOp } from "../ops";
import { times, type World } from "../world";

export function describePulling(world: World): void {
  it("gives only what changed since the last pull, deletions included", async () => {
    const phone = await world.device();
    const task = aTask();
    await phone.push([taskOp(aTask()), taskOp(task)]);
    const { pulledAt } = await phone.pull();
    await phone.push([taskOp(task, { deleted: true })]);
    expect(await phone.pull(pulledAt)).toMatchObject({
      changes: [{ kind: "task", record: { id: task.id, deleted: true } }],
      hasMore: false,
      serverTime: world.stamp(),
    });
  });

  it("delivers an offline edit that is uploaded days late", async () => {
    const phone = await world.device();
    await phone.push([taskOp(aTask({ updatedAt: world.stamp() }))]);
    const { pulledAt } = await phone.pull();
    const late = aTask({ updatedAt: world.stamp(-3 * DAY_MS) });
    await phone.push([taskOp(late)]);
    expect(tasksIn(await phone.pull(pulledAt))).toMatchObject([{ id: late.id }]);
  });

  it("keeps pulledAt rising when the server's clock steps back", async () => {
    const phone = await world.device();
    await phone.push([taskOp(aTask())]);
    const before = await phone.pull();
    world.pass(-HOUR_MS);
    await phone.push([taskOp(aTask())]);
    world.pass(HOUR_MS);
    const after = await phone.pull(before.pulledAt);
    expect(after.changes).toHaveLength(1);
    expect(after.pulledAt > before.pulledAt).toBe(true);
  });

  it.each([
    ["2,000 records", 2100, ""],
    ["2 MB", 500, "漢".repeat(2000)],
  ])("ends a page at %s, and gives each record once", async (_name, count, notes) => {
    const phone = await world.device();
    const ops = times(count, () => taskOp(aTask({ notes })));
    for (let from = 0; from < count; from += 500) await phone.push(ops.slice(from, from + 500));

    const first = await phone.pull();
    const second = await phone.pull(first.pulledAt);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    const ids = [first, second].flatMap(tasksIn).map(({ id }) => id);
    expect(ids).toEqual(ops.map(({ record }) => record.id));
  });

  it("misses nothing while many pushes commit", async () => {
    const phone = await world.device();
    let writersLeft = 8;
    const writers = times(writersLeft, async () => {
      try {
        for (let push = 0; push < 6; push++) await phone.push(times(3, () => taskOp(aTask())));
      } finally {
        writersLeft--;
      }
    });

    const seen: string[] = [];
    for (let since: string | undefined, isLastPull = false; !isLastPull;) {
      isLastPull = writersLeft === 0;
      const page = await phone.pull(since);
      seen.push(...tasksIn(page).map(({ id }) => id));
      since = page.pulledAt;
    }
    await Promise.all(writers);
    expect([seen.length, new Set(seen).size]).toEqual([144, 144]);
  });

  it.each([
    ["0001-01-01T00:00:00Z", 1],
    ["2020-01-01T00:00:00.123456789+02:00", 1],
    ["9999-12-31T23:59:59.999Z", 0],
  ])("takes the instant %s as since", async (since, count) => {
    const phone = await world.device();
    await phone.push([taskOp(aTask())]);
    expect((await phone.pull(since)).changes).toHaveLength(count);
  });

  it.each(["yesterday", "-1", "null", "2027-02-30T00:00:00Z", "%00", "a&since=b"])(
    "refuses since=%s by name",
    async (since) => {
      const answer = await (await world.device()).call(`GET /sync?since=${since}`);
      expect(answer).toMatchObject({ status: 400, body: { field: "since" } });
    },
  );

  it("reads an empty since as left out", async () => {
    const phone = await world.device();
    await phone.push([taskOp(aTask())]);
    expect((await phone.call("GET /sync?since=")).body).toEqual(await phone.pull());
  });
}
