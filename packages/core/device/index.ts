export * from "./data";
export * from "./local-state";
export * from "./patches";
export * from "./sync-meta";
