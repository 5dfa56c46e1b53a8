import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` in a second, interruptible render, so the rest of the screen is painted first. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
