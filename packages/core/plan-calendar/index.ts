export * from "./plan-to-ics";
