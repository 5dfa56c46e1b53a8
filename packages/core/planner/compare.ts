/** An order of texts that is the same in every locale. */
export function compare(a: string, b: string): number {
  if (a < b) return -1;
  return a === b ? 0 : 1;
}
