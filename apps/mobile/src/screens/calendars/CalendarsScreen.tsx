import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Screen } from "@/components/Screen";

import { Appointments } from "./Appointments";
import { CalendarFiles } from "./CalendarFiles";
import { OtherDevices } from "./OtherDevices";
import { PhoneCalendars } from "./PhoneCalendars";

export function CalendarsScreen(): ReactNode {
  return (
    <Screen title="Calendars" back="/settings">
      <AppText variant="label" tone="quiet">
        Work and private tasks are planned around everything here.
      </AppText>
      <Appointments />
      <PhoneCalendars />
      <OtherDevices />
      <CalendarFiles />
    </Screen>
  );
}
