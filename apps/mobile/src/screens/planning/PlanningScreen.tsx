import { changeSettings, type Settings } from "@hourfern/core/records";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ToggleRow } from "@/components/ToggleRow";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { MinutesChoice } from "./MinutesChoice";

const PAUSES_MIN = [5, 10, 15, 30];
const DAILY_LIMITS_MIN = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12].map((hours) => hours * 60);

/** `none` is what a setting holds while it is not in use. */
const BREATHING_ROOM = [
  {
    setting: "breakMin",
    icon: "cafe-outline",
    label: "Break between tasks",
    hint: "A pause before the next one starts",
    presets: PAUSES_MIN,
    none: 0,
  },
  {
    setting: "appointmentMarginMin",
    icon: "people-outline",
    label: "Margin around appointments",
    hint: "Kept free before and after each one",
    presets: PAUSES_MIN,
    none: 0,
  },
  {
    setting: "dailyWorkLimitMin",
    icon: "speedometer-outline",
    label: "Daily work limit",
    hint: "The most work planned on one day",
    presets: DAILY_LIMITS_MIN,
    none: null,
  },
] as const;

export function PlanningScreen(): ReactNode {
  const { engine } = useRuntime();
  const settings = useEngineState((state) => state.records.settings);
  const change = (fields: Partial<Settings>): void => void engine.edit(changeSettings(fields));

  return (
    <Screen title="Planning" back="/settings">
      <RowGroup
        title="Deadlines"
        footer="Tasks are planned in the order of their priority, importance and urgency."
      >
        <ToggleRow
          icon="shield-checkmark-outline"
          label="Protect deadlines"
          hint="Move a task forward when that saves its deadline"
          value={settings.protectDeadlines}
          onChange={(protectDeadlines) => change({ protectDeadlines })}
        />
      </RowGroup>
      <RowGroup title="Breathing room">
        {BREATHING_ROOM.map(({ setting, none, ...choice }) => (
          <MinutesChoice
            key={setting}
            {...choice}
            value={settings[setting] ?? 0}
            onChange={(minutes) => change({ [setting]: minutes || none })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
