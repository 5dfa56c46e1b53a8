export { describeRepeat } from "./describe";
export { dueInstances, withPlannedInstances } from "./due-instances";
export { editFollowing, fieldsForLater, stopRepeating, touchedFollowing } from "./following";
export { repeatOf } from "./instances";
export { occurrenceDates } from "./occurrences";
export { startDateOf } from "./patterns";
export { startSeries } from "./start-series";
