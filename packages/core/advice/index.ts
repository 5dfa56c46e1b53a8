export type { Remedy } from "./candidates";
export { firstRemedy, remediesFor, savableDeadlines } from "./remedies";
export { riskOf, type Risk } from "./risk";
export { whyHere } from "./why-here";
export { whyUnscheduled } from "./why-unscheduled";
