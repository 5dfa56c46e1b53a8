import { useState, type ReactNode } from "react";

import { showToast } from "@/lib/overlays";
import { useLoaded } from "@/lib/use-loaded";
import { loadZoneOptions, supportedName } from "@/lib/zone-options";

import { LoadedPickerSheet } from "./LoadedPickerSheet";
import { Row } from "./Row";

interface Props {
  zone: string;
  onChange: (zone: string) => void;
}

function ZonePicker({ zone, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const options = useLoaded(loadZoneOptions);
  const current = options.value?.find(({ names }) => names.includes(zone));

  function pick(picked: string): void {
    const option = options.value?.find(({ value }) => value === picked);
    const name = option && supportedName(option);
    if (!name)
      return showToast({ message: "This device doesn’t know that zone. Choose a city nearby." });
    onClose();
    onChange(name);
  }

  return (
    <LoadedPickerSheet
      title="Time zone"
      searchLabel="Search by city or country"
      options={options}
      selected={current ? [current.value] : []}
      onPick={pick}
      onClose={onClose}
    />
  );
}

export function TimeZoneRow({ zone, onChange }: Props): ReactNode {
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Row
        icon="earth-outline"
        label="Time zone"
        value={zone.replaceAll("_", " ")}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <ZonePicker zone={zone} onChange={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
