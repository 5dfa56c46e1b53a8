import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TabButton } from "./TabButton";
import { tabItems } from "./tabs";

export function TabBar(props: BottomTabBarProps): ReactNode {
  return (
    <View
      role="navigation"
      className="border-t border-border bg-panel"
      style={{ paddingBottom: props.insets.bottom }}
    >
      <View role="tablist" className="flex-row">
        {tabItems(props).map((item) => (
          <TabButton key={item.label} item={item} className="m-[4px] grow basis-0" />
        ))}
      </View>
    </View>
  );
}
