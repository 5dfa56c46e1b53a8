import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/lib/use-announcement";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row items-start gap-1">
      <Icon name="alert-circle" size={17} tone="risk" />
      <AppText role="alert" variant="label" weight="medium" tone="risk" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
