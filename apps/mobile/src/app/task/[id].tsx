export { TaskScreen as default } from "@/screens/task-detail/TaskScreen";
