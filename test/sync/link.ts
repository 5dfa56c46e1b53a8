import type { Change } from "@hourfern/core/records";

import { toCursor } from "@hourfern/api/sync/change-time";
import type { BackendAnswer, BackendRequest, BackendService } from "@/services/backend";

import type { InProcessServer } from "../server/in-process";

/** Decides the fate of a call. `deliver` hands it to the server, and may be used late or twice. */
export type Carrier = (
  request: BackendRequest,
  deliver: () => Promise<BackendAnswer>,
) => Promise<BackendAnswer>;

export interface Link extends BackendService {
  up: boolean;
  carry: Carrier;
  requests: BackendRequest[];
  /** The functions that end each open event stream. */
  streams: Set<() => void>;
}

export const faithfully: Carrier = (_request, deliver) => deliver();

/** The records that a request pushes, if any. */
export function opsIn({ method, url, body = "" }: BackendRequest): Change[] {
  return method === "POST" && url.endsWith("/sync") ? JSON.parse(body).ops : [];
}

/** One device's line to the real routes. Events come straight from the server's signals. */
export function createLink({ app, services }: InProcessServer): Link {
  async function deliver(request: BackendRequest): Promise<BackendAnswer> {
    const { statusCode, body } = await app.inject(request);
    return { status: statusCode, text: body };
  }

  const link: Link = {
    defaultAddress: "https://hourfern.test",
    deviceName: "Test phone",
    up: true,
    carry: faithfully,
    requests: [],
    streams: new Set(),
    async send(request) {
      link.requests.push(request);
      return link.up ? link.carry(request, () => deliver(request)) : "unreachable";
    },
    listen(_request, { onEvent, onEnd }) {
      const unsubscribe = services.store.signals.subscribe({
        onSignal: ({ changedAt }) =>
          link.up ? onEvent("change", changedAt === null ? "unknown" : toCursor(changedAt)) : end(),
        onGap: end,
      });
      function close(): void {
        unsubscribe();
        link.streams.delete(end);
      }
      function end(): void {
        close();
        onEnd();
      }
      link.streams.add(end);
      return close;
    },
  };
  return link;
}
