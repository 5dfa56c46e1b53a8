import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useAccountCall } from "@/lib/use-account-call";
import { useColors } from "@/lib/use-colors";
import type { Profile } from "@/state/account/profile";
import { useRuntime } from "@/state/runtime-context";

import { DeviceGroup } from "./DeviceGroup";
import { FeedGroup } from "./FeedGroup";
import { PasswordGroup } from "./PasswordGroup";

/** The parts of an account that live on the server alone. */
export function ProfileGroups(): ReactNode {
  const { account } = useRuntime();
  const colors = useColors();
  const connected = useStore(account.status, (status) => status.connected);
  const [profile, setProfile] = useState<Profile | null>(null);
  const { failure, run } = useAccountCall();
  const load = (): void => run(() => account.profile.load().then(setProfile));
  const onConnectionChange = useEffectEvent(load);
  useEffect(() => onConnectionChange(), [connected]);

  return (
    <>
      {failure && (
        <Notice
          role="alert"
          tone="quiet"
          icon="cloud-offline-outline"
          title="Your account’s details could not be loaded"
          message={failure.message}
        >
          <Button variant="secondary" label="Try again" onPress={load} />
        </Notice>
      )}
      {!profile && !failure && (
        <ActivityIndicator
          aria-label="Loading your account"
          color={colors.accent}
          className="py-8"
        />
      )}
      {profile && (
        <>
          <PasswordGroup profile={profile} onChanged={load} />
          <DeviceGroup devices={profile.devices} onChanged={load} />
          <FeedGroup
            isOn={profile.feedOn}
            onChanged={(feedOn) => setProfile({ ...profile, feedOn })}
          />
        </>
      )}
    </>
  );
}
