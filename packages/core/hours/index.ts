export * from "./blocked-dates";
export * from "./onboarding";
export * from "./week";
export * from "./window-edits";
export * from "./zone-offer";
