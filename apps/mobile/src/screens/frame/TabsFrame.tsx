import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { closeTaskPanel, HasTaskPanel } from "@/lib/navigation";
import { useLayout } from "@/lib/use-layout";

import { DetailPanel } from "./DetailPanel";
import { NavigationRail } from "./NavigationRail";
import { Shortcuts } from "./Shortcuts";
import { Sidebar } from "./Sidebar";
import { TabBar } from "./TabBar";
import { TABS } from "./tabs";
import { TabScene } from "./TabScene";
import { useReminderResponses } from "./use-reminder-responses";

const NAVIGATION_BY_LAYOUT = { phone: TabBar, rail: NavigationRail, split: Sidebar };

export function TabsFrame(): ReactNode {
  useReminderResponses();
  const layout = useLayout();
  const isPhone = layout === "phone";
  const Navigation = NAVIGATION_BY_LAYOUT[layout];
  return (
    <HasTaskPanel value={layout === "split"}>
      <View className="flex-1 flex-row">
        <Tabs
          // The browser's Back retraces every step. Android's goes to Today, then leaves.
          backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
          screenOptions={{ headerShown: false, tabBarPosition: isPhone ? "bottom" : "left" }}
          tabBar={(props) => <Navigation {...props} />}
          screenLayout={({ route, children }) => (
            <TabScene routeKey={route.key}>{children}</TabScene>
          )}
        >
          {TABS.map(({ name }) => (
            <Tabs.Screen
              key={name}
              name={name}
              listeners={name === "settings" ? { focus: closeTaskPanel } : undefined}
            />
          ))}
        </Tabs>
        <DetailPanel />
        {Platform.OS === "web" && <Shortcuts />}
      </View>
    </HasTaskPanel>
  );
}
