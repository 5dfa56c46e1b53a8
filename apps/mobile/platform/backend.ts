import Constants from "expo-constants";
import { fetch } from "expo/fetch";
import { Platform } from "react-native";

import type { BackendService } from "@/services/backend";

import { getDeviceName } from "./device-name";
import { createHttp } from "./http";

const inBrowser = Platform.OS === "web";

function configuredAddress(): string | null {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl === "string" && apiUrl !== "") return apiUrl.replace(/\/+$/, "");
  // The server that hands out the web app also answers its calls.
  return inBrowser ? location.origin : null;
}

export function createBackend(defaultAddress = configuredAddress()): BackendService {
  return { ...createHttp(fetch), defaultAddress, deviceName: getDeviceName() };
}
