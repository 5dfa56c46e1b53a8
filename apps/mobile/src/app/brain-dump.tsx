export { BrainDumpScreen as default } from "@/screens/brain-dump/BrainDumpScreen";
