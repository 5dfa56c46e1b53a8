import { addEventListener, configure, type NetInfoState } from "@react-native-community/netinfo";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from "expo-secure-store";

import { createBackend } from "./backend";
import { credentials } from "./credentials";
import { network } from "./network";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { apiUrl: "https://plan.example.com/" } },
}));
jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: (key: string) => Promise.resolve(items.get(key) ?? null),
    setItemAsync: jest.fn((key: string, value: string) =>
      Promise.resolve(void items.set(key, value)),
    ),
    deleteItemAsync: (key: string) => Promise.resolve(void items.delete(key)),
  };
});

it("keeps the token in secure storage that a locked phone can read", async () => {
  await credentials.write("secret");
  expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), "secret", {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await credentials.read()).toBe("secret");
  await credentials.remove();
  expect(await credentials.read()).toBeNull();
});

it("takes the server's address from the app config", () => {
  expect(createBackend().defaultAddress).toBe("https://plan.example.com");
});

it("counts an unknown connection as online, and pings no outside address", () => {
  const listener = jest.fn();
  network.watch(listener);
  const report = jest.mocked(addEventListener).mock.lastCall?.[0];
  for (const isConnected of [null, false, true]) report?.({ isConnected } as NetInfoState);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
