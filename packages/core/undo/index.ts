export * from "./undo-edit";
