let waiting = "";

/** Leaves lines for the brain dump to open with. As a route parameter they would end up in a URL. */
export function handOverList(text: string): void {
  waiting = text;
}

export function handedOverList(): string {
  return waiting;
}
