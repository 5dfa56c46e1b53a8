import { InputError } from "@hourfern/core/records";
import type { TextFile } from "@hourfern/core/text";
import { useState } from "react";

import { useRuntime } from "@/state/runtime-context";

export interface FileReading {
  /** From 0 to 1 while a file is being read. */
  progress: number | null;
  error: string | null;
}

type Read = (file: TextFile, onProgress: (share: number) => void) => Promise<void>;

// In a browser the reader itself is fetched on demand, which can fail too.
const UNREADABLE = "The file could not be opened. Check your connection and try again.";

/** Lets the user pick a file for `read`, and follows how that goes. */
export function useFileReader(maxBytes: number): FileReading & { pick: (read: Read) => void } {
  const { files } = useRuntime().services;
  const [reading, setReading] = useState<FileReading>({ progress: null, error: null });
  const setProgress = (progress: number | null): void => setReading({ progress, error: null });

  async function pickAndRead(read: Read): Promise<void> {
    const file = await files.pick({ maxBytes });
    if (!file) return;
    setProgress(0);
    await read(file, setProgress);
    setProgress(null);
  }

  function fail(error: unknown): void {
    setReading({ progress: null, error: error instanceof InputError ? error.message : UNREADABLE });
  }

  return { ...reading, pick: (read) => void pickAndRead(read).catch(fail) };
}
