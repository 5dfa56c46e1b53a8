import { fileURLToPath } from "node:url";

// This file and the bundle in dist/ lie equally deep, so the paths hold for both.
export const MIGRATIONS_DIR = fileURLToPath(new URL("../migrations", import.meta.url));
export const WEB_APP_DIR = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
