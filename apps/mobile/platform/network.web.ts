import type { NetworkService } from "@/services/network";

// In Chromium, NetInfo follows changes of the connection's type and not these two events.
export const network: NetworkService = {
  watch(listener) {
    const watching = new AbortController();
    for (const event of ["online", "offline"]) {
      window.addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
    }
    listener(navigator.onLine);
    return () => watching.abort();
  },
};
