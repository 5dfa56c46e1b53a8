import { createFormat, type Format } from "@/lib/format";
import { createQueue } from "@/lib/queue";
import { warnOf } from "@/lib/warn";
import type { Services } from "@/services";

import type { Engine, EngineState } from "../engine";

/**
 * Calls `publish` with the latest plan after each replan. It waits for the save, so it never holds
 * up a tap, and replans that overlap share one call. Gives the function that publishes on demand.
 */
export function followPlan(
  engine: Engine,
  { locale }: Pick<Services, "locale">,
  publish: (state: EngineState, format: Format) => Promise<void>,
): () => Promise<void> {
  const inTurn = createQueue();
  let waiting: Promise<void> | undefined;

  async function publishLatest(): Promise<void> {
    // The screens report a failed save, and the plan on them still holds.
    await engine.saved().catch(() => undefined);
    waiting = undefined;
    const state = engine.store.getState();
    // An app that can't read its data has an empty plan, which must not wipe the real one's traces.
    if (state.status !== "ready") return;
    const zone = state.records.settings.timeZone;
    await publish(state, createFormat({ ...locale(), zone, today: state.outlook.today }));
  }

  function refresh(): Promise<void> {
    return (waiting ??= inTurn(publishLatest).catch(warnOf("Updating reminders or widgets")));
  }

  engine.store.subscribe(({ status, records, outlook }, before) => {
    if (status === "loading") return;
    // A start that changes no record leaves the first call to the screens or the background refresh.
    const isReplanned = outlook !== before.outlook && before.status !== "loading";
    if (records !== before.records || isReplanned) void refresh();
  });
  return refresh;
}
