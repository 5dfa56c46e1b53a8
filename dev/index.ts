import "@expo/metro-runtime";

import { createPlatformServices } from "@hourfern/mobile/platform";
import { createBackend } from "@hourfern/mobile/platform/backend";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createApp } from "@/create-app";
import { createRuntime } from "@/state/runtime";

import { offerSampleWeek } from "./offer-sample-week";
import { createLocalReminders } from "./reminders";

/** The dev server's API runs on the computer that serves the app, on a port of its own. */
function devApiAddress(): string {
  const host = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
  return `http://${host?.replace(/:\d+$/, "")}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

const services = createPlatformServices();
const runtime = createRuntime({
  ...services,
  backend: createBackend(devApiAddress()),
  reminders: createLocalReminders(services.clock),
  widgets: null,
});

offerSampleWeek(runtime.engine);
registerRootComponent(createApp(runtime));
