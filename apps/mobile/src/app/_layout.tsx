import "../../global.css";

export { AppFrame as default } from "@/screens/frame/AppFrame";
export { CrashScreen as ErrorBoundary } from "@/screens/frame/CrashScreen";

// A link into the app gets the tabs behind it, so that Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };
