export * from "./tasks-to-csv";
