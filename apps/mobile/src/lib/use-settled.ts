import { useEffect, useEffectEvent, useState } from "react";

import { motionMs } from "@/theme";

/**
 * Runs costly `work` once `value` has stood still for as long as rows take to glide, which keeps it
 * out of the way of taps and scrolling. Gives the latest result, and undefined before the first.
 */
export function useSettled<Value, Result>(
  value: Value,
  work: (value: Value) => Result,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  const run = useEffectEvent(work);
  useEffect(() => {
    const timer = setTimeout(() => setResult(run(value)), motionMs.enter);
    return () => clearTimeout(timer);
  }, [value]);
  return result;
}
