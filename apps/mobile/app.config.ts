import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Hourfern",
  slug: "hourfern",
  scheme: "hourfern",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: ["expo-router"],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
