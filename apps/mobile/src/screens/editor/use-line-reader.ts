import type * as Capture from "@hourfern/core/capture";
import { MAX_NOTES_LENGTH } from "@hourfern/core/records";
import { useEffect } from "react";

import { captureContext } from "@/lib/capture-context";
import { runInSlices } from "@/lib/run-in-slices";
import { useLoaded } from "@/lib/use-loaded";
import { useRuntime } from "@/state/runtime-context";

type Parser = typeof Capture | null;

/** Without the parser, as when a browser can't fetch it, a title is plain words. */
const loadParser = (): Promise<Parser> => import("@hourfern/core/capture").catch(() => null);
const loadNothing = (): Promise<Parser> => Promise.resolve(null);

interface LineReader {
  read: (line: string) => Capture.ParsedLine;
  /** Waits for the parser, so that a line saved at once is understood too. */
  readFully: (line: string) => Promise<Capture.ParsedLine>;
}

/** Quick add's reading of a title. The parser is heavy, so it loads behind the open editor. */
export function useLineReader(isOn: boolean, keptAsWords: readonly string[]): LineReader {
  const { engine } = useRuntime();
  const load = isOn ? loadParser : loadNothing;
  const { value: loaded = null } = useLoaded(load);
  useEffect(() => {
    if (loaded) void runInSlices(loaded.warmUp(captureContext(engine)), () => undefined);
  }, [loaded, engine]);

  const readWith = (parser: Parser, line: string): Capture.ParsedLine =>
    parser && line.length <= MAX_NOTES_LENGTH
      ? parser.parseLine(line, captureContext(engine), keptAsWords)
      : { title: line, fields: {}, phrases: [] };
  return {
    read: (line) => readWith(loaded, line),
    readFully: async (line) => readWith(await load(), line),
  };
}
