import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";

export function LegendItem({ swatch, label }: { swatch: string; label: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-[10px] w-[10px] rounded-full ${swatch}`} />
      <AppText variant="label" tone="quiet" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
