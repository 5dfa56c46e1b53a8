import { isTimeZone } from "@hourfern/core/time";

import { zoneLabel } from "./labels";

interface ZoneOption {
  value: string;
  label: string;
  hint: string;
  keywords: string;
  /** Every name that the zone goes by, the usual one first. */
  names: string[];
}

const UTC: ZoneOption = {
  value: "UTC",
  label: "UTC",
  hint: "Coordinated Universal Time",
  keywords: "GMT",
  names: ["UTC", "Etc/UTC"],
};

export async function loadZoneOptions(): Promise<ZoneOption[]> {
  const { rawTimeZones } = await import("@vvo/tzdb");
  const options = rawTimeZones.map((zone) => ({
    value: zone.name,
    label: zoneLabel(zone.name),
    hint: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: [zone.abbreviation, ...zone.mainCities, ...zone.group].join(" "),
    names: [zone.name, ...zone.group],
  }));
  return [...options, UTC].sort((one, other) => (one.label < other.label ? -1 : 1));
}

/** iOS knows some zones only by an older name. */
export function supportedName({ names }: ZoneOption): string | undefined {
  return names.find(isTimeZone);
}
