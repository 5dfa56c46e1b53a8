export { keywordOf, propertiesOf, textOf, type Entry } from "./entry";
export * from "./import-calendar";
export * from "./read-calendar";
export * from "./revisions";
export * from "./scan";
export {
  dateOf,
  dayMeant,
  epochOf,
  parseLength,
  parseTime,
  roughMs,
  timesOf,
  type IcalTime,
} from "./times";
export { UTC, zonesOf, type Zones } from "./zones";
