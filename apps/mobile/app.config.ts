// Lets this file import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { version } from "./package.json";
import { withDataBackup } from "./plugins/with-data-backup";
import { withStorageLimit } from "./plugins/with-storage-limit";
import { palettes } from "./src/theme";
import { APP_SCHEME, WIDGET_NAMES } from "./src/widgets/names";

const { light, dark } = palettes;
const appId = process.env.HOURFERN_APP_ID || "app.hourfern";
const appGroup = `group.${appId}`;
const buildNumber = process.env.HOURFERN_BUILD_NUMBER || "1";
if (!/^[1-9]\d*$/.test(buildNumber))
  throw new Error("HOURFERN_BUILD_NUMBER must be a whole number");

/** The shortest period that Android allows. */
const updatePeriodMillis = 30 * 60 * 1000;

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAMES.small,
      label: "Next task",
      description: "See what comes next, and tick it off.",
      previewImage: "./assets/widget-small.png",
      minWidth: "110dp",
      minHeight: "110dp",
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis,
    },
    {
      name: WIDGET_NAMES.medium,
      label: "Today",
      description: "Your next three tasks, and a quick way to add one.",
      previewImage: "./assets/widget-medium.png",
      minWidth: "250dp",
      minHeight: "110dp",
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis,
    },
  ],
};

const config: ExpoConfig = {
  name: "Hourfern",
  slug: "hourfern",
  description: "An automatic task planner for your work and private hours",
  version,
  scheme: APP_SCHEME,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: light.accent,
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.HOURFERN_APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.security.application-groups": [appGroup] },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: light.accent,
    },
    permissions: ["POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED", "SCHEDULE_EXACT_ALARM"],
    // Expo's template and libraries add these by default, and the app uses none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CALENDAR",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png", lang: "en" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: light.page,
        dark: { image: "./assets/splash-icon-dark.png", backgroundColor: dark.page },
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: light.accent }],
    "expo-background-task",
    [
      "expo-calendar",
      {
        calendarPermission:
          "Hourfern reads the calendars you choose, to plan your tasks around their events.",
        remindersPermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "expo-localization",
    "@bacons/apple-targets",
    ["react-native-android-widget", androidWidgets],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: process.env.HOURFERN_API_URL || undefined, appGroup },
};

export default withStorageLimit(withDataBackup(config), { megabytes: 512 });
