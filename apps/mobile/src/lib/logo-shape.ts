/** The fern curl that reads as a clock, on a square of 100. The app and its icons both draw it. */
export const LOGO_SHAPE = {
  strokes: [
    { path: "M22 92C18 76 16 60 18 46A33 33 0 0 1 84 46A28 28 0 0 1 42 70", width: 7 },
    { path: "M52 30V47L63 54", width: 6 },
  ],
  leaves: [] as string[],
};
