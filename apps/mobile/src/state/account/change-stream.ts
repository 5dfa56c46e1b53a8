import { CALLS, CHANGE_EVENT } from "@hourfern/core/contracts";

import type { Services } from "@/services";

import { requestFor } from "./api";
import { backoffMs } from "./backoff";
import type { Session } from "./session";

/** Keeps the server's event stream open, reconnecting as needed. Gives the function that closes it. */
export function followChanges(
  session: Session,
  { backend, clock }: Pick<Services, "backend" | "clock">,
  onChange: (bookmark: string) => void,
): () => void {
  let closed = false;
  let failures = 0;
  let stop: (() => void) | undefined;

  function onEvent(name: string, data: string): void {
    failures = 0;
    if (name === CHANGE_EVENT) onChange(data);
  }

  function onEnd(): void {
    if (!closed) stop = clock.after(backoffMs(++failures, clock.now()), connect);
  }

  function connect(): void {
    session
      .run(({ endpoint }) => Promise.resolve(requestFor(backend, endpoint, CALLS.watch)))
      .then((request) => {
        if (!closed) stop = backend.listen(request, { onEvent, onEnd });
      }, onEnd);
  }

  connect();
  return () => {
    closed = true;
    stop?.();
  };
}
