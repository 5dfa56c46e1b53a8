import type { BackendService } from "@/services/backend";

/** A server that never answers. Tests of accounts hand in a link to a real one instead. */
export function createUnreachableBackend(): BackendService {
  return {
    defaultAddress: "https://hourfern.test",
    deviceName: "Test phone",
    send: () => Promise.resolve("unreachable"),
    listen: () => () => undefined,
  };
}
