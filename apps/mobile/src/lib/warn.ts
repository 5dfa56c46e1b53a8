/** For work that nobody waits for and that is tried again later: it leaves a trace in the log. */
export function warnOf(work: string): (error: unknown) => void {
  return (error) => console.warn(`${work} failed`, error);
}
