export * from "./ahead";
export * from "./slipping";
export * from "./week";
