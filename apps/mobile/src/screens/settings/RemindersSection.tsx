import { changeSettings, REMINDER_LEADS_MIN } from "@hourfern/core/records";
import { formatDuration } from "@hourfern/core/time";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { ChoiceChips } from "@/components/ChoiceChips";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { ToggleRow } from "@/components/ToggleRow";
import { showToast } from "@/lib/overlays";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { PermissionHint } from "./PermissionHint";

const LEAD_OPTIONS = REMINDER_LEADS_MIN.map((value) => ({ value, label: formatDuration(value) }));

const BROWSER_NOTE = "In a browser, reminders appear only while Hourfern is open in a tab.";

export function RemindersSection(): ReactNode {
  const { engine, reminders, services } = useRuntime();
  const settings = useEngineState(({ records }) => records.settings);
  const isOn = settings.notificationsOn;

  function allowExactAlarms(): void {
    reminders.allowExactAlarms().catch(() => {
      showToast({ message: "Look for “Alarms & reminders” in your device's settings" });
    });
  }

  return (
    <RowGroup title="Reminders" footer={isOn && Platform.OS === "web" ? BROWSER_NOTE : undefined}>
      <View>
        <ToggleRow
          icon="notifications-outline"
          label="Notifications"
          value={isOn}
          onChange={(value) => void reminders.setEnabled(value)}
        />
        {isOn && <PermissionHint />}
      </View>
      {isOn && (
        <View className="pb-2 pt-3">
          <ChoiceChips
            label="Reminder lead time"
            options={LEAD_OPTIONS}
            value={settings.reminderLeadMin}
            onChange={(reminderLeadMin) => engine.edit(changeSettings({ reminderLeadMin }))}
          />
        </View>
      )}
      {isOn && (
        <ToggleRow
          icon="sunny-outline"
          label="Morning summary"
          hint="The plan, as your hours begin"
          value={settings.morningSummary}
          onChange={(morningSummary) => engine.edit(changeSettings({ morningSummary }))}
        />
      )}
      {isOn && services.reminders.openExactAlarmSettings && (
        <Row
          icon="alarm-outline"
          label="Allow exact alarms"
          hint="Without them, Android may deliver a reminder up to an hour late"
          onPress={allowExactAlarms}
        />
      )}
    </RowGroup>
  );
}
