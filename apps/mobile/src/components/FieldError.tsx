import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function FieldError({ message }: { message?: string | null }): ReactNode {
  useEffect(() => {
    // Phones don't speak an alert by its role, as browsers do.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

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
