export { TabsFrame as default } from "@/screens/frame/TabsFrame";
