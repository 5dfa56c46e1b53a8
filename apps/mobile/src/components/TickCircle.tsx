import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { PlainView } from "./PlainElements";
import { Tappable } from "./Tappable";

interface TickCircleProps {
  checked: boolean;
  label: string;
  onPress: () => void;
}

export function TickCircle({ checked, label, onPress }: TickCircleProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      className="min-h-[44px] w-[50px] items-center justify-center self-stretch rounded-lg"
    >
      <PlainView
        className={`h-[28px] w-[28px] items-center justify-center rounded-full border-[1.5px] border-accent ${checked ? "bg-accent" : ""}`}
      >
        {checked && <Icon name="checkmark" size={18} tone="onAccent" />}
      </PlainView>
    </Tappable>
  );
}
