export * from "./day";
export type { DoneEntry } from "./done";
export * from "./entries";
export * from "./today";
