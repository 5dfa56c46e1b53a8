import { setImmediate } from "node:timers/promises";

import { live } from "@hourfern/core/records";
import { shownBlockSchema } from "@hourfern/core/reminders";
import { finishTask } from "@hourfern/core/tasks";
import { widgetContentAt } from "@hourfern/core/widgets";
import { at, aTask, instant, recordsOf } from "@test/support/builders";
import { createDevice, type Device } from "@test/support/device";
import { households, type Household } from "@test/sync/household";
import { createLink } from "@test/sync/link";

import type { Services } from "@/services";

import { refreshInBackground } from "./refresh";

const newHousehold = households();
const invoice = aTask({ notBefore: instant("2027-01-11 14:00") });
const IPHONE = { platform: "ios", pushToken: "token", endpointRef: "iPhone 15" } as const;

async function launch(
  services: Partial<Services>,
  pushToken: string = IPHONE.pushToken,
): Promise<Device> {
  const phone = await createDevice({ records: recordsOf({ tasks: [invoice] }), services });
  phone.doubles.reminders.endpoint = { ...IPHONE, pushToken };
  await phone.engine.open();
  return phone;
}

async function signIn(phone: Device, home: Household): Promise<void> {
  await phone.account.signIn.join(await home.admission());
  await refreshInBackground(phone);
}

async function signedInPhone(): Promise<{ phone: Device; home: Household }> {
  const home = newHousehold();
  const phone = await launch({ backend: createLink(home.server) });
  await signIn(phone, home);
  return { phone, home };
}

const endpointsIn = async (home: Household): Promise<unknown[]> =>
  live((await home.stored()).deviceEndpoint);

test("a task finished on another device stops reminding after a background refresh", async () => {
  const { phone, home } = await signedInPhone();
  expect(phone.doubles.reminders.pending).toHaveLength(1);
  const laptop = await home.signedIn();
  laptop.engine.edit(finishTask(invoice.id));
  await laptop.account.syncNow();

  await refreshInBackground(phone);
  expect(phone.doubles.reminders.pending).toEqual([]);
  expect(phone.doubles.widgets.snapshot.tasks).toEqual([]);
});

test("a tick on the widget reaches the account without the app being opened", async () => {
  const { phone, home } = await signedInPhone();
  await phone.widgets.tick(shownBlockSchema.parse(phone.doubles.widgets.snapshot.tasks[0]?.block));
  await refreshInBackground(phone);
  expect((await home.stored()).task.get(invoice.id)?.status).toBe("done");
});

test("midnight rewrites the reminders and the snapshot while the app is open", async () => {
  const { clock, reminders, widgets } = (await signedInPhone()).phone.doubles;
  clock.set(at("2027-01-12 00:00"));
  await setImmediate();
  expect(reminders.pending).toMatchObject([{ at: at("2027-01-12 08:50") }]);
  expect(widgetContentAt(widgets.snapshot, clock.now()).tasks).toMatchObject([{ time: "09:00" }]);
});

describe("the phone's endpoint", () => {
  test("is registered at sign-in, and not before", async () => {
    const home = newHousehold();
    const phone = await launch({ backend: createLink(home.server) });
    expect(phone.doubles.reminders.calls).not.toContainEqual({ name: "registerEndpoint" });
    await signIn(phone, home);
    expect(await endpointsIn(home)).toMatchObject([IPHONE]);
  });

  test.each([
    ["takes a new token", "renewed", "renewed"],
    ["keeps its token when none can be had", "", IPHONE.pushToken],
  ])("stays one after a restart, and %s", async (_name, given, pushToken) => {
    const { phone, home } = await signedInPhone();
    const { storage, credentials, backend } = phone.services;
    await refreshInBackground(await launch({ storage, credentials, backend }, given));
    expect(await endpointsIn(home)).toMatchObject([{ pushToken }]);
  });

  test.each(["keep", "clear"] as const)(
    "goes with a sign-out (%s), and comes back with a sign-in",
    async (data) => {
      const { phone, home } = await signedInPhone();
      await phone.account.signOut(data);
      expect(await endpointsIn(home)).toEqual([]);
      await signIn(phone, home);
      expect(await endpointsIn(home)).toMatchObject([IPHONE]);
    },
  );

  test("goes with the account, as do the reminders and the widget's tasks", async () => {
    const { phone } = await signedInPhone();
    await phone.account.deleteAccount();
    await setImmediate();
    expect(phone.state().records.deviceEndpoint.size).toBe(0);
    expect(phone.doubles.reminders.calls.at(-1)).toEqual({ name: "cancelAll" });
    expect(phone.doubles.widgets.snapshot.tasks).toEqual([]);
  });
});
