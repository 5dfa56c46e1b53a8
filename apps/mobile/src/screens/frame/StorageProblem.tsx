import type { ReactNode } from "react";

import { showToast } from "@/lib/overlays";
import { useRuntime } from "@/state/runtime-context";

import { FullPageMessage } from "./FullPageMessage";

export function StorageProblem({ status }: { status: "unreadable" | "newer" }): ReactNode {
  const { engine } = useRuntime();

  async function tryAgain(): Promise<void> {
    await engine.open();
    if (engine.store.getState().status === "unreadable") {
      showToast({ message: "It still can’t be read. Closing and reopening Hourfern may help." });
    }
  }

  return status === "newer" ? (
    <FullPageMessage
      icon="arrow-up-circle-outline"
      title="Update Hourfern to open your plan"
      message="A newer version saved the data on this device. Nothing has been changed, and it will all be there after the update."
    />
  ) : (
    <FullPageMessage
      icon="file-tray-outline"
      title="Your plan could not be opened"
      message="This device’s storage could not be read. Nothing has been changed or removed."
      action={{ label: "Try again", onPress: () => void tryAgain() }}
    />
  );
}
