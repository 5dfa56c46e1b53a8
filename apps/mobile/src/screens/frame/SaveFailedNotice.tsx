import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { showToast } from "@/lib/overlays";
import { useAnnouncement } from "@/lib/use-announcement";
import { useRuntime } from "@/state/runtime-context";

const TITLE = "Your latest changes are not saved";

export function SaveFailedNotice(): ReactNode {
  const { engine } = useRuntime();
  useAnnouncement(TITLE);
  const tryAgain = (): void =>
    void engine.saved().then(
      () => showToast({ message: "Everything is saved" }),
      () => showToast({ message: "Saving failed again" }),
    );

  return (
    <Notice
      role="alert"
      tone="risk"
      icon="warning-outline"
      title={TITLE}
      message="This device may be out of space. Keep Hourfern open, free some space and try again."
    >
      <Button variant="secondary" label="Try again" onPress={tryAgain} />
    </Notice>
  );
}
