import "@expo/metro-runtime";
import "./platform/configure-zod";

import { registerRootComponent } from "expo";

import { createApp } from "@/create-app";
import { createRuntime } from "@/state/runtime";

import { createPlatformServices } from "./platform";
import { defineHeadlessTasks } from "./platform/headless";
import { createReminderService } from "./platform/reminders";
import { createWidgetService } from "./platform/widgets";

const services = createPlatformServices();
const runtime = createRuntime({
  ...services,
  reminders: createReminderService({ clock: services.clock, hasHeadlessTasks: true }),
  widgets: createWidgetService(services.clock),
});

// Not in a component: for these tasks the system loads this file and mounts no screen.
defineHeadlessTasks(runtime);

registerRootComponent(createApp(runtime));
