import { useEffect, useState } from "react";

export interface Loaded<T> {
  /** Undefined until it has arrived. */
  value: T | undefined;
  failed: boolean;
  retry: () => void;
}

/** Data that is loaded on demand, which in a browser can fail for want of a connection. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [value, setValue] = useState<T>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) load().then(setValue, () => setFailed(true));
  }, [load, failed]);
  return { value, failed, retry: () => setFailed(false) };
}
