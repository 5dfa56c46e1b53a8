import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { APP, runExpo } from "./run-expo";

/** Finding these shows that each platform got its own services, and that the maps were read. */
const EXPECTED_SOURCES = {
  ios: ["reminders/index.ts", "widgets/index.ios.ts", "headless/index.ios.ts"],
  android: ["reminders/index.ts", "widgets/index.android.ts", "headless/index.android.ts"],
  web: ["reminders/index.web.ts"],
};

const NOT_FOR_RELEASE = /^\/(dev|test|bench|scripts)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;

/** Each file that went into a platform's bundles, by its path from the repository's root. */
function listSources(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => {
      const map = JSON.parse(readFileSync(path.join(directory, name), "utf8")) as {
        sources: string[];
      };
      return map.sources;
    });
}

/** NativeWind generates its style module during the export, and an empty one causes no error. */
function assertStylesBundled(directory: string): void {
  const bundles = readdirSync(directory).filter((name) => !name.endsWith(".map"));
  const hasStyles = bundles.some((name) =>
    readFileSync(path.join(directory, name)).includes("--on-accent"),
  );
  assert(hasStyles, `No bundle in ${directory} contains the theme variable --on-accent`);
}

export function checkBundles(directory: string): void {
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  runExpo(APP, [
    "export",
    "--platform",
    "all",
    "--source-maps",
    "--output-dir",
    directory,
    ...bytecode,
  ]);

  for (const [platform, expected] of Object.entries(EXPECTED_SOURCES)) {
    const bundleDirectory = path.join(directory, "_expo/static/js", platform);
    if (platform !== "web") assertStylesBundled(bundleDirectory);
    const sources = listSources(bundleDirectory);
    const missing = expected.filter((file) => !sources.includes(`/apps/mobile/platform/${file}`));
    assert.deepEqual(missing, [], `The ${platform} bundle lacks ${missing.join(", ")}`);
    const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
    assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(", ")}`);
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or test/`);
  }
}
