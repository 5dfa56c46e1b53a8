export { TimeWindowsScreen as default } from "@/screens/time-windows/TimeWindowsScreen";
