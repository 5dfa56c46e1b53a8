import { finishShownBlock, releaseShownBlock } from "@hourfern/core/reminders";

import { warnOf } from "@/lib/warn";
import type { ReminderResponse, ReminderService } from "@/services/reminders";

import type { Engine } from "../engine";

/** What the screens should show after a tap on a reminder. */
export type ReminderOutcome =
  | { kind: "today" }
  | { kind: "task"; taskId: string }
  | { kind: "done" | "notNow"; taskId: string; undo: () => void };

export interface Responses {
  /** Needs no screen, and opens the stored data if the tap started the app. */
  respond: (response: ReminderResponse) => Promise<void>;
  /** Also tells of a tap that came before the screens did. Gives the function that stops it. */
  onOutcome: (listener: (outcome: ReminderOutcome) => void) => () => void;
}

export function createResponses(engine: Engine, service: ReminderService): Responses {
  let show: ((outcome: ReminderOutcome) => void) | undefined;
  let unseen: ReminderOutcome | undefined;

  function carryOut({ action, block }: ReminderResponse): ReminderOutcome | undefined {
    if (!block) return { kind: "today" };
    const { taskId } = block;
    if (action === "open") return { kind: "task", taskId };
    const { changes, undo } = engine.edit(
      action === "done" ? finishShownBlock(block, engine.context().now) : releaseShownBlock(block),
    );
    return changes.length > 0 ? { kind: action, taskId, undo } : undefined;
  }

  async function respond(response: ReminderResponse): Promise<void> {
    await engine.open();
    const outcome = carryOut(response);
    if (!outcome) return;
    if (show) show(outcome);
    else if (response.opensApp) unseen = outcome;
  }

  service.onResponse((response) => void respond(response).catch(warnOf("Answering a reminder")));

  return {
    respond,
    onOutcome(listener) {
      const earlier = unseen;
      show = listener;
      unseen = undefined;
      if (earlier) listener(earlier);
      return () => (show = undefined);
    },
  };
}
