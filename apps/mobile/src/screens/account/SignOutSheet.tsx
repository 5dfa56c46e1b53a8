import { pendingOps, refusedChanges } from "@hourfern/core/sync";
import { useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ExportFirstButton } from "@/components/ExportFirstButton";
import { FieldError } from "@/components/FieldError";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { countOf } from "@/lib/labels";
import { useAccountCall } from "@/lib/use-account-call";
import { useEngineState, useRuntime } from "@/state/runtime-context";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { account } = useRuntime();
  const unsent = useEngineState((state) => pendingOps(state) + refusedChanges(state).length);
  const [choice, setChoice] = useState<"keep" | "clear">("keep");
  const { busy, failure, run } = useAccountCall();

  const signOut = (data: typeof choice): void =>
    run(() => {
      setChoice(data);
      return account.signOut(data);
    });

  return (
    <Sheet title="Sign out?" onClose={onClose}>
      <AppText variant="row" tone="quiet">
        Your account keeps everything that has synced. Should your tasks also stay on this device?
      </AppText>
      {unsent > 0 && !busy && (
        <Notice
          role="alert"
          tone="risk"
          icon="warning-outline"
          title={`${countOf(unsent, "change has", "changes have")} not been sent`}
          message="Kept data is sent when you sign in again. Clearing this device loses it."
        >
          <ExportFirstButton />
        </Notice>
      )}
      <FieldError message={failure?.message} />
      <Button
        large
        label="Sign out and keep data"
        busy={busy && choice === "keep"}
        onPress={() => signOut("keep")}
      />
      <Button
        variant="danger"
        label="Sign out and clear this device"
        busy={busy && choice === "clear"}
        onPress={() => signOut("clear")}
      />
    </Sheet>
  );
}
