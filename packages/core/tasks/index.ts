export * from "./editing";
export * from "./finishing";
export { taskById } from "./look-up";
export * from "./moving-on";
export * from "./running";
