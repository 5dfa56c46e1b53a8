export * from "./from-plan";
export { soonestReminders } from "./pending";
export * from "./reminder";
export * from "./shown-block";
