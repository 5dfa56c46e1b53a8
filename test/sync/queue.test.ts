import { EMPTY_TASK_DRAFT } from "@hourfern/core/records";
import { pendingOps, refusedChanges } from "@hourfern/core/sync";
import { addTasks, finishTask, updateTask } from "@hourfern/core/tasks";

import type { BackendAnswer } from "@/services/backend";

import { times } from "../server/world";
import { aTask, recordsOf } from "../support/builders";
import { addTask, households, syncInTurn, titlesIn } from "./household";
import { faithfully, opsIn } from "./link";

const newHousehold = households();

it.each<[string, BackendAnswer]>([
  ["no connection", "unreachable"],
  ["a timeout", "timeout"],
  ["a server error", { status: 500, text: '{"code":"server_error","message":"Sorry."}' }],
  ["a proxy's error page", { status: 502, text: "<html>Bad gateway</html>" }],
  [
    "a refusal of the whole call",
    { status: 400, text: '{"code":"invalid_input","message":"No."}' },
  ],
  ["a hotel's login page", { status: 200, text: "<html>Welcome</html>" }],
])("keeps a queued change through %s and a restart", async (_name, answer) => {
  const home = newHousehold();
  const phone = await home.signedIn();
  addTask(phone, "Invoice");
  phone.link.carry = async (request, deliver) => (opsIn(request).length > 0 ? answer : deliver());
  await syncInTurn(phone);
  expect(phone.account.status.getState().failure).not.toBeNull();
  expect(pendingOps(phone.state())).toBe(1);

  await syncInTurn(await home.launch(await home.close(phone)));
  expect(titlesIn(await home.stored())).toEqual(["Invoice"]);
});

it("sends and counts several edits of one task as one", async () => {
  const phone = await newHousehold().signedIn();
  const id = addTask(phone, "Invoice");
  phone.engine.edit(updateTask(id, { title: "Renamed" }));
  phone.engine.edit(finishTask(id));
  expect(pendingOps(phone.state())).toBe(1);
  await syncInTurn(phone);
  expect(phone.pushed().filter(({ kind }) => kind === "task")).toHaveLength(1);
  expect(pendingOps(phone.state())).toBe(0);
});

it("does not let one refused record block the queue, and sends it once it is mended", async () => {
  const home = newHousehold();
  const broken = { ...aTask({ title: "Broken" }), importance: 9 };
  const phone = await home.signedIn({
    records: recordsOf({ tasks: [broken, aTask({ title: "Sound" })] }),
  });
  await syncInTurn(phone);
  expect(titlesIn(await home.stored())).toEqual(["Sound"]);
  expect(refusedChanges(phone.state())).toMatchObject([
    { reason: expect.stringContaining("Importance") },
  ]);
  expect(phone.pushed().filter(({ kind }) => kind === "task")).toHaveLength(2);

  phone.engine.edit(updateTask(broken.id, { importance: 5 }));
  await syncInTurn(phone);
  expect(titlesIn(await home.stored())).toEqual(["Broken", "Sound"]);
  expect(refusedChanges(phone.state())).toEqual([]);
});

it("keeps a batch small enough for a slow link, and halves one that a proxy turns down", async () => {
  const home = newHousehold();
  const phone = await home.signedIn();
  const notes = "n".repeat(2000);
  phone.engine.edit(
    addTasks(times(300, (index) => ({ ...EMPTY_TASK_DRAFT, title: `Task ${index}`, notes }))),
  );
  phone.link.carry = async ({ body = "" }, deliver) =>
    body.length > 250_000 ? { status: 413, text: "" } : deliver();
  await syncInTurn(phone);
  expect(Math.max(...phone.link.requests.map(({ body = "" }) => body.length))).toBeLessThan(
    410_000,
  );
  expect((await home.stored()).task.size).toBe(300);
});

it("takes in nothing of a pull until its last page has come", async () => {
  const home = newHousehold();
  const tablet = await home.signedIn();
  const before = tablet.state();
  await home.signedIn({
    records: recordsOf({ tasks: times(2100, () => aTask({ status: "archived" })) }),
  });

  let pages = 0;
  tablet.link.carry = async (_request, deliver) => (++pages === 2 ? "timeout" : deliver());
  await syncInTurn(tablet);
  expect(tablet.state()).toBe(before);

  tablet.link.carry = faithfully;
  await syncInTurn(tablet);
  expect(tablet.state().records.task.size).toBe(2100);
});

it("stops at a record from a newer version, and does not move past it", async () => {
  const phone = await newHousehold().signedIn();
  const { lastPulledAt } = phone.state().local.sync;
  const time = "2027-01-11T09:30:00.000Z";
  const page = {
    changes: [{ kind: "habit", record: {} }],
    pulledAt: time,
    serverTime: time,
    hasMore: false,
  };
  phone.link.carry = async () => ({ status: 200, text: JSON.stringify(page) });
  await syncInTurn(phone);
  expect(phone.account.status.getState().failure?.message).toContain("Update Hourfern");
  expect(phone.state().local.sync.lastPulledAt).toBe(lastPulledAt);
});

it("sends changes that a full disk could not take", async () => {
  const home = newHousehold();
  const phone = await home.signedIn();
  phone.hardware.storage.failing.writes = true;
  addTask(phone, "Invoice");
  await syncInTurn(phone);
  expect(titlesIn(await home.stored())).toEqual(["Invoice"]);
});

it("loses nothing when two tabs edit and sync at once", async () => {
  const home = newHousehold();
  const [phone, left] = [await home.signedIn(), await home.signedIn()];
  const right = await home.launch(left.hardware);
  addTask(phone, "Phone");
  addTask(left, "Left");
  addTask(right, "Right");
  await Promise.all([phone, left, right].map(({ account }) => account.syncNow()));
  await syncInTurn(left, right, phone);

  for (const client of [phone, left, right, await home.launch(left.hardware)]) {
    await client.engine.refresh();
    expect(titlesIn(client.state().records)).toEqual(["Left", "Phone", "Right"]);
    expect(pendingOps(client.state())).toBe(0);
  }
});
