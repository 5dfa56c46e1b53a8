export * from "./week";
export * from "./zone-offer";
