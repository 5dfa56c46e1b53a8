import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import type { TappableProps } from "./tappable-props";

interface Props extends Omit<TappableProps, "children"> {
  icon?: IconName;
  label: string;
  hint?: string;
  value?: string;
  trailing?: ReactNode;
  /** A row in accent or risk is an action, and has no chevron. */
  tone?: "ink" | "accent" | "risk";
  /** For a row that folds something open. */
  expanded?: boolean;
  chevron?: boolean;
}

export function Row({
  icon,
  label,
  hint,
  value,
  trailing,
  tone = "ink",
  expanded,
  chevron,
  className = "",
  ...press
}: Props): ReactNode {
  const isAction = tone !== "ink";
  const layout = `min-h-[52px] flex-row items-center gap-2.5 ${className}`;
  const content = (
    <>
      {icon && <Icon name={icon} tone={isAction ? tone : "quiet"} />}
      <View className="flex-1 py-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText
            variant="row"
            tone={tone}
            weight={isAction ? "semibold" : "regular"}
            className="max-w-full"
          >
            {label}
          </AppText>
          {value ? (
            <AppText variant="row" tone="quiet" className="max-w-full">
              {value}
            </AppText>
          ) : null}
        </View>
        {hint ? (
          <AppText variant="label" tone="quiet">
            {hint}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {(chevron ?? (press.onPress && !isAction && !trailing)) && (
        <Icon name={expanded ? "chevron-down" : "chevron-forward"} size={18} />
      )}
    </>
  );
  if (!press.onPress) return <View className={layout}>{content}</View>;
  return (
    <Tappable aria-expanded={expanded} className={layout} {...press}>
      {content}
    </Tappable>
  );
}
