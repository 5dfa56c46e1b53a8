import { zoneToOffer } from "@hourfern/core/hours";
import { changeSettings } from "@hourfern/core/records";
import { useEffect, useState, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { zoneLabel } from "@/lib/labels";
import { useEngineState, useRuntime } from "@/state/runtime-context";

/** The device's zone, if the plan follows another and the user has not yet been asked. */
export function useZoneToOffer(): string | null {
  const { engine, services } = useRuntime();
  const settings = useEngineState((state) => state.records.settings);
  const offered = useEngineState((state) => state.local.zoneOffered);
  const [deviceZone, setDeviceZone] = useState(() => services.clock.deviceZone());

  useEffect(
    () => services.lifecycle.onResume(() => setDeviceZone(services.clock.deviceZone())),
    [services],
  );
  // Once the two agree again, the next trip to the same place deserves a new offer.
  useEffect(() => {
    if (offered !== null && deviceZone === settings.timeZone)
      engine.setLocal({ zoneOffered: null });
  }, [engine, offered, deviceZone, settings.timeZone]);

  return zoneToOffer(settings, deviceZone, offered);
}

export function ZoneOffer({ zone }: { zone: string }): ReactNode {
  const { engine } = useRuntime();
  const planned = zoneLabel(useEngineState((state) => state.records.settings.timeZone));
  return (
    <Notice
      icon="earth-outline"
      title={`This device is on ${zoneLabel(zone)} time`}
      message={`Your plan follows ${planned} time. If you switch, your windows keep their hours.`}
    >
      <Button
        label={`Switch to ${zoneLabel(zone)}`}
        onPress={() => engine.edit(changeSettings({ timeZone: zone }))}
      />
      <Button
        variant="secondary"
        label={`Keep ${planned}`}
        onPress={() => engine.setLocal({ zoneOffered: zone })}
      />
    </Notice>
  );
}
