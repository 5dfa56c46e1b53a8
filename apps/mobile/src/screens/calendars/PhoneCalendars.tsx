import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useStore } from "zustand";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { ToggleRow } from "@/components/ToggleRow";
import { useEngineState, useRuntime } from "@/state/runtime-context";

export function PhoneCalendars(): ReactNode {
  const { calendars } = useRuntime();
  const { status, available } = useStore(calendars.store);
  const chosen = useEngineState((state) => state.local.phoneCalendars);
  const sharesTitles = useEngineState((state) => state.local.sharesCalendarTitles);

  if (status === "checking") return null;
  if (status === "unsupported") {
    return (
      <RowGroup title="Phone calendars">
        <Row
          icon="phone-portrait-outline"
          label="Choose them in Hourfern on your phone"
          hint="Their busy times arrive here when you are signed in on both."
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup
      title="Calendars on this device"
      footer="Hourfern only reads them. Free, cancelled and declined events block nothing."
    >
      {status === "no access" && (
        <Row
          icon="calendar-outline"
          tone="accent"
          label="Allow access to calendars"
          onPress={() => void calendars.requestAccess()}
        />
      )}
      {status === "refused" && (
        <Row
          icon="lock-closed-outline"
          tone="accent"
          label="Open system settings"
          hint="Access to calendars is off. Allow it there, then come back."
          onPress={() => void Linking.openSettings()}
        />
      )}
      {status === "failed" && (
        <Row
          icon="alert-circle-outline"
          tone="risk"
          label="Try again"
          hint="The calendars could not be read, so their busy times may be out of date."
          onPress={() => void calendars.refresh()}
        />
      )}
      {status === "ready" && available.length === 0 && (
        <Row
          icon="calendar-outline"
          label="No calendars found"
          hint="Add an account in your calendar app, then come back."
        />
      )}
      {available.map(({ id, name, account }) => (
        <ToggleRow
          key={id}
          icon="calendar-outline"
          label={name}
          hint={account === name ? undefined : account}
          value={id in chosen}
          onChange={(isChosen) => void calendars.choose(id, isChosen)}
        />
      ))}
      {Object.keys(chosen).length > 0 && (
        <ToggleRow
          icon="eye-outline"
          label="Share titles with my other devices"
          hint={
            sharesTitles
              ? "Titles are stored with your account."
              : "Titles stay here. Other devices show “Busy”."
          }
          value={sharesTitles}
          onChange={(isShared) => void calendars.shareTitles(isShared)}
        />
      )}
    </RowGroup>
  );
}
