import type { Client } from "./client";
import { addTask, households, syncInTurn, titlesIn, untilIdle } from "./household";

const newHousehold = households();

async function twoOpenApps() {
  const home = newHousehold();
  const [phone, tablet] = [await home.signedIn(), await home.signedIn()];
  const wait = async (seconds: number): Promise<void> => {
    for (let second = 0; second < seconds; second++) {
      home.pass(1000);
      await untilIdle(phone, tablet);
    }
  };
  stops = [phone.account.start(), tablet.account.start()];
  await untilIdle(phone, tablet);
  return { home, phone, tablet, wait };
}

const titlesOn = (client: Client): string[] => titlesIn(client.state().records);

let stops: (() => void)[] = [];
afterEach(() => stops.forEach((stop) => stop()));

it("shows an edit on the other device within a second", async () => {
  const { phone, tablet, wait } = await twoOpenApps();
  phone.link.requests.length = 0;
  addTask(phone, "Invoice");
  await wait(1);
  expect(titlesOn(tablet)).toEqual(["Invoice"]);
  expect(phone.link.requests.map(({ method }) => method)).toEqual(["GET", "POST", "GET"]);
});

it("sends what waits as soon as the connection is back", async () => {
  const { phone, tablet, wait } = await twoOpenApps();
  phone.setOnline(false);
  addTask(phone, "Invoice");
  await wait(20);
  phone.setOnline(true);
  await untilIdle(phone, tablet);
  expect(titlesOn(tablet)).toEqual(["Invoice"]);
});

it("sends what waits when the app opens", async () => {
  const home = newHousehold();
  const phone = await home.signedIn();
  addTask(phone, "Invoice");
  const reopened = await home.launch(await home.close(phone));
  stops = [reopened.account.start()];
  await untilIdle(reopened);
  expect(titlesIn(await home.stored())).toEqual(["Invoice"]);
});

it("tries a silent server again after 1, 2, 4, 8, 16 and then every 30 seconds", async () => {
  const { phone, tablet, wait } = await twoOpenApps();
  const tries: number[] = [];
  phone.link.carry = async (_request, deliver) =>
    tries.push(phone.clock.now() / 1000) > 7 ? deliver() : "timeout";
  addTask(phone, "Invoice");
  await wait(92);
  expect(tries.slice(1, 8).map((time, index) => time - (tries[index] ?? 0))).toEqual([
    1, 2, 4, 8, 16, 30, 30,
  ]);
  expect(titlesOn(tablet)).toEqual(["Invoice"]);
});

it("opens a broken event stream again", async () => {
  const { tablet, wait } = await twoOpenApps();
  tablet.link.streams.forEach((end) => end());
  expect(tablet.link.streams.size).toBe(0);
  await wait(1);
  expect(tablet.link.streams.size).toBe(1);
});

it("gives up its stream in the background, and still polls within a minute", async () => {
  const { phone, tablet, wait } = await twoOpenApps();
  tablet.lifecycle.pause();
  addTask(phone, "Invoice");
  await wait(10);
  expect(titlesOn(tablet)).toEqual([]);
  await wait(49);
  expect(titlesOn(tablet)).toEqual(["Invoice"]);
});

it("pulls at once on coming back to the foreground", async () => {
  const { phone, tablet } = await twoOpenApps();
  tablet.lifecycle.pause();
  addTask(phone, "Invoice");
  await syncInTurn(phone);
  tablet.lifecycle.resume();
  await untilIdle(tablet);
  expect(titlesOn(tablet)).toEqual(["Invoice"]);
});

it("calls nobody after signing out", async () => {
  const { phone, wait } = await twoOpenApps();
  await phone.account.signOut("keep");
  phone.link.requests.length = 0;
  addTask(phone, "Invoice");
  await wait(60);
  expect([phone.link.requests, [...phone.link.streams]]).toEqual([[], []]);
});
