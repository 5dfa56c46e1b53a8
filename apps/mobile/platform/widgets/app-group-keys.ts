/** The widget's side of these is targets/widget/SharedStore.swift. */
export const APP_GROUP_KEYS = {
  snapshot: "snapshot",
  ticks: "ticks",
  lastTakenTick: "lastTakenTick",
} as const;
