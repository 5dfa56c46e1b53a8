import { changeSettings, type Task } from "@hourfern/core/records";
import { deleteTask, finishTask, reopenTask, updateTask } from "@hourfern/core/tasks";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@hourfern/core/time";

import { instant, MONDAY_10 } from "../support/builders";
import { addTask, households, plannedBlockOf, syncInTurn, titlesIn } from "./household";
import { faithfully, opsIn } from "./link";

const newHousehold = households();

async function twoDevices(phoneSkewMs = 0) {
  const home = newHousehold();
  const [tablet, phone] = [await home.signedIn(), await home.signedIn({ skewMs: phoneSkewMs })];
  const id = addTask(tablet, "Invoice");
  await syncInTurn(tablet, phone);
  home.pass(MINUTE_MS);

  const rename = (client: typeof phone, title: string): void => {
    client.engine.edit(updateTask(id, { title }));
    home.pass(MINUTE_MS);
  };
  const expectEverywhere = async (fields: object): Promise<void> => {
    await syncInTurn(tablet, phone, tablet);
    const stored = (await home.stored()).task.get(id);
    for (const task of [phone.task(id), tablet.task(id), stored])
      expect(task).toMatchObject(fields);
  };
  return { home, phone, tablet, id, rename, expectEverywhere };
}

it("brings an offline edit that is uploaded late to a device that has pulled since", async () => {
  const { home, phone, tablet, rename } = await twoDevices();
  rename(phone, "Renamed offline");
  home.pass(HOUR_MS);
  addTask(tablet, "Added later");
  await syncInTurn(tablet);

  const { lastPulledAt } = tablet.state().local.sync;
  tablet.link.requests.length = 0;
  await syncInTurn(phone, tablet);
  expect(new URL(tablet.link.requests[0]?.url ?? "").searchParams.get("since")).toBe(lastPulledAt);
  expect(titlesIn(tablet.state().records)).toEqual(["Added later", "Renamed offline"]);
});

it("pulls before it pushes, so a rename here and a Done there both survive", async () => {
  const { phone, tablet, id, rename, expectEverywhere } = await twoDevices();
  rename(phone, "Renamed");
  tablet.engine.edit(finishTask(id));
  await expectEverywhere({ title: "Renamed", status: "done" });
});

it("merges settings field by field", async () => {
  const { phone, tablet } = await twoDevices();
  phone.engine.edit(changeSettings({ breakMin: 10 }));
  tablet.engine.edit(changeSettings({ reminderLeadMin: 30 }));
  await syncInTurn(tablet, phone, tablet);
  expect(tablet.state().records.settings).toMatchObject({ breakMin: 10, reminderLeadMin: 30 });
});

it.each([
  ["phone", "tablet"],
  ["tablet", "phone"],
] as const)(
  "gives a field that the %s and then the %s changed to the later one",
  async (first, second) => {
    const pair = await twoDevices();
    pair.rename(pair[first], "Earlier");
    pair.rename(pair[second], "Later");
    await pair.expectEverywhere({ title: "Later" });
  },
);

it("lets a deletion win over a later edit", async () => {
  const { phone, tablet, id, rename, expectEverywhere } = await twoDevices();
  phone.engine.edit(deleteTask(id));
  rename(tablet, "Too late");
  await expectEverywhere({ deleted: true });
});

it("gives two pushes that cross to the later record, and the loser gets it back", async () => {
  const { phone, tablet, id, rename } = await twoDevices();
  rename(phone, "Earlier");
  rename(tablet, "Later");
  phone.link.carry = async (request, deliver) => {
    if (opsIn(request).length > 0) await syncInTurn(tablet);
    return deliver();
  };
  await syncInTurn(phone);
  expect(phone.task(id)?.title).toBe("Later");
  expect(phone.state().outbox.size).toBe(0);
});

it("keeps an edit made while a sync is under way, and sends it next", async () => {
  const { home, phone, id, rename } = await twoDevices();
  rename(phone, "First");
  phone.link.carry = (request, deliver) => {
    if (opsIn(request).length > 0) {
      phone.link.carry = faithfully;
      rename(phone, "Second");
    }
    return deliver();
  };
  await syncInTurn(phone);
  expect((await home.stored()).task.get(id)?.title).toBe("Second");
});

