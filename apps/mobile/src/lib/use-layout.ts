import { useWindowDimensions } from "react-native";

const SIDEBAR_FROM = 720;
const SPLIT_FROM = 1080;

/** Tabs at the bottom, a sidebar, or a sidebar with room for a task's details beside the list. */
export function useLayout(): "phone" | "sidebar" | "split" {
  const { width } = useWindowDimensions();
  if (width >= SPLIT_FROM) return "split";
  return width >= SIDEBAR_FROM ? "sidebar" : "phone";
}
