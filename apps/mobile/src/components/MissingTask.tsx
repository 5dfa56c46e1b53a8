import type { ReactNode } from "react";

import { EmptyState } from "./EmptyState";

export function MissingTask({ onLeave }: { onLeave: () => void }): ReactNode {
  return (
    <EmptyState
      icon="help-circle-outline"
      title="This task is no longer here"
      message="It was deleted, perhaps on another device."
      action={{ label: "Back to your tasks", onPress: onLeave }}
    />
  );
}
