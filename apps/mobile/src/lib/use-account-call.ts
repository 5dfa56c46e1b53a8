import { useRef, useState } from "react";

import { asAccountError, type AccountError } from "@/state/account/account-error";

export interface AccountCall {
  busy: boolean;
  failure: AccountError | null;
  /** Ignored while an earlier run is under way, so a double tap never spends a code twice. */
  run: (work: () => Promise<unknown>) => void;
  forget: () => void;
}

/** The state of a button that calls the server. */
export function useAccountCall(): AccountCall {
  const [state, setState] = useState<"idle" | "busy" | AccountError>("idle");
  const running = useRef(false);

  return {
    busy: state === "busy",
    failure: typeof state === "string" ? null : state,
    run(work) {
      if (running.current) return;
      running.current = true;
      setState("busy");
      void work()
        .then(() => "idle" as const, asAccountError)
        .then((outcome) => {
          running.current = false;
          setState(outcome);
        });
    },
    forget: () => setState((current) => (current === "busy" ? current : "idle")),
  };
}
