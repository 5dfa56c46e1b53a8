import { useNavigationState } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/lib/use-layout";

export function TabScene({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const takenByTabs = useLayout() === "phone" ? { bottom: 0 } : { left: 0 };
  const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <SafeAreaInsetsContext value={{ ...insets, ...takenByTabs }}>
      {/* The browser only stacks the other tabs behind this one, where the keyboard would reach them. */}
      <View className={`flex-1 ${isActive ? "" : "web:invisible"}`}>{children}</View>
    </SafeAreaInsetsContext>
  );
}
