import { router } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Logo } from "@/components/Logo";
import { SyncStatus } from "@/components/SyncStatus";
import { Tappable } from "@/components/Tappable";
import { sizes } from "@/theme";

import { SideNavigation } from "./SideNavigation";
import { tabItems } from "./tabs";

export function Sidebar(props: BottomTabBarProps): ReactNode {
  return (
    <SideNavigation minWidth={sizes.sidebar} insets={props.insets}>
      <View className="flex-row items-center gap-2 px-[6px]">
        <Logo size={32} />
        <AppText variant="subheading" tone="accent">
          Hourfern
        </AppText>
      </View>
      <Button icon="add" label="Add task" onPress={() => router.push("/editor")} />
      <View role="tablist" aria-orientation="vertical" className="grow gap-1">
        {tabItems(props).map(({ label, icon, isActive, tone, open }) => (
          <Tappable
            key={label}
            role="tab"
            aria-selected={isActive}
            onPress={open}
            className={`min-h-[44px] flex-row items-center gap-2.5 rounded-md px-[10px] ${isActive ? "bg-tint" : "bg-panel web:hover:bg-page"}`}
          >
            <Icon name={icon} tone={tone} />
            <AppText variant="row" weight="semibold" tone={tone}>
              {label}
            </AppText>
          </Tappable>
        ))}
      </View>
      <SyncStatus />
    </SideNavigation>
  );
}
