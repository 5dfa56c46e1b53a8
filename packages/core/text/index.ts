export * from "./outside-text";
export * from "./text-file";
