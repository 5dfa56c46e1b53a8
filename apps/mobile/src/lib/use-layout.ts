import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

/** Tabs at the bottom, a navigation rail, or a sidebar with room for a task's details beside the list. */
type Layout = "phone" | "rail" | "split";

const RAIL_MIN_WIDTH = 720;
const SPLIT_MIN_WIDTH = 1080;

function getLayout(): Layout {
  const { width } = Dimensions.get("window");
  if (width >= SPLIT_MIN_WIDTH) return "split";
  return width >= RAIL_MIN_WIDTH ? "rail" : "phone";
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useLayout(): Layout {
  return useSyncExternalStore(onResize, getLayout);
}
