import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync, useFonts } from "expo-font";

import { fonts } from "@/theme";

const FONT_SOURCES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

/** Starts loading before the first render. `useAppFonts` handles a failure. */
export function preloadAppFonts(): void {
  loadAsync(FONT_SOURCES).catch(() => undefined);
}

/** True once the fonts have loaded, or failed to: the system's typeface is better than no app. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_SOURCES);
  return loaded || error !== null;
}
