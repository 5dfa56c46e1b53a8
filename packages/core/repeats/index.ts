export { touchedFollowing } from "./cut";
export { describeRepeat } from "./describe";
export { dueInstances, withPlannedInstances } from "./due-instances";
export { editFollowing, fieldsForLater } from "./edit-following";
export { repeatOf } from "./instances";
export { occurrenceDates } from "./occurrences";
export { startDateOf } from "./patterns";
export { startSeries } from "./start-series";
export { stopRepeating } from "./stop-repeating";
