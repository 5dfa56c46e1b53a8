import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useEngineState, useRuntime } from "@/state/runtime-context";

import { Button } from "./Button";
import { Notice } from "./Notice";

/** Gives the reason for the system's prompt, once there is a planned task to remind of. */
export function ReminderOffer(): ReactNode {
  const { engine, reminders } = useRuntime();
  const canAsk = useStore(reminders.store, ({ permission }) => permission === "undetermined");
  const leadMin = useEngineState(({ records }) => records.settings.reminderLeadMin);
  const isDue = useEngineState(
    ({ records, local }) =>
      records.settings.notificationsOn &&
      !local.askedForReminders &&
      records.plan.blocks.length > 0,
  );
  if (!canAsk || !isDue) return null;

  const when = leadMin === 0 ? "when each task starts" : `${leadMin} minutes before each task`;
  return (
    <Notice
      tone="quiet"
      icon="notifications-outline"
      title="No need to watch the clock"
      message={`Allow notifications, and Hourfern reminds you ${when}.`}
    >
      <Button
        label="Allow reminders"
        variant="secondary"
        onPress={() => void reminders.requestPermission()}
      />
      <Button
        label="No thanks"
        variant="plain"
        onPress={() => engine.setLocal({ askedForReminders: true })}
      />
    </Notice>
  );
}
