import { HEARTBEAT_MS } from "@hourfern/core/contracts";
import { createParser } from "eventsource-parser";
import type { fetch as expoFetch } from "expo/fetch";

import type { BackendService } from "@/services/backend";

const CALL_TIMEOUT_MS = 10_000;

/** The backend's calls over a `fetch` that can stream. */
export function createHttp(fetch: typeof expoFetch): Pick<BackendService, "send" | "listen"> {
  return {
    async send({ url, ...request }) {
      const call = new AbortController();
      const timer = setTimeout(() => call.abort(), CALL_TIMEOUT_MS);
      try {
        const response = await fetch(url, { ...request, signal: call.signal });
        return { status: response.status, text: await response.text() };
      } catch {
        return call.signal.aborted ? "timeout" : "unreachable";
      } finally {
        clearTimeout(timer);
      }
    },

    listen({ url, ...request }, { onEvent, onEnd }) {
      const idleTimeoutMs = 2 * HEARTBEAT_MS;
      const stream = new AbortController();
      const hangUp = (): void => stream.abort();
      let watchdog = setTimeout(hangUp, idleTimeoutMs);
      let stopped = false;

      async function follow(): Promise<void> {
        const { ok, body } = await fetch(url, { ...request, signal: stream.signal });
        if (!ok || !body) return;
        const parser = createParser({ onEvent: ({ event = "", data }) => onEvent(event, data) });
        const decoder = new TextDecoder();
        const reader = body.getReader();
        for (
          let chunk = await reader.read();
          !chunk.done && !stopped;
          chunk = await reader.read()
        ) {
          clearTimeout(watchdog);
          watchdog = setTimeout(hangUp, idleTimeoutMs);
          parser.feed(decoder.decode(chunk.value, { stream: true }));
        }
      }

      function finish(): void {
        clearTimeout(watchdog);
        hangUp();
        if (!stopped) onEnd();
      }

      follow().then(finish, finish);
      return () => {
        stopped = true;
        hangUp();
      };
    },
  };
}
