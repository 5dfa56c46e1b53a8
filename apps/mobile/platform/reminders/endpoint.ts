import { modelName } from "expo-device";
import { getDevicePushTokenAsync } from "expo-notifications";
import { Platform } from "react-native";

import type { ClockService } from "@/services/clock";
import type { EndpointDetails } from "@/services/reminders";

/** Without a network, iOS neither gives a token nor fails. */
const TOKEN_WAIT_MS = 5000;

function applePushToken(clock: ClockService): Promise<string> {
  return new Promise((resolve) => {
    const stopWaiting = clock.after(TOKEN_WAIT_MS, () => resolve(""));
    void getDevicePushTokenAsync()
      .then(({ data }) => resolve(String(data)))
      .catch(() => resolve(""))
      .finally(stopWaiting);
  });
}

export async function describePhone(clock: ClockService): Promise<EndpointDetails> {
  const endpointRef = modelName ?? Platform.OS;
  // Android gives a token only through Firebase.
  if (Platform.OS === "android") return { platform: "android", pushToken: "", endpointRef };
  return { platform: "ios", pushToken: await applePushToken(clock), endpointRef };
}
