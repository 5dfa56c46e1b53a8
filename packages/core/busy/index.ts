export * from "./appointments";
export * from "./blocks-time";
export * from "./busy-months";
export { busyTitle, spanKey, type BusyTime } from "./busy-time";
export * from "./busy-times";
export * from "./calendars";
