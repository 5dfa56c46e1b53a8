// Rarely used screens. The web build puts this module into one asynchronous chunk.
export { AboutScreen } from "../about/AboutScreen";
export { AccountScreen } from "../account/AccountScreen";
export { BrainDumpScreen } from "../brain-dump/BrainDumpScreen";
export { CalendarsScreen } from "../calendars/CalendarsScreen";
export { ImportScreen } from "../import/ImportScreen";
export { PlanningScreen } from "../planning/PlanningScreen";
export { SignInScreen } from "../sign-in/SignInScreen";
export { TimeWindowsScreen } from "../time-windows/TimeWindowsScreen";
