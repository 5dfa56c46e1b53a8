export function percentOf(part: number, whole: number): number {
  return Math.round((100 * part) / whole);
}
