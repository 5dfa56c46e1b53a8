import { Platform } from "react-native";
import { z } from "zod";

// The server's Content Security Policy forbids `new Function`, which zod tries for its first schema.
z.config({ jitless: Platform.OS === "web" });
