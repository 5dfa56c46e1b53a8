import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { APP, ROOT, runExpo } from "./run-expo";

const GENERATED = ["android", "ios", "dist", ".expo"].map((name) => path.join(APP, name));

/** Generates both native projects in a copy of the app, since prebuild also edits its sources. */
export function prebuildCopy(folder: string): string {
  const project = path.join(folder, "mobile");
  cpSync(APP, project, { recursive: true, filter: (source) => !GENERATED.includes(source) });
  symlinkSync(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"), "junction");
  runExpo(project, ["prebuild", "--no-install"]);
  return project;
}