it("brings Undo and Reopen to the other device after the Done has synced", async () => {
  const { phone, tablet, id, expectEverywhere } = await twoDevices();
  const done = phone.engine.edit(finishTask(id));
  await expectEverywhere({ status: "done" });
  done.undo();
  await expectEverywhere({ status: "open" });

  phone.engine.edit(finishTask(id));
  await expectEverywhere({ status: "done" });
  tablet.engine.edit(reopenTask(id));
  await expectEverywhere({ status: "open" });
  expect(plannedBlockOf(phone, id).start).toBe(plannedBlockOf(tablet, id).start);
});

it("keeps an Undo that is made just after midnight", async () => {
  const { home, phone, id, expectEverywhere } = await twoDevices();
  home.moveTo("2027-01-11 23:59");
  const done = phone.engine.edit(finishTask(id));
  await syncInTurn(phone);
  home.pass(MINUTE_MS);
  done.undo();
  await expectEverywhere({ status: "open" });
});

describe("after a push whose answer was lost", () => {
  async function doneWithoutAnswer() {
    const pair = await twoDevices();
    const { phone, id, home } = pair;
    const done = phone.engine.edit(finishTask(id));
    phone.link.carry = async (request, deliver) => {
      const answer = await deliver();
      return opsIn(request).length > 0 ? "timeout" : answer;
    };
    await syncInTurn(phone);
    phone.link.carry = faithfully;
    home.pass(MINUTE_MS);
    return { ...pair, done };
  }

  it("keeps an Undo made here", async () => {
    const { done, expectEverywhere } = await doneWithoutAnswer();
    done.undo();
    await expectEverywhere({ status: "open" });
  });

  it("keeps a Reopen made there", async () => {
    const { tablet, id, rename, expectEverywhere } = await doneWithoutAnswer();
    await syncInTurn(tablet);
    tablet.engine.edit(reopenTask(id));
    rename(tablet, "Once more");
    await expectEverywhere({ status: "open", title: "Once more" });
  });
});

it("keeps an edit whose push never arrived, although the other device did and undid a Done", async () => {
  const { phone, tablet, id, rename, expectEverywhere } = await twoDevices();
  rename(phone, "Renamed");
  phone.link.carry = async (request, deliver) =>
    opsIn(request).length > 0 ? "timeout" : deliver();
  await syncInTurn(phone);
  phone.link.carry = faithfully;
  tablet.engine.edit(finishTask(id)).undo();
  await expectEverywhere({ title: "Renamed", status: "open" });
});

it("gives a record back to its deletion when an edit tries to revive it", async () => {
  const { phone, id, expectEverywhere } = await twoDevices();
  const record = phone.task(id) as Task;
  phone.engine.edit(deleteTask(id));
  await syncInTurn(phone);
  phone.engine.edit(() => [{ kind: "task", record }]);
  await expectEverywhere({ deleted: true });
  expect(phone.pushed().filter(({ kind }) => kind === "task")).toHaveLength(1);
});

describe("wrong clocks", () => {
  it("loses no edit from a clock an hour slow", async () => {
    const { phone, tablet, rename, expectEverywhere } = await twoDevices(-HOUR_MS);
    rename(tablet, "Earlier");
    rename(phone, "Later");
    await expectEverywhere({ title: "Later" });
  });

  it("locks no record with a clock a day fast", async () => {
    const { phone, tablet, rename, expectEverywhere } = await twoDevices(DAY_MS);
    rename(phone, "Earlier");
    await syncInTurn(phone);
    rename(tablet, "Later");
    await expectEverywhere({ title: "Later" });
  });

  it.each([
    [DAY_MS, "Tablet, later"],
    [-HOUR_MS, "Phone"],
  ])("corrects unsent stamps after the clock jumped by %i ms offline", async (jump, title) => {
    const { home, phone, tablet, rename, expectEverywhere } = await twoDevices();
    phone.hardware.skewMs = jump;
    rename(tablet, "Tablet, earlier");
    rename(phone, "Phone");
    if (jump > 0) rename(tablet, "Tablet, later");
    home.pass(MINUTE_MS);
    await expectEverywhere({ title });
  });

  it("corrects the stamps made before the first sign-in", async () => {
    const home = newHousehold();
    const phone = await home.signedOut({ skewMs: DAY_MS });
    const id = addTask(phone, "Invoice");
    home.pass(HOUR_MS);
    await home.signIn(phone);
    const { task, plan } = await home.stored();
    expect(task.get(id)?.updatedAt).toBe(instant(MONDAY_10));
    expect(plan.planVersion).toBeLessThanOrEqual(home.server.services.now());
  });
});
