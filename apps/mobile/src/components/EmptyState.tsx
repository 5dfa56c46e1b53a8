import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function EmptyState({ icon, title, message, action, className = "" }: Props): ReactNode {
  return (
    <View className={`items-center justify-center gap-2 px-4 py-12 ${className}`}>
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <AppText variant="section" heading={2} className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="row" tone="quiet" className="w-full max-w-sm text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button pill {...action} className="mt-3" />}
    </View>
  );
}
