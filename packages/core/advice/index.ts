export { firstRemedy, remediesFor, savableDeadlines } from "./remedies";
export { riskOf } from "./risk";
export { whyHere } from "./why-here";
export { whyUnscheduled } from "./why-unscheduled";
