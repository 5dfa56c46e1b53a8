export * from "./outlook";
