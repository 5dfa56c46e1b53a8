import { startTransition, useEffect, useState } from "react";

import { motionMs } from "@/theme";

/**
 * `value` once it has stood still for as long as rows take to glide, and null before the first time.
 * Costly work that depends on it stays out of the way of taps and scrolling.
 */
export function useSettled<T>(value: T): T | null {
  const [settled, setSettled] = useState<T | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), motionMs.enter);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
