import type { ParsedLine } from "@hourfern/core/capture";
import { MAX_NOTES_LENGTH } from "@hourfern/core/records";
import { useEffect } from "react";

import { captureContext } from "@/lib/capture-context";
import { loadParsers, type Parsers } from "@/lib/load-parsers";
import { runInSlices } from "@/lib/run-in-slices";
import { useLoaded } from "@/lib/use-loaded";
import { useRuntime } from "@/state/runtime-context";
import { motionMs } from "@/theme";

/** Resolves to null when the browser cannot fetch the chunk. The title is then not parsed. */
const loadOptionalParsers = (): Promise<Parsers | null> => loadParsers().catch(() => null);
const loadNothing = (): Promise<null> => Promise.resolve(null);

interface LineReader {
  read: (line: string) => ParsedLine;
  /** Waits for the parser, so that a line saved at once is understood too. */
  readFully: (line: string) => Promise<ParsedLine>;
}

/** Quick add's reading of a title. The parser is heavy, so it loads behind the open editor. */
export function useLineReader(isOn: boolean, keptAsWords: readonly string[]): LineReader {
  const { engine } = useRuntime();
  const load = isOn ? loadOptionalParsers : loadNothing;
  const { value: loaded = null } = useLoaded(load);
  useEffect(() => {
    if (!loaded) return;
    const startWarmUp = (): void =>
      void runInSlices(loaded.warmUpParser(captureContext(engine)), () => undefined);
    // The delay keeps the warm-up out of the editor's opening animation.
    const timer = setTimeout(startWarmUp, motionMs.enter);
    return () => clearTimeout(timer);
  }, [loaded, engine]);

  const parseTitle = (parsers: Parsers | null, line: string): ParsedLine =>
    parsers && line.length <= MAX_NOTES_LENGTH
      ? parsers.parseLine(line, captureContext(engine), keptAsWords)
      : { title: line, fields: {}, phrases: [] };
  return {
    read: (line) => parseTitle(loaded, line),
    readFully: async (line) => parseTitle(await load(), line),
  };
}
