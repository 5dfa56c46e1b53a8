import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";

import { tabItems } from "./tabs";

export function TabBar(props: BottomTabBarProps): ReactNode {
  return (
    <View
      role="navigation"
      className="border-t border-border bg-panel"
      style={{ paddingBottom: props.insets.bottom }}
    >
      <View role="tablist" className="flex-row">
        {tabItems(props).map(({ label, icon, isActive, tone, open }) => (
          <Tappable
            key={label}
            role="tab"
            aria-selected={isActive}
            onPress={open}
            className="m-[4px] min-h-[52px] grow basis-0 items-center justify-center gap-[2px] rounded-md"
          >
            <Icon name={icon} size={24} tone={tone} />
            {/* Four labels share one line, so they grow with the text size only as far as they fit. */}
            <AppText
              variant="caption"
              weight="semibold"
              tone={tone}
              maxFontSizeMultiplier={1.2}
              className="web:text-[min(0.75rem,4.4vw)] web:leading-snug"
            >
              {label}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
