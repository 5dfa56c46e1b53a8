import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ExportFirstButton } from "@/components/ExportFirstButton";
import { FieldError } from "@/components/FieldError";
import { Sheet } from "@/components/Sheet";
import { showToast } from "@/lib/overlays";
import { useAccountCall } from "@/lib/use-account-call";
import { useRuntime } from "@/state/runtime-context";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { account } = useRuntime();
  const { busy, failure, run } = useAccountCall();

  async function erase(): Promise<void> {
    await account.deleteAccount();
    showToast({ message: "Your account was deleted" });
  }

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <AppText variant="row" tone="quiet">
        This erases your tasks, plan and settings from the server and from this device, and signs
        your other devices out. It can’t be undone.
      </AppText>
      <ExportFirstButton />
      <FieldError message={failure?.message} />
      <Button
        large
        variant="destructive"
        label="Delete account and data"
        busy={busy}
        onPress={() => run(erase)}
      />
    </Sheet>
  );
}
