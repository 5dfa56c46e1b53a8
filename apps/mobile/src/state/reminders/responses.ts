import { finishShownBlock, releaseShownBlock } from "@hourfern/core/reminders";

import { warnOf } from "@/lib/warn";
import type { ReminderResponse, ReminderService } from "@/services/reminders";

import type { Engine } from "../engine";

type Listener = (response: ReminderResponse) => void;

export interface Responses {
  /** Carries out a button where there are no screens, opening the stored data first. */
  answerUnseen: (response: ReminderResponse) => Promise<void>;
  /** Lets the screens answer, beginning with taps that came before them. Gives the way to stop. */
  onResponse: (listener: Listener) => () => void;
}

export function createResponses(engine: Engine, service: ReminderService): Responses {
  const waiting: ReminderResponse[] = [];
  // A link can put a second set of tabs over the first. Only the one in front answers.
  const listeners = new Set<Listener>();

  async function answerUnseen({ action, block }: ReminderResponse): Promise<void> {
    if (!block) return;
    await engine.open();
    if (action === "done") engine.edit(finishShownBlock(block, engine.context().now));
    if (action === "notNow") engine.edit(releaseShownBlock(block));
  }

  service.onResponse((response) => {
    const screens = [...listeners].at(-1);
    if (screens) screens(response);
    else if (response.opensApp) waiting.push(response);
    else answerUnseen(response).catch(warnOf("Answering a reminder"));
  });

  return {
    answerUnseen,
    onResponse(listener) {
      listeners.add(listener);
      waiting.splice(0).forEach(listener);
      return () => void listeners.delete(listener);
    },
  };
}
