import { editPatch, emptyDevice, type ReplanCause } from "@hourfern/core/device";
import { replan, tryEdit } from "@hourfern/core/planner";
import { InputError, type Edit, type EditContext } from "@hourfern/core/records";
import { MINUTE_MS } from "@hourfern/core/time";
import { undoEdit } from "@hourfern/core/undo";
import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";

import { clearPatch } from "./clear-patch";
import type { Edited, Engine, EngineState } from "./engine-types";
import { createHolidayCache } from "./holiday-cache";
import { createStep, type PatchMaker, type Step, type Stepped } from "./step";
import { NewerDataError } from "./storage/device-store";
import { toDeviceData, type Entries } from "./storage/entries";
import { createSaver } from "./storage/saver";

export type { Edited, Engine, EngineState };

type EngineServices = Pick<Services, "storage" | "clock" | "lifecycle" | "newId">;

const NO_CHANGE: PatchMaker = () => ({});

export function createEngine({ storage, clock, lifecycle, newId }: EngineServices): Engine {
  const holidays = createHolidayCache();
  const empty = emptyDevice(clock.deviceZone());
  const store = createStore<EngineState>(() => ({
    ...empty,
    status: "loading",
    outlook: replan(empty.records, contextFor(empty)).outlook,
    now: clock.now(),
    saveFailed: false,
    holidaysMissing: false,
  }));
  const saver = createSaver<Step>(storage, { current: store.getState, rebase });
  let holidaysLoading = Promise.resolve();
  let opening: Promise<void> | undefined;

  function contextFor({ local }: Pick<EngineState, "local">): EditContext {
    const { clockOffsetMs } = local.sync;
    return { now: clock.now(), clockOffsetMs, holidays: holidays.current(), newId };
  }

  function after(state: EngineState, { data, outlook }: Stepped): EngineState {
    return { ...state, ...data, ...(outlook && { outlook, now: clock.now() }) };
  }

  function transact(make: PatchMaker, cause: ReplanCause | null): Stepped {
    const state = store.getState();
    if (state.status !== "ready") throw new Error("The stored data is not open");
    return commit(state, make, cause);
  }

  function commit(state: EngineState, make: PatchMaker, cause: ReplanCause | null): Stepped {
    const step = createStep(make, cause, newId);
    const stepped = step(state, contextFor(state));
    saver.add(stepped.patches, step);
    store.setState(after(state, stepped));
    const { settings } = stepped.data.records;
    if (settings !== state.records.settings) followHolidays(cause ?? "sync");
    void flush().catch(() => undefined);
    return stepped;
  }

  function rebase(stored: Entries, unsaved: readonly Step[]): void {
    let state = { ...store.getState(), ...toDeviceData(stored, empty) };
    const run = (step: Step, keep: boolean): void => {
      const stepped = step(state, contextFor(state));
      saver.add(stepped.patches, keep ? step : undefined);
      state = after(state, stepped);
    };
    for (const step of unsaved) {
      try {
        run(step, true);
      } catch (error) {
        // The other writer made this step moot, by finishing the same task for example.
        if (!(error instanceof InputError)) throw error;
      }
    }
    if (state.status !== "ready") return store.setState(state);
    // This replan is not saved by itself, or two tabs could answer each other for ever.
    run(createStep(NO_CHANGE, "sync", newId), false);
    store.setState(state);
    followHolidays("sync");
  }

  function followHolidays(cause: ReplanCause): void {
    holidaysLoading = holidaysLoading.then(async () => {
      const { settings } = store.getState().records;
      const stale = !holidays.fits(settings);
      const holidaysMissing = stale && !(await holidays.load(settings));
      if (holidaysMissing !== store.getState().holidaysMissing) store.setState({ holidaysMissing });
      if (stale && !holidaysMissing && store.getState().status === "ready") {
        transact(NO_CHANGE, cause);
      }
    });
  }

  async function flush(): Promise<void> {
    try {
      await saver.flush();
      if (store.getState().saveFailed) store.setState({ saveFailed: false });
    } catch (error) {
      store.setState(error instanceof NewerDataError ? { status: "newer" } : { saveFailed: true });
      throw error;
    }
  }

  /** False when storage can't be read. An app that is open carries on with what it has. */
  async function catchUp(): Promise<boolean> {
    try {
      await saver.catchUp();
      return true;
    } catch (error) {
      if (error instanceof NewerDataError) store.setState({ status: "newer" });
      else if (store.getState().status === "loading") store.setState({ status: "unreadable" });
      return false;
    }
  }

  async function refresh(): Promise<void> {
    if (!(await catchUp()) && store.getState().status !== "ready") return;
    followHolidays("time");
    await holidaysLoading;
    commit({ ...store.getState(), status: "ready" }, NO_CHANGE, "time");
  }

  function tickEachMinute(): void {
    clock.after(MINUTE_MS - (clock.now() % MINUTE_MS), () => {
      tickEachMinute();
      const { status, outlook, now: before } = store.getState();
      const now = clock.now();
      if (status !== "ready") return;
      if (now >= outlook.expiresAt || now < before) transact(NO_CHANGE, "time");
      else store.setState({ now });
    });
  }

  function edit(change: Edit): Edited {
    const before = store.getState().records;
    const make: PatchMaker = (data, context) =>
      editPatch(data, change(data.records, context), context);
    const { changes = [] } = transact(make, "edit").patches[0];
    return { changes, undo: () => void edit(undoEdit(before, changes)) };
  }

  storage.onForeignWrite?.(() => void catchUp());
  lifecycle.onResume(() => void refresh());
  tickEachMinute();

  return {
    store,
    edit,
    transact,
    refresh,
    async open() {
      if (store.getState().status === "ready") return;
      await (opening ??= refresh().finally(() => (opening = undefined)));
    },
    async saved() {
      await holidaysLoading;
      await flush();
    },
    context: () => contextFor(store.getState()),
    preview: (change) => tryEdit(store.getState().records, change, contextFor(store.getState())),
    setLocal: (local) => void transact(() => ({ local }), null),
    clear: () => void transact((data) => clearPatch(data, clock.deviceZone()), "sync"),
  };
}
