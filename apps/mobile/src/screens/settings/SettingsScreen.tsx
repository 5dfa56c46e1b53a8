import { changeSettings } from "@hourfern/core/records";
import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { TimeZoneRow } from "@/components/TimeZoneRow";
import { ShortcutSheet } from "@/screens/frame/ShortcutSheet";
import { loadLazyScreens } from "@/screens/lazy/create-lazy-screen";
import { chooseZone } from "@/state/choose-zone";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { AccountSection } from "./AccountSection";
import { DataSection } from "./DataSection";
import { RemindersSection } from "./RemindersSection";

export function SettingsScreen(): ReactNode {
  const runtime = useRuntime();
  const zone = useEngineState((state) => state.records.settings.timeZone);
  const [showsShortcuts, setShowsShortcuts] = useState(false);
  // A prefetch only. The screen that needs the chunk reports a failure.
  useEffect(() => void loadLazyScreens().catch(() => undefined), []);

  return (
    <Screen title="Settings">
      <AccountSection />
      <RowGroup title="Your time">
        <Row
          icon="time-outline"
          label="Time windows"
          hint="Work and private hours, days off"
          onPress={() => router.push("/settings/windows")}
        />
        <Row
          icon="calendar-outline"
          label="Calendars"
          hint="Appointments to plan around"
          onPress={() => router.push("/settings/calendars")}
        />
        <Row
          icon="options-outline"
          label="Planning"
          hint="Deadlines, breaks, daily limit"
          onPress={() => router.push("/settings/planning")}
        />
        <TimeZoneRow
          zone={zone}
          onChange={(timeZone) => chooseZone(runtime, changeSettings({ timeZone }))}
        />
      </RowGroup>
      <RemindersSection />
      <DataSection />
      <RowGroup title="Hourfern">
        {Platform.OS === "web" && (
          <Row
            icon="keypad-outline"
            label="Keyboard shortcuts"
            onPress={() => setShowsShortcuts(true)}
          />
        )}
        <Row
          icon="information-circle-outline"
          label="About"
          onPress={() => router.push("/settings/about")}
        />
      </RowGroup>
      {showsShortcuts && <ShortcutSheet onClose={() => setShowsShortcuts(false)} />}
    </Screen>
  );
}
