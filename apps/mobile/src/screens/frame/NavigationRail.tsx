import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { RoundAddButton } from "@/components/AddButton";
import { sizes } from "@/theme";

import { SideNavigation } from "./SideNavigation";
import { TabButton } from "./TabButton";
import { tabItems } from "./tabs";

/** The narrow sidebar of an upright tablet or a phone in landscape. */
export function NavigationRail(props: BottomTabBarProps): ReactNode {
  return (
    <SideNavigation minWidth={sizes.rail} insets={props.insets}>
      <RoundAddButton />
      <View role="tablist" aria-orientation="vertical" className="gap-1">
        {tabItems(props).map((item) => (
          <TabButton
            key={item.label}
            item={item}
            className={`px-1 py-2 ${item.isActive ? "bg-tint" : "bg-panel"}`}
          />
        ))}
      </View>
    </SideNavigation>
  );
}
