import type { ReactNode } from "react";

import type { Tone } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import type { TappableProps } from "./tappable-props";

interface Props extends Omit<TappableProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tone = "ink",
  className = "",
  ...props
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      className={`h-[44px] w-[44px] items-center justify-center rounded-full web:hover:bg-ink/5 ${className}`}
      {...props}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}
