import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

interface Props {
  title: string;
  count?: number;
  /** Quiet text, or a control, at the far end. */
  aside?: ReactNode;
  expanded?: boolean;
  /** Makes the heading fold its section. */
  onToggle?: () => void;
  className?: string;
}

export function SectionHeading({
  title,
  count,
  aside,
  expanded,
  onToggle,
  className = "",
}: Props): ReactNode {
  const name = (
    <>
      <AppText variant="section" heading={onToggle ? undefined : 2} className="shrink">
        {title}
      </AppText>
      {count !== undefined && (
        <AppText variant="label" tone="quiet">
          {count}
        </AppText>
      )}
    </>
  );
  return (
    <View className={`flex-row flex-wrap items-center justify-between gap-x-3 ${className}`}>
      {onToggle ? (
        <Tappable
          aria-expanded={expanded}
          onPress={onToggle}
          className="min-h-[44px] max-w-full grow flex-row items-center gap-2"
        >
          <Icon name={expanded ? "chevron-down" : "chevron-forward"} size={18} tone="ink" />
          {name}
        </Tappable>
      ) : (
        <View className="max-w-full flex-row items-center gap-2">{name}</View>
      )}
      {typeof aside === "string" ? (
        <AppText variant="label" tone="quiet">
          {aside}
        </AppText>
      ) : (
        aside
      )}
    </View>
  );
}
