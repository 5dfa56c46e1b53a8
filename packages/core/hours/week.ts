export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];
