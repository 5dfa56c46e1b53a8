export type * from "./holiday-file";
export * from "./load";
