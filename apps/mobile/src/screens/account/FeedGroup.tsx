import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { confirm, showToast } from "@/lib/overlays";
import { useAccountCall } from "@/lib/use-account-call";
import { useRuntime } from "@/state/runtime-context";

const OLD_ONE_STOPS = "Calendars that use the current address stop getting your plan.";

async function copy(address: string): Promise<void> {
  const isCopied = await setStringAsync(address);
  showToast({ message: isCopied ? "Address copied" : "Select the address to copy it" });
}

/** The server keeps only a hash of the address, so it can be shown just after it is made. */
export function FeedGroup({
  isOn,
  onChanged,
}: {
  isOn: boolean;
  onChanged: (isOn: boolean) => void;
}): ReactNode {
  const { profile } = useRuntime().account;
  const [address, setAddress] = useState<string | null>(null);
  const { failure, run } = useAccountCall();

  async function start(): Promise<void> {
    const question = {
      title: "Replace the address?",
      message: OLD_ONE_STOPS,
      confirmLabel: "Replace",
    };
    if (isOn && !(await confirm(question))) return;
    setAddress(await profile.startFeed());
    onChanged(true);
  }

  async function revoke(): Promise<void> {
    const question = {
      title: "Revoke the address?",
      message: OLD_ONE_STOPS,
      confirmLabel: "Revoke",
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await profile.stopFeed();
    setAddress(null);
    onChanged(false);
  }

  return (
    <>
      <RowGroup
        title="Calendar feed"
        footer="Subscribe to the address in your calendar app to see your plan there. Anyone who has it can read the titles and times of your planned tasks."
      >
        {address !== null && (
          <View className="gap-2 py-3">
            <AppText selectable variant="label" className="rounded-md bg-page p-3 web:break-all">
              {address}
            </AppText>
            <Button icon="copy-outline" label="Copy address" onPress={() => void copy(address)} />
            <AppText variant="label" tone="quiet">
              Copy it now. For your privacy it is shown only this once.
            </AppText>
          </View>
        )}
        {isOn && address === null && (
          <Row icon="calendar-outline" label="Private address" value="On" />
        )}
        <Row
          icon={isOn ? "refresh-outline" : "link-outline"}
          tone="accent"
          label={isOn ? "Get a new address" : "Get a private address"}
          onPress={() => run(start)}
        />
        {isOn && (
          <Row
            icon="close-circle-outline"
            tone="risk"
            label="Revoke the address"
            onPress={() => run(revoke)}
          />
        )}
      </RowGroup>
      <FieldError message={failure?.message} />
    </>
  );
}
