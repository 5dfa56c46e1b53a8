export * from "./week";
