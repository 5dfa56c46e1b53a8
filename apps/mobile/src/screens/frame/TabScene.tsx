import { useIsFocused } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { useLayoutEffect, useState, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/lib/use-layout";
import { RuntimeContext, useRuntime } from "@/state/runtime-context";

import { pausableRuntime } from "./pausable-runtime";
import { SceneContainer } from "./SceneContainer";

export function TabScene({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const takenByTabs = useLayout() === "phone" ? { bottom: 0 } : { left: 0 };
  // The chosen tab is not focused while a dialog is open above it, but is still in sight.
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const isActive = useIsFocused() || isChosen;

  // Tabs stay mounted. Those out of sight catch up when shown, so a tick redraws one screen, not four.
  const source = useRuntime();
  const [{ runtime, follow }] = useState(() => pausableRuntime(source));
  useLayoutEffect(() => (isActive ? follow() : undefined), [isActive, follow]);

  return (
    <SafeAreaInsetsContext value={{ ...insets, ...takenByTabs }}>
      <SceneContainer isHidden={!isActive}>
        <RuntimeContext value={runtime}>{children}</RuntimeContext>
      </SceneContainer>
    </SafeAreaInsetsContext>
  );
}
