import { useColorScheme } from "react-native";

import { palettes, type Palette } from "@/theme";

/** The theme's colours as values, for what a class can't reach: icons, drawings, navigators. */
export function useColors(): Palette {
  return useColorScheme() === "dark" ? palettes.dark : palettes.light;
}
