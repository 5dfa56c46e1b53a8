import { finishShownBlock, type ShownBlock } from "@hourfern/core/reminders";
import { widgetSnapshot } from "@hourfern/core/widgets";

import { createQueue } from "@/lib/queue";
import { warnOf } from "@/lib/warn";
import type { Services } from "@/services";

import { followPlan } from "../background/follow-plan";
import type { Engine } from "../engine";

/** Keeps the home-screen widgets in step with the plan, and takes their ticks. */
export interface Widgets {
  /** Resolves once the widgets have the latest plan. It never rejects. */
  refresh: () => Promise<void>;
  tick: (block: ShownBlock) => Promise<void>;
  /** Applies the ticks that a widget kept while the app wasn't running. It never rejects. */
  takeTicks: () => Promise<void>;
}

export function createWidgets(
  engine: Engine,
  services: Pick<Services, "widgets" | "locale" | "lifecycle">,
): Widgets {
  const { widgets: service, lifecycle } = services;
  const inTurn = createQueue();

  const refresh = followPlan(engine, services, async (state, format) => {
    await service?.publish(widgetSnapshot(state, format));
  });

  async function applyWaitingTicks(): Promise<void> {
    const ticks = service?.ticks?.waiting() ?? [];
    const last = ticks.at(-1);
    if (!last || engine.store.getState().status !== "ready") return;
    for (const { block, at } of ticks) engine.edit(finishShownBlock(block, at));
    // Until they are saved and drawn, the widget has to keep the ticks and hide their tasks.
    await engine.saved();
    await refresh();
    service?.ticks?.markTaken(last);
  }

  function takeTicks(): Promise<void> {
    return inTurn(applyWaitingTicks).catch(warnOf("Taking in the widget's ticks"));
  }

  lifecycle.onResume(() => void takeTicks());
  engine.store.subscribe(({ status }, before) => {
    if (status !== before.status) void takeTicks();
  });

  return {
    refresh,
    takeTicks,
    async tick(block) {
      await engine.open();
      engine.edit(finishShownBlock(block, engine.context().now));
    },
  };
}
