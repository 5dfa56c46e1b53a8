export * from "./backup";
export * from "./relink";
export * from "./restore";
