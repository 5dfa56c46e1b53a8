export * from "./drafts";
export * from "./landing";
export * from "./preview";
export * from "./scoped-edits";
