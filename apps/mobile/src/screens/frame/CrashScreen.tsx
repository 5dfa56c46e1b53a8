import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { FullPageMessage } from "./FullPageMessage";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FullPageMessage
      icon="bandage-outline"
      title="Something went wrong"
      message="This screen could not be shown. The tasks you saved are safe."
      action={{ label: "Try again", onPress: () => void retry() }}
    />
  );
}
