import { leavePatch } from "@hourfern/core/sync";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { confirm } from "@/lib/overlays";
import { useAccountCall } from "@/lib/use-account-call";
import { useSyncSummary } from "@/lib/use-sync-summary";
import { useEngineState, useRuntime } from "@/state/runtime-context";

import { RefusedChanges } from "./RefusedChanges";

function SignedInRows(): ReactNode {
  const { account } = useRuntime();
  const email = useEngineState((state) => state.local.sync.email);
  const { condition, icon, line, lastSync, problem } = useSyncSummary();
  const { busy, run } = useAccountCall();
  return (
    <>
      <RowGroup title="Account" footer={problem}>
        <Row
          icon="person-circle-outline"
          label={email ?? "Your account"}
          hint="Password, devices, sign out, delete account"
          onPress={() => router.push("/settings/account")}
        />
        <Row
          icon={icon}
          label={line}
          hint={
            condition === "offline" || condition === "stuck" ? `Last synced ${lastSync}` : undefined
          }
          trailing={
            <Button
              variant="plain"
              label="Sync now"
              className="-mr-3"
              busy={busy}
              onPress={() => run(account.syncNow)}
            />
          }
        />
      </RowGroup>
      <RefusedChanges />
    </>
  );
}

function SignedOutRows(): ReactNode {
  const { engine } = useRuntime();
  const { ownerId, email, sessionLost } = useEngineState((state) => state.local.sync);

  async function clear(): Promise<void> {
    const isSure = await confirm({
      title: "Clear this device?",
      message:
        "All tasks and settings are removed from it, also those that were never synced. Nothing is deleted from your account.",
      confirmLabel: "Clear",
      destructive: true,
    });
    if (isSure) engine.clear();
  }

  return (
    <RowGroup
      title="Account"
      footer={
        sessionLost
          ? `This device was signed out of ${email ?? "your account"}. Your tasks are still here.`
          : undefined
      }
    >
      <Row
        icon="person-circle-outline"
        label="Sign in"
        hint="Use the same plan on all your devices"
        onPress={() => router.push("/sign-in")}
      />
      {sessionLost && (
        <Row
          icon="phone-portrait-outline"
          tone="accent"
          label="Stay signed out"
          onPress={() => engine.transact((data) => leavePatch(data, { sessionLost: false }), null)}
        />
      )}
      {ownerId !== null && (
        <Row
          icon="trash-outline"
          tone="risk"
          label="Clear this device"
          onPress={() => void clear()}
        />
      )}
    </RowGroup>
  );
}

export function AccountSection(): ReactNode {
  const signedIn = useEngineState((state) => state.local.sync.signedIn);
  return signedIn ? <SignedInRows /> : <SignedOutRows />;
}
