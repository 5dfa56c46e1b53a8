import { changeSettings } from "@hourfern/core/records";
import { morningSummaries, reminderBlocks } from "@hourfern/core/reminders";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services";
import type { ReminderPermission } from "@/services/reminders";

import type { Account } from "../account";
import { followPlan } from "../background/follow-plan";
import type { Engine } from "../engine";
import { keepEndpoint } from "./endpoint";
import { createResponses, type Responses } from "./responses";

interface RemindersState {
  /** Null until the system has been asked, which needs reminders to be switched on. */
  permission: ReminderPermission | null;
}

/** Keeps the device's reminders in step with the plan. */
export interface Reminders extends Responses {
  store: StoreApi<RemindersState>;
  /** Resolves once the reminders match the plan. It never rejects. */
  refresh: () => Promise<void>;
  /** Shows the system's prompt. A browser does so only in answer to a tap. */
  requestPermission: () => Promise<void>;
  setEnabled: (isOn: boolean) => Promise<void>;
  allowExactAlarms: () => Promise<void>;
}

export function createReminders(
  engine: Engine,
  services: Pick<Services, "reminders" | "locale">,
  account: Account,
): Reminders {
  const { reminders: service } = services;
  const store = createStore<RemindersState>(() => ({ permission: null }));
  keepEndpoint(engine, service, account);

  const refresh = followPlan(engine, services, async (state, format) => {
    const { onboarded, notificationsOn, reminderLeadMin } = state.records.settings;
    if (!onboarded || !notificationsOn) return service.cancelAll();
    const view = { ...state, now: engine.context().now };
    const permission = await service.schedule(
      reminderBlocks(view, format),
      reminderLeadMin,
      morningSummaries(view, format),
    );
    if (permission !== store.getState().permission) store.setState({ permission });
  });

  async function requestPermission(): Promise<void> {
    store.setState({ permission: await service.requestPermission() });
    engine.setLocal({ askedForReminders: true });
    await refresh();
  }

  return {
    ...createResponses(engine, service),
    store,
    refresh,
    requestPermission,
    setEnabled(notificationsOn) {
      engine.edit(changeSettings({ notificationsOn }));
      return notificationsOn ? requestPermission() : refresh();
    },
    async allowExactAlarms() {
      await service.openExactAlarmSettings?.();
      await refresh();
    },
  };
}
