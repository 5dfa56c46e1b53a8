import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/lib/use-colors";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import type { TappableProps } from "./tappable-props";

const VARIANTS = {
  primary: ["border-accent bg-accent", "onAccent"],
  secondary: ["border-border bg-card", "accent"],
  plain: ["border-card/0", "accent"],
  danger: ["border-card/0", "risk"],
  destructive: ["border-risk bg-risk", "onAccent"],
} as const;

interface Props extends Omit<TappableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  large?: boolean;
  pill?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  large,
  pill,
  busy,
  onPress,
  className = "",
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const [surface, tone] = VARIANTS[variant];
  const shape = `${large ? "min-h-[52px]" : "min-h-[44px]"} ${pill ? "rounded-full px-5" : "rounded-md px-3.5"}`;
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={`max-w-full flex-row items-center justify-center gap-1.5 border py-1.5 ${surface} ${shape} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText variant="row" weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
