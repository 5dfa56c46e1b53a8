export * from "./editing";
export * from "./finishing";
export * from "./moving-on";
export * from "./running";
