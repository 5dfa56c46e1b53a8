import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MAC_APPS = ["Chromium", "Google Chrome"].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** Starts the Chromium that is installed, without its calls home. */
export function installedChromium(): LaunchOptions {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? [...onPath, ...MAC_APPS].find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its program.");
  }
  return { executablePath, args: ["--disable-gpu", "--disable-quic", "--disable-sync"] };
}
