/** Android knows a placed widget by its name, so renaming one removes it from home screens. */
export const WIDGET_NAMES = { small: "NextTask", medium: "TopTasks" } as const;

export const TICK_ACTION = "TICK";

export const APP_SCHEME = "hourfern";
