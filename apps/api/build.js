import { readFileSync } from "node:fs";

import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
  entryPoints: ["src/main.ts"],
  outfile: "dist/main.js",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // The core is TypeScript source, so it is bundled. The server's own libraries load as published.
  external: Object.keys(dependencies).filter((name) => name !== "@hourfern/core"),
  logLevel: "info",
});
