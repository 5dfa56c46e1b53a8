import { useNavigationState } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { SceneContainer } from "./SceneContainer";

const OPAQUE_ROUTE_NAMES = ["task/[id]", "review"];

/**
 * The web navigator gives a covered screen `display: none`, and a virtualized list whose rows measure
 * 0 px renders all of them. A transparent presentation avoids that, and `StackScene` does the hiding.
 */
export const OPAQUE_ROUTE_OPTIONS = Platform.select({
  web: { presentation: "transparentModal" },
} as const);

export function StackScene({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const isCovered = useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === routeKey);
    return (
      index >= 0 && routes.slice(index + 1).some(({ name }) => OPAQUE_ROUTE_NAMES.includes(name))
    );
  });
  return <SceneContainer isHidden={isCovered}>{children}</SceneContainer>;
}
