import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";

import type { TabItem } from "./tabs";

/** An icon above a label, for the tab bar and the navigation rail. */
export function TabButton({ item, className }: { item: TabItem; className: string }): ReactNode {
  const { label, icon, isActive, tone, open } = item;
  return (
    <Tappable
      role="tab"
      aria-selected={isActive}
      onPress={open}
      className={`min-h-[52px] items-center justify-center gap-[2px] rounded-md ${className}`}
    >
      <Icon name={icon} size={24} tone={tone} />
      {/* The font scale is capped, because the label has a fixed width and cannot wrap. */}
      <AppText
        variant="caption"
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={1.2}
        className="web:text-[min(0.75rem,4.4vw)] web:leading-snug"
      >
        {label}
      </AppText>
    </Tappable>
  );
}
