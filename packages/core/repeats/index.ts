export { describeRepeat } from "./describe";
export { dueInstances, withPlannedInstances } from "./due-instances";
export { repeatOf } from "./instances";
export { occurrenceDates } from "./occurrences";
export { startSeries } from "./start-series";
