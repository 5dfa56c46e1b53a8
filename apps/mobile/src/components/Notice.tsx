import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const TONES = {
  info: ["border-tint bg-tint", "accent"],
  risk: ["border-risk-tint bg-risk-tint", "risk"],
  quiet: ["border-border bg-panel", "ink"],
} as const;

interface Props extends ViewProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A tinted remark. Its children are the buttons that answer it. */
export function Notice({
  tone = "info",
  icon,
  title,
  message,
  children,
  className = "",
  ...props
}: Props): ReactNode {
  const [surface, ink] = TONES[tone];
  return (
    <View className={`gap-2.5 rounded-lg border p-3 ${surface} ${className}`} {...props}>
      <View className="flex-row gap-2">
        {icon && <Icon name={icon} size={20} tone={ink} />}
        <View className="flex-1 justify-center gap-0.5">
          {title ? (
            <AppText variant="row" weight="semibold" tone={ink}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="label" tone={title ? "quiet" : ink}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
