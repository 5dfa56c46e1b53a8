import assert from "node:assert/strict";

import { readBackup, toBackup, type BackupContents } from "@hourfern/core/backup";
import { derivedId, InputError, live } from "@hourfern/core/records";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@hourfern/core/time";

import type { World } from "../server/world";
import { recordsOf } from "../support/builders";
import { addTask, Household } from "../sync/household";
import { Actor, type Stage } from "./actor";
import { expectConverged, expectSameView } from "./agreement";
import { createDice, NothingToPick, type Dice } from "./dice";
import { randomEdit } from "./edits";
import { Ledger } from "./ledger";
import { expectNoEditLost } from "./lost-edits";
import { Wire } from "./wire";

const MOVES = 40;
const SKEWS_MS = [DAY_MS, -DAY_MS, HOUR_MS, -HOUR_MS];
const WAITS_MS = [40_000, 20 * MINUTE_MS, 3 * HOUR_MS, DAY_MS, 3 * DAY_MS];

type Move = (actor: Actor) => unknown;

function movesOn({ home, ledger, wire }: Stage, actors: Actor[], dice: Dice): [number, Move][] {
  const backups: BackupContents[] = [];
  const named =
    (name: string, move: Move): Move =>
    (actor) => {
      ledger.note(`${home.server.stamp()} ${actor.name}: ${name}`);
      return move(actor);
    };
  const inApp = (name: string, move: Move): Move =>
    named(name, (actor) => actor.wake().then(() => move(actor)));

  const edit = inApp("edit", (actor) => {
    const [name, change] = randomEdit(dice, actor.client.state(), `Text ${ledger.story.length}`);
    ledger.note(`  ${name}`);
    actor.edit(change);
  });
  const wait = named("wait", () => {
    for (const actor of actors) actor.forgetUndo();
    home.pass(dice.pick(WAITS_MS));
  });
  const setClock = named("set the clock", ({ client }) => {
    client.hardware.skewMs = dice.pick([0, ...SKEWS_MS]);
    ledger.clocksHeld = false;
    ledger.note(`  ${client.hardware.skewMs} ms ahead`);
  });

  return [
    [48, edit],
    [5, inApp("undo", (actor) => actor.undo())],
    // A call gives up after seconds, so none is left under way while hours pass.
    [7, (actor) => wire.abandon().then(() => wait(actor))],
    [4, named("go offline", ({ client }) => client.setOnline(false))],
    [7, inApp("go online and sign in", (actor) => actor.signIn())],
    [4, named("kill the app", (actor) => actor.kill())],
    [1, inApp("sign out", ({ client }) => void client.account.signOut("keep"))],
    [Number(dice.oneIn(3)), setClock],
    [
      2,
      inApp("export", ({ client }) =>
        backups.push(
          readBackup(JSON.stringify(toBackup(client.state().records, client.clock.now()))),
        ),
      ),
    ],
    [2, inApp("restore", (actor) => actor.restore(dice.pick(backups)))],
  ];
}

async function cast(stage: Stage, dice: Dice, seed: number): Promise<Actor[]> {
  let idsMade = 0;
  const newId = (): string => derivedId(`history ${seed} ${++idsMade}`);
  const actors: Actor[] = [];
  for (const name of ["phone", "tablet", "laptop"]) {
    const windows = live(recordsOf().timeWindow).map((window) => ({ ...window, id: newId() }));
    const skewMs = dice.oneIn(6) ? dice.pick(SKEWS_MS) : 0;
    stage.ledger.note(`${name}: clock ${skewMs} ms ahead`);
    const client = await stage.home.signedOut({ records: recordsOf({ windows }), skewMs, newId });
    addTask(client, `From the ${name}`, { durationMin: 240, splittable: true });
    await stage.home.signIn(client);
    actors.push(new Actor(name, client, stage));
  }
  return actors;
}

async function play(stage: Stage, dice: Dice, seed: number): Promise<void> {
  const { home, ledger, wire } = stage;
  const actors = await cast(stage, dice, seed);
  const moves = movesOn(stage, actors, dice);
  await wire.settle();

  for (let made = 0; made < MOVES; made++) {
    home.pass(250);
    try {
      await dice.weighted(moves)(dice.pick(actors));
    } catch (error) {
      if (!(error instanceof InputError || error instanceof NothingToPick)) throw error;
    }
    for (let left = dice.below(8); left > 0 && (await wire.step({ lossy: true })); left--);
  }

  ledger.note("Every device comes online");
  await wire.settle();
  for (const actor of actors) await actor.wake().then(() => actor.signIn());
  await wire.settle();
  const clients = actors.map(({ client }) => client);
  // A real timer ignores the clock being set back, but the test clock's does not.
  if (!ledger.clocksHeld) for (const { lifecycle } of clients) lifecycle.resume();
  for (const ms of [0, MINUTE_MS, 1000]) {
    home.pass(ms);
    await wire.settle();
  }
  expectConverged(clients, await home.stored());
  expectNoEditLost(ledger, await home.stored());

  const { pushes } = wire;
  for (const { lifecycle } of clients) lifecycle.resume();
  await wire.settle();
  assert.equal(wire.pushes, pushes, "Idle devices went on writing");
  if (ledger.clocksHeld && clients.every(({ hardware }) => hardware.skewMs === 0))
    expectSameView(clients);
}

/** Plays the history of one seed, and throws with its story if a promise of sync was broken. */
export async function runHistory(server: World, seed: number): Promise<void> {
  const dice = createDice(seed);
  const ledger = new Ledger(server);
  const home = new Household(server);
  try {
    await play({ home, ledger, wire: new Wire(dice, ledger) }, dice, seed);
  } catch (cause) {
    throw new Error(`${ledger.story.join("\n")}\nHistory ${seed}: ${(cause as Error).message}`, {
      cause,
    });
  } finally {
    for (const { link } of home.clients) link.streams.forEach((end) => end());
  }
}
