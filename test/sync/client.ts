import type { Change, Task } from "@hourfern/core/records";

import { createAccount, type Account } from "@/state/account";
import { createEngine, type Engine, type EngineState } from "@/state/engine";

import { createManualClock, type ManualClock } from "../doubles/clock";
import type { MemoryCredentials } from "../doubles/credentials";
import { createManualLifecycle, type ManualLifecycle } from "../doubles/lifecycle";
import { createManualNetwork } from "../doubles/network";
import type { MemoryStorage } from "../doubles/storage";
import type { InProcessServer } from "../server/in-process";
import { BERLIN } from "../support/builders";
import { createLink, opsIn, type Link } from "./link";

/** What outlasts a run of the app. Two clients on the same hardware are two tabs. */
export interface Hardware {
  storage: MemoryStorage;
  credentials: MemoryCredentials;
  /** How far its clock is ahead. */
  skewMs: number;
  newId: () => string;
}

/** One run of the app's real engine and sync client. */
export interface Client {
  hardware: Hardware;
  engine: Engine;
  account: Account;
  link: Link;
  clock: ManualClock;
  lifecycle: ManualLifecycle;
  state: () => EngineState;
  task: (id: string) => Task | undefined;
  /** Every record that it has tried to push. */
  pushed: () => Change[];
  setOnline: (online: boolean) => void;
}

export async function openClient(server: InProcessServer, hardware: Hardware): Promise<Client> {
  const link = createLink(server);
  const clock = createManualClock(server.services.now() + hardware.skewMs, BERLIN);
  const lifecycle = createManualLifecycle();
  const network = createManualNetwork();
  const services = { ...hardware, backend: link, clock, lifecycle, network };
  const engine = createEngine(services);
  const account = createAccount(engine, services);
  const state = engine.store.getState;
  await engine.open();
  await engine.saved();
  return {
    hardware,
    engine,
    account,
    link,
    clock,
    lifecycle,
    state,
    task: (id) => state().records.task.get(id),
    pushed: () => link.requests.flatMap(opsIn),
    setOnline(online) {
      link.up = online;
      network.setConnected(online);
    },
  };
}
