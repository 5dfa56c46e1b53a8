export { UpcomingScreen as default } from "@/screens/upcoming/UpcomingScreen";
