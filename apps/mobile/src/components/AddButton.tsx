import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "@/lib/use-layout";
import { shadows } from "@/theme";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

export function RoundAddButton(): ReactNode {
  return (
    <Tappable
      aria-label="Add task"
      onPress={() => router.push("/editor")}
      className="h-[56px] w-[56px] items-center justify-center self-center rounded-full bg-accent"
    >
      <Icon name="add" size={30} tone="onAccent" />
    </Tappable>
  );
}

/** The floating "+" of phones. Wider layouts have the same action in their navigation. */
export function AddButton(): ReactNode {
  if (useLayout() !== "phone") return null;
  return (
    <View className="absolute bottom-[16px] right-[16px] rounded-full" style={shadows.raised}>
      <RoundAddButton />
    </View>
  );
}
