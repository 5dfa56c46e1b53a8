import { getCalendars, getLocales } from "expo-localization";

import type { DeviceLocale } from "./format";

export function deviceLocale(): DeviceLocale {
  const { uses24hourClock } = getCalendars()[0];
  return {
    locale: getLocales()[0].languageTag,
    hour12: uses24hourClock === null ? undefined : !uses24hourClock,
  };
}
