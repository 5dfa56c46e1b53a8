import type * as ParserModule from "./parsers";

export type Parsers = typeof ParserModule;

/** Loads the text and file formats, which the web build keeps out of its initial download. */
export function loadParsers(): Promise<Parsers> {
  return import("./parsers");
}
