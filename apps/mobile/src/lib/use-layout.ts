import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

/** Tabs at the bottom, a sidebar, or a sidebar with room for a task's details beside the list. */
type Layout = "phone" | "sidebar" | "split";

const SIDEBAR_FROM = 720;
const SPLIT_FROM = 1080;

function currentLayout(): Layout {
  const { width } = Dimensions.get("window");
  if (width >= SPLIT_FROM) return "split";
  return width >= SIDEBAR_FROM ? "sidebar" : "phone";
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useLayout(): Layout {
  return useSyncExternalStore(onResize, currentLayout);
}
