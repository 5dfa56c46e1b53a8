export * from "./appointments";
export * from "./blocks-time";
export { busyTitle, type BusyTime } from "./busy-time";
export * from "./busy-times";
