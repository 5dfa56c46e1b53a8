import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

interface Props {
  title?: string;
  subtitle?: string;
  /** A back or close button. Beside one, the title is smaller. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, actions }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-[16px] pb-2 pt-4">
      <View className="min-h-[44px] max-w-full flex-row items-center">
        {leading ? <View className="-ml-[10px]">{leading}</View> : null}
        <View className="shrink">
          {title ? (
            <AppText heading={1} variant={leading ? "subheading" : "title"}>
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText variant={leading ? "label" : "row"} tone="quiet">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {actions ? (
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">{actions}</View>
      ) : null}
    </View>
  );
}
