import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import type { TappableProps } from "./tappable-props";

interface Props extends Omit<TappableProps, "children"> {
  label: string;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  icon?: IconName;
  /** For a chip that is stretched, and needs little padding of its own. */
  tight?: boolean;
}

export function Chip({ label, selected, icon, tight, className = "", ...props }: Props): ReactNode {
  const tone = selected ? "onAccent" : "ink";
  const surface = selected ? "border-accent bg-accent" : "border-border bg-card";
  return (
    <Tappable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      className={`min-h-[44px] max-w-full justify-center rounded-full py-[4px] ${className}`}
      {...props}
    >
      <View
        className={`min-h-[36px] flex-row items-center justify-center gap-1 rounded-full border py-1 ${tight ? "px-1" : "px-3"} ${surface}`}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="label" weight="semibold" tone={tone} className="shrink text-center">
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}
