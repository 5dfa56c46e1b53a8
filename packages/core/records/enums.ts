export const CONTEXTS = ["work", "private"] as const;
export type Context = (typeof CONTEXTS)[number];

export const PRIORITIES = ["low", "medium", "high"] as const;
export type Priority = (typeof PRIORITIES)[number];
