import { router, useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { useEngineState } from "@/state/runtime-context";

import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { ProfileGroups } from "./ProfileGroups";
import { SignOutSheet } from "./SignOutSheet";

export function AccountScreen(): ReactNode {
  const signedIn = useEngineState((state) => state.local.sync.signedIn);
  const [sheet, setSheet] = useState<"sign-out" | "delete" | null>(null);
  const close = (): void => setSheet(null);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !signedIn) router.dismissTo("/settings");
  }, [isFocused, signedIn]);
  if (!signedIn) return null;

  return (
    <Screen title="Account" back="/settings">
      <ProfileGroups />
      <RowGroup className="pt-2">
        <Row
          icon="log-out-outline"
          tone="accent"
          label="Sign out"
          onPress={() => setSheet("sign-out")}
        />
        <Row
          icon="trash-outline"
          tone="risk"
          label="Delete account"
          onPress={() => setSheet("delete")}
        />
      </RowGroup>
      {sheet === "sign-out" && <SignOutSheet onClose={close} />}
      {sheet === "delete" && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}
