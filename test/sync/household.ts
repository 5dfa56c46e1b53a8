import { setImmediate } from "node:timers/promises";

import {
  EMPTY_TASK_DRAFT,
  emptyRecords,
  live,
  withChanges,
  type PlanBlock,
  type Records,
  type TaskDraft,
} from "@hourfern/core/records";
import { addTasks } from "@hourfern/core/tasks";

import type { Admission } from "@/state/account/sign-in";

import { createMemoryCredentials } from "../doubles/credentials";
import { createMemoryStorage } from "../doubles/storage";
import { newEmail, openWorld, type World } from "../server/world";
import { at, BERLIN, MONDAY_10, newId, recordsOf } from "../support/builders";
import { storedValuesOf } from "../support/stored-values";
import { openClient, type Client, type Hardware } from "./client";

interface Setup extends Partial<Pick<Hardware, "skewMs" | "newId">> {
  records?: Records;
}

export async function hardwareWith({
  records = recordsOf(),
  ...rest
}: Setup = {}): Promise<Hardware> {
  const storage = createMemoryStorage(await storedValuesOf(records));
  return { storage, credentials: createMemoryCredentials(), skewMs: 0, newId, ...rest };
}

/** One user's devices around a server, from Monday at 10:00. Nothing syncs unless told or started. */
export class Household {
  readonly email = newEmail();
  readonly clients = new Set<Client>();
  readonly server: World;

  constructor(server: World) {
    this.server = server;
    this.moveTo(MONDAY_10);
  }

  async launch(hardware: Hardware): Promise<Client> {
    const client = await openClient(this.server, hardware);
    this.clients.add(client);
    return client;
  }

  async signedOut(setup?: Setup): Promise<Client> {
    return this.launch(await hardwareWith(setup));
  }

  async admission(email = this.email): Promise<Admission> {
    return { email, server: null, ...(await this.server.sessionFor(email)) };
  }

  async signIn(client: Client, email?: string): Promise<void> {
    await client.account.signIn.join(await this.admission(email));
    await client.account.syncNow();
  }

  async signedIn(setup?: Setup): Promise<Client> {
    const client = await this.signedOut(setup);
    await this.signIn(client);
    return client;
  }

  /** A closed app sees no time pass. Launching its hardware again is a restart. */
  async close(client: Client): Promise<Hardware> {
    this.clients.delete(client);
    await client.engine.saved();
    return client.hardware;
  }

  pass(ms: number): void {
    this.server.pass(ms);
    for (const { clock, hardware } of this.clients)
      clock.set(this.server.services.now() + hardware.skewMs);
  }

  moveTo(wall: string): void {
    this.pass(at(wall) - this.server.services.now());
  }

  /** What the server holds for an account. */
  async stored(email = this.email): Promise<Records> {
    const { accounts, records } = this.server.services.store;
    const { id } = await accounts.findOrCreate(email);
    const rows = await records.changedAfter(id, 0, { rows: Infinity, bytes: Infinity });
    return withChanges(
      emptyRecords(BERLIN),
      rows.map(({ json }) => JSON.parse(json)),
    );
  }
}

/** Gives each test of a file its own household on one server. */
export function households(): () => Household {
  let server: World;
  beforeAll(async () => void (server = await openWorld()));
  afterAll(() => server.close());
  return () => new Household(server);
}

export async function syncInTurn(...clients: Client[]): Promise<void> {
  for (const client of clients) await client.account.syncNow();
}

/** Waits until the syncs that the clients started by themselves have ended. */
export async function untilIdle(...clients: Client[]): Promise<void> {
  do await setImmediate();
  while (clients.some(({ account }) => account.status.getState().syncing));
}

/** Gives the new task's id. */
export function addTask(
  { engine }: Client,
  title: string,
  fields: Partial<TaskDraft> = {},
): string {
  const [added] = engine.edit(addTasks([{ ...EMPTY_TASK_DRAFT, title, ...fields }])).changes;
  return (added?.record as { id: string }).id;
}

export function titlesIn({ task }: Records): string[] {
  return live(task)
    .map(({ title }) => title)
    .sort();
}

export function plannedBlockOf(client: Client, taskId: string): PlanBlock {
  const block = client.state().records.plan.blocks.find((planned) => planned.taskId === taskId);
  if (!block) throw new Error("The task has no planned block");
  return block;
}
