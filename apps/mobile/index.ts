import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createApp } from "@/create-app";
import { createRuntime } from "@/state/runtime";

import { createPlatformServices } from "./platform";

const runtime = createRuntime(createPlatformServices());

registerRootComponent(createApp(runtime));
