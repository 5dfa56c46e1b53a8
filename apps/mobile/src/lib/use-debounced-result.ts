import { useEffect, useEffectEvent, useState } from "react";

import { motionMs } from "@/theme";

/**
 * Debounces the costly function `compute` until `value` has been unchanged for `delayMs`, so that it
 * delays no input or animation. Returns the latest result, and undefined before the first.
 */
export function useDebouncedResult<Value, Result>(
  value: Value,
  compute: (value: Value) => Result,
  delayMs: number = motionMs.enter,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  const computeLatest = useEffectEvent(compute);
  useEffect(() => {
    const timer = setTimeout(() => setResult(computeLatest(value)), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return result;
}
