import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ExportFirstButton } from "@/components/ExportFirstButton";
import { Notice } from "@/components/Notice";
import { useEngineState } from "@/state/runtime-context";

export function SwitchQuestion({
  email,
  onAgree,
}: {
  email: string;
  onAgree: () => void;
}): ReactNode {
  const kept = useEngineState((state) => state.local.sync.email);
  const owner = kept === null || kept === email ? "an earlier account" : kept;
  return (
    <>
      <Notice
        role="alert"
        tone="risk"
        icon="swap-horizontal"
        title={`This device holds the data of ${owner}`}
        message={`Signing in as ${email} clears it from this device, with any changes that were never sent. Tasks that you added while signed out come along.`}
      />
      <ExportFirstButton />
      <Button large variant="destructive" label="Clear it and sign in" onPress={onAgree} />
    </>
  );
}
