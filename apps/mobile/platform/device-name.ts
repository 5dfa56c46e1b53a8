import { modelName } from "expo-device";

/** The name of this device in the account's list of sessions. */
export function getDeviceName(): string {
  return modelName ?? "Phone";
}
