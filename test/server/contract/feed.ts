import { replan } from "@hourfern/core/planner";
import {
  EMPTY_TASK_DRAFT,
  everyRecord,
  repeatRuleSchema,
  withChanges,
} from "@hourfern/core/records";
import { addTasks } from "@hourfern/core/tasks";

import { aTask, momentAt, MONDAY_10, recordsOf } from "../../support/builders";
import { succeeded, type Client } from "../client";
import { planOp, taskOp } from "../ops";
import { times, type World } from "../world";

/** Turns the feed on, and gives the request that reads it. */
export async function startFeed(client: Client): Promise<string> {
  return `GET ${(await succeeded(client.call<{ path: string }>("POST /account/feed"))).path}`;
}

export function describeFeed(world: World): void {
  it("is off until asked for, and then serves the current plan without a token", async () => {
    const phone = await world.device();
    const task = aTask({ title: "Call Sam; then, lunch", notes: "A private note" });
    await phone.push([taskOp(task), planOp(task.id)]);
    expect((await phone.call("GET /account")).body).toMatchObject({ feedOn: false });

    const feed = await startFeed(phone);
    expect((await phone.call("GET /account")).body).toMatchObject({ feedOn: true });
    const { body, headers } = await world.guest.call(feed);
    expect(headers.get("content-type")).toBe("text/calendar; charset=utf-8");
    expect(body).toContain("SUMMARY:Call Sam\\; then\\, lunch\r\n");
    expect(body).toContain("DTSTART:20270111T130000Z");
    expect(body).not.toContain("A private note");

    await phone.push([taskOp(task, { deleted: true })]);
    expect((await world.guest.call(feed)).body).not.toContain("VEVENT");
  });

  it("shows a repeat's instances, which no device uploads", async () => {
    const phone = await world.device();
    const [empty, moment] = [recordsOf(), momentAt(MONDAY_10)];
    const draft = {
      ...EMPTY_TASK_DRAFT,
      title: "Review",
      repeat: repeatRuleSchema.parse({ unit: "week" }),
    };
    const entered = withChanges(empty, addTasks([draft])(empty, moment));
    await phone.push([...everyRecord(entered), ...replan(entered, moment).changes]);
    const { body } = await world.guest.call<string>(await startFeed(phone));
    expect(body.match(/SUMMARY:Review/g)).toHaveLength(2);
  });

  it("leaves out a block far beyond the horizon", async () => {
    const phone = await world.device();
    const task = aTask();
    await phone.push([taskOp(task), planOp(task.id, 1, "9999-01-01")]);
    const { body } = await world.guest.call(await startFeed(phone));
    expect(body).toContain("BEGIN:VCALENDAR");
    expect(body).not.toContain("VEVENT");
  });

  it.each(["DELETE /account/feed", "POST /account/feed", "DELETE /account"])(
    "is revoked by %s",
    async (request) => {
      const phone = await world.device();
      const feed = await startFeed(phone);
      expect((await world.guest.call(feed)).status).toBe(200);
      await succeeded(phone.call(request));
      expect((await world.guest.call(feed)).status).toBe(404);
    },
  );

  it("does not mix up its token with a session's", async () => {
    const phone = await world.device();
    const [, , feedToken = ""] = (await startFeed(phone)).split("/");
    expect((await world.guest.as(feedToken).call("GET /sync")).status).toBe(401);
    expect((await world.guest.call(`GET /feeds/${phone.token}/plan.ics`)).status).toBe(404);
  });

  it("can be read 60 times in a quarter of an hour", async () => {
    const feed = await startFeed(await world.device());
    const answers = await Promise.all(times(61, () => world.guest.call(feed)));
    expect(answers.filter(({ status }) => status !== 200)).toMatchObject([{ status: 429 }]);
  });
}
