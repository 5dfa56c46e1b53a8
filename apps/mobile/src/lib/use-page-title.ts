import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

/** Names the browser's tab after the screen in front. */
export function usePageTitle(title: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && Platform.OS === "web") document.title = `${title} · Hourfern`;
  }, [isFocused, title]);
}
