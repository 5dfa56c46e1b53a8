// Checks all of the phone builds that needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./android-project";
import { checkBundles } from "./bundles";
import { checkIosProject } from "./ios-project";
import { prebuildCopy } from "./prebuild";

const folder = mkdtempSync(path.join(tmpdir(), "hourfern-native-"));
try {
  const project = prebuildCopy(folder);
  checkIosProject(project);
  checkAndroidProject(project);
  checkBundles(path.join(folder, "export"));
} finally {
  rmSync(folder, { recursive: true, force: true });
}
