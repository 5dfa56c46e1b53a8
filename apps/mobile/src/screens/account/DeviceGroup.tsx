import type { SignedInDevice } from "@hourfern/core/contracts";
import { dateAt } from "@hourfern/core/time";
import type { ReactNode } from "react";

import { FieldError } from "@/components/FieldError";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { confirm } from "@/lib/overlays";
import { useAccountCall } from "@/lib/use-account-call";
import { useFormat } from "@/lib/use-format";
import { useRuntime } from "@/state/runtime-context";

interface Props {
  devices: readonly SignedInDevice[];
  onChanged: () => void;
}

export function DeviceGroup({ devices, onChanged }: Props): ReactNode {
  const { profile } = useRuntime().account;
  const format = useFormat();
  const { failure, run } = useAccountCall();

  async function signOut({ id, name }: SignedInDevice): Promise<void> {
    const isSure = await confirm({
      title: `Sign out ${name}?`,
      message: "It stops syncing at once. What it has already stored stays on it.",
      confirmLabel: "Sign it out",
      destructive: true,
    });
    if (isSure) await profile.signOutDevice(id).then(onChanged);
  }

  const dayOf = (when: string): string =>
    format.day(dateAt(Date.parse(when), format.zone), { inSentence: true });

  return (
    <>
      <RowGroup title="Devices">
        {devices
          .filter((device) => device.current)
          .map(({ id, name }) => (
            <Row key={id} icon="checkmark-circle-outline" label={name} hint="This device" />
          ))}
        {devices
          .filter((device) => !device.current)
          .map((device) => (
            <Row
              key={device.id}
              icon="tablet-portrait-outline"
              label={device.name}
              hint={`Last used ${dayOf(device.lastSeenAt)}`}
              trailing={
                <IconButton
                  icon="log-out-outline"
                  tone="risk"
                  label={`Sign out ${device.name}`}
                  onPress={() => run(() => signOut(device))}
                />
              }
            />
          ))}
      </RowGroup>
      <FieldError message={failure?.message} />
    </>
  );
}
