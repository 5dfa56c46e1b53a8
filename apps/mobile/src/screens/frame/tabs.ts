import type { BottomTabBarProps } from "expo-router/js-tabs";

import type { IconName } from "@/components/Icon";

export const TABS = [
  { name: "index", href: "/", label: "Today", icon: "sunny" },
  { name: "upcoming", href: "/upcoming", label: "Upcoming", icon: "calendar" },
  { name: "tasks", href: "/tasks", label: "Tasks", icon: "list" },
  { name: "settings", href: "/settings", label: "Settings", icon: "settings" },
] as const;

export interface TabItem {
  label: string;
  icon: IconName;
  isActive: boolean;
  tone: "accent" | "quiet";
  open: () => void;
}

/** What the tab bar and the sidebar both list. */
export function tabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  return TABS.flatMap(({ name, label, icon }): TabItem[] => {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) return [];
    const isActive = route === state.routes[state.index];
    const open = (): void => {
      // The event takes the active tab back to its first screen.
      navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      if (!isActive) navigation.navigate(name);
    };
    return [
      {
        label,
        isActive,
        open,
        icon: isActive ? icon : `${icon}-outline`,
        tone: isActive ? "accent" : "quiet",
      },
    ];
  });
}
