import { blockDates, weeklyWindows } from "@hourfern/core/hours";
import { emptyRecords, live, repeatRuleSchema } from "@hourfern/core/records";
import { finishTask, updateTask } from "@hourfern/core/tasks";

import { newEmail } from "../server/world";
import { BERLIN, instant, recordsOf, windowsOn } from "../support/builders";
import { addTask, households, syncInTurn, titlesIn } from "./household";
import { faithfully } from "./link";

const newHousehold = households();
const dayOff = (date: string) => blockDates({ first: date, last: date, label: "Away" });

describe("the first sign-in", () => {
  it("joins tasks, their history and blocked dates", async () => {
    const home = newHousehold();
    const [phone, tablet] = [await home.signedIn(), await home.signedOut()];
    addTask(phone, "From the phone");
    phone.engine.edit(dayOff("2027-02-01"));
    tablet.engine.edit(finishTask(addTask(tablet, "From the tablet")));
    for (const date of ["2027-02-01", "2027-03-01"]) tablet.engine.edit(dayOff(date));
    await syncInTurn(phone);
    await home.signIn(tablet);
    await syncInTurn(phone);

    for (const { records } of [phone.state(), tablet.state()]) {
      expect(titlesIn(records)).toEqual(["From the phone", "From the tablet"]);
      expect(live(records.planBlock)).toMatchObject([{ state: "done" }]);
      expect(
        live(records.blockedDate)
          .map(({ date }) => date)
          .sort(),
      ).toEqual(["2027-02-01", "2027-03-01"]);
    }
  });

  it("replaces the device's settings and windows with the account's, even newer ones", async () => {
    const home = newHousehold();
    const windows = windowsOn([2], "07:00", "12:00", "work");
    await home.signedIn({ records: recordsOf({ windows, settings: { reminderLeadMin: 30 } }) });
    const tablet = await home.signedIn({
      records: recordsOf({ settings: { updatedAt: instant("2027-01-11 09:59") } }),
    });

    for (const records of [tablet.state().records, await home.stored()]) {
      expect(records.settings.reminderLeadMin).toBe(30);
      expect(weeklyWindows(records)).toMatchObject([{ weekday: 2, start: "07:00" }]);
    }
  });

  it("uploads nothing from a device that was never set up", async () => {
    const phone = await newHousehold().signedIn({ records: emptyRecords(BERLIN) });
    expect(phone.pushed()).toEqual([]);
  });

  it("stays signed out if the account's data can't be fetched, and needs no new code", async () => {
    const home = newHousehold();
    const phone = await home.signedOut();
    const [before, admission] = [phone.state(), await home.admission()];
    phone.link.carry = async () => "timeout";
    await expect(phone.account.signIn.join(admission)).rejects.toThrow("took too long");
    expect([phone.state(), phone.hardware.credentials.secret]).toEqual([before, null]);

    phone.link.carry = faithfully;
    await phone.account.signIn.join(admission);
    expect(phone.state().local.sync.signedIn).toBe(true);
  });

  it("does not go ahead once the user has called it off", async () => {
    const home = newHousehold();
    const { account, state } = await home.signedOut();
    const admission = await home.admission();
    const joining = account.signIn.join(admission);
    account.signIn.decline(admission);
    await Promise.allSettled([joining]);
    expect(state().local.sync.signedIn).toBe(false);
  });
});

it("never uploads one account's records to another, but those made while signed out join", async () => {
  const home = newHousehold();
  const phone = await home.signedIn();
  const secret = addTask(phone, "Secret");
  addTask(phone, "Secret habit", { repeat: repeatRuleSchema.parse({ unit: "day" }) });
  await syncInTurn(phone);
  phone.setOnline(false);
  addTask(phone, "Secret and never sent");
  await phone.account.signOut("keep");
  phone.setOnline(true);

  const habit = live(phone.state().records.task).find(({ seriesId }) => seriesId !== null);
  for (const id of [secret, habit?.id ?? "", addTask(phone, "Made while signed out")])
    phone.engine.edit(finishTask(id));
  const other = newEmail();
  expect(phone.account.signIn.wouldClear(await home.admission(other))).toBe(true);
  await home.signIn(phone, other);

  for (const records of [phone.state().records, await home.stored(other)]) {
    expect(titlesIn(records)).toEqual(["Made while signed out"]);
    expect([records.planBlock.size, records.series.size, records.timeWindow.size]).toEqual([
      1, 0, 0,
    ]);
  }
  expect((await home.stored()).task.get(secret)).toMatchObject({ deleted: false, status: "open" });
});

it("sends what was kept, and edited since, when the same user signs in again", async () => {
  const home = newHousehold();
  const [phone, tablet] = [await home.signedIn(), await home.signedIn()];
  const id = addTask(phone, "Invoice");
  await phone.account.signOut("keep");
  phone.engine.edit(updateTask(id, { title: "Renamed" }));
  await syncInTurn(tablet);
  home.pass(1000);
  tablet.engine.edit(finishTask(id));
  await syncInTurn(tablet);

  expect(phone.account.signIn.wouldClear(await home.admission())).toBe(false);
  await home.signIn(phone);
  expect((await home.stored()).task.get(id)).toMatchObject({ title: "Renamed", status: "done" });
});

it("sends no deletions when a device is cleared", async () => {
  const home = newHousehold();
  const phone = await home.signedIn();
  addTask(phone, "Invoice");
  await phone.account.signOut("clear");
  expect(phone.state().records).toEqual(emptyRecords(BERLIN));

  await home.signIn(phone);
  expect(titlesIn(phone.state().records)).toEqual(["Invoice"]);
  expect(phone.pushed()).not.toContainEqual(
    expect.objectContaining({ record: expect.objectContaining({ deleted: true }) }),
  );
});

it("clears nothing if the server could not be asked to delete the account", async () => {
  const phone = await newHousehold().signedIn();
  addTask(phone, "Invoice");
  phone.setOnline(false);
  await expect(phone.account.deleteAccount()).rejects.toThrow("can’t be reached");
  expect(titlesIn(phone.state().records)).toEqual(["Invoice"]);
  expect(phone.state().local.sync.signedIn).toBe(true);
});

it("makes an account from a code, and replaces a forgotten password after another code", async () => {
  const home = newHousehold();
  const { signIn, profile, signOut } = (await home.signedOut()).account;
  const identity = { email: home.email, server: null };
  for (const password of ["the forgotten one", "the new one"]) {
    await signIn.requestCode(identity);
    await signIn.join(await signIn.prove(identity, { code: home.server.codeFor(home.email) }));
    await profile.setPassword({ password, currentPassword: "" });
    await signOut("keep");
  }
  await expect(signIn.prove(identity, { password: "the forgotten one" })).rejects.toMatchObject({
    code: "wrong_credentials",
  });
  await expect(signIn.prove(identity, { password: "the new one" })).resolves.toHaveProperty(
    "token",
  );
});
