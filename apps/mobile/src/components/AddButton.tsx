import { router } from "expo-router";
import type { ReactNode } from "react";

import { useLayout } from "@/lib/use-layout";
import { shadows } from "@/theme";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

/** The floating "+" of phones. Wider layouts have the same action in the sidebar. */
export function AddButton(): ReactNode {
  if (useLayout() !== "phone") return null;
  return (
    <Tappable
      aria-label="Add task"
      onPress={() => router.push("/editor")}
      className="absolute bottom-[16px] right-[16px] h-[56px] w-[56px] items-center justify-center rounded-full bg-accent"
      style={shadows.raised}
    >
      <Icon name="add" size={30} tone="onAccent" />
    </Tappable>
  );
}
