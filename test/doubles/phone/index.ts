// The native side of a phone. Import this before any module that loads one of its libraries.
import { APP_GROUP, resetHomeScreen } from "./home-screen";
import { installNativeModule } from "./native-module";
import { notifications } from "./notifications";

export { appGroup, launcher } from "./home-screen";
export { tasks } from "./tasks";
export { notifications };

export const startActivity = jest.fn(async () => ({ resultCode: 0 }));

installNativeModule("ExpoIntentLauncher", { startActivity });
installNativeModule("ExpoDevice", { modelName: "Test phone" });
installNativeModule("ExponentConstants", {
  manifest: {
    scheme: "hourfern",
    android: { package: "app.hourfern" },
    extra: { appGroup: APP_GROUP },
  },
});

beforeEach(() => {
  notifications.reset();
  resetHomeScreen();
});
