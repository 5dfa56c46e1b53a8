import { loadCountries } from "@hourfern/core/holidays";
import { changeSettings } from "@hourfern/core/records";
import { useState, type ReactNode } from "react";

import { LoadedPickerSheet } from "@/components/LoadedPickerSheet";
import type { PickerOption } from "@/components/PickerSheet";
import { Row } from "@/components/Row";
import { useLoaded } from "@/lib/use-loaded";
import { useEngineState, useRuntime } from "@/state/runtime-context";

/** Countries and their states in one list, so that one search finds either: "DEU", "DEU/BY". */
async function loadPlaces(): Promise<PickerOption[]> {
  return (await loadCountries()).flatMap(({ code, name, regions }) => [
    {
      value: code,
      label: name,
      keywords: code,
      hint: regions.length > 0 ? "Nationwide holidays only" : undefined,
    },
    ...regions.map((region) => ({
      value: `${code}/${region.code}`,
      label: `${name} · ${region.name}`,
      keywords: code,
    })),
  ]);
}

export function CountryRow(): ReactNode {
  const { engine } = useRuntime();
  const { holidayCountry, holidayRegion, skipHolidays } = useEngineState(
    (state) => state.records.settings,
  );
  const places = useLoaded(loadPlaces);
  const [isPicking, setPicking] = useState(false);
  const chosen = [holidayCountry, holidayRegion].filter(Boolean).join("/");

  function pick(place: string): void {
    const [country = null, region = null] = place.split("/");
    setPicking(false);
    engine.edit(changeSettings({ holidayCountry: country, holidayRegion: region }));
  }

  return (
    <>
      <Row
        icon="earth-outline"
        label="Country"
        hint={skipHolidays && !holidayCountry ? "Choose whose holidays apply to you" : undefined}
        value={
          holidayCountry ? places.value?.find(({ value }) => value === chosen)?.label : "Not set"
        }
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <LoadedPickerSheet
          title="Country"
          searchLabel="Search by country or state"
          options={places}
          selected={[chosen]}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
