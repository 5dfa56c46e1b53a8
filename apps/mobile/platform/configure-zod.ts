import { Platform } from "react-native";

// The server's Content Security Policy forbids `new Function`, which zod tries for its first schema.
// zod reads this global when it loads. `z.config` would load it before the first screen.
Object.assign(globalThis, { __zod_globalConfig: { jitless: Platform.OS === "web" } });
