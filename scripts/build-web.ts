import { execFileSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import { generateSW } from "workbox-build";

import { EXPO_CLI, EXPO_ENV } from "./expo";

const APP = path.join(import.meta.dirname, "../apps/mobile");
const DIST = path.join(APP, "dist");

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(DIST, "sw.js"),
    globDirectory: DIST,
    globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
    // Of the holiday files, only the chosen country's is kept, once it has been asked for.
    globIgnores: ["**/[A-Z][A-Z][A-Z]-*.js"],
    runtimeCaching: [
      {
        urlPattern: /\/[A-Z]{3}-\w+\.js$/,
        handler: "CacheFirst",
        options: { cacheName: "holidays", expiration: { maxEntries: 5 } },
      },
    ],
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/\.\w+$/, /^\/health$/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

/** The server hands these out as they are, and compresses nothing while a user waits. */
async function writeCompressed(file: string): Promise<void> {
  const content = await readFile(file);
  const quality = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, quality));
}

execFileSync(process.execPath, [EXPO_CLI, "export", "--platform", "web"], {
  cwd: APP,
  env: EXPO_ENV,
  stdio: ["ignore", "ignore", "inherit"],
});
await writeServiceWorker();
const files = await readdir(DIST, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .map((file) => writeCompressed(path.join(DIST, file))),
);
console.log("Built the web app in apps/mobile/dist.");
