/** Ascending order that no locale affects, and in which two infinities are equal. */
export function compare<T extends string | number>(a: T, b: T): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
