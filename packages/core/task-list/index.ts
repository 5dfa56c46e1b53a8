export * from "./blocks";
export * from "./list";
export * from "./search";
