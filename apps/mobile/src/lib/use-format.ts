import { useEngineState } from "@/state/runtime-context";

import { deviceLocale } from "./device-locale";
import { createFormat, type Format } from "./format";

let latest: Format | undefined;

/** Every row asks, so all share one until the day or the zone changes. */
function sharedFormat(zone: string, today: string): Format {
  if (latest?.zone !== zone || latest.today !== today) {
    latest = createFormat({ ...deviceLocale(), zone, today });
  }
  return latest;
}

export function useFormat(): Format {
  return useEngineState(({ records, outlook }) =>
    sharedFormat(records.settings.timeZone, outlook.today),
  );
}
