import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const PERMISSIONS = [
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_CALENDAR",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
];

/** Written out here, because a widget that is renamed disappears from users' home screens. */
const WIDGETS = ["NextTask", "TopTasks"];

export function checkAndroidProject(project: string): void {
  const read = (file: string): string => readFileSync(path.join(project, "android", file), "utf8");
  const manifest = read("app/src/main/AndroidManifest.xml");
  const tags = (name: string): string[] => manifest.match(new RegExp(`<${name} [^>]+>`, "g")) ?? [];

  const permissions = tags("uses-permission")
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /name="[\w.]*\.(\w+)"/.exec(tag)?.[1]);
  assert.deepEqual(permissions.sort(), PERMISSIONS);

  for (const widget of WIDGETS) {
    const receiver = tags("receiver").find((tag) => tag.includes(`.widget.${widget}"`));
    assert.ok(receiver, `The widget ${widget} has no receiver`);
    assert.match(receiver, /exported="false"/, `Another app could send a tick to ${widget}`);
  }

  assert.match(
    read("gradle.properties"),
    /^AsyncStorage_db_size_in_MB=\d{3,}$/m,
    "Storage is capped too low",
  );
  assert.match(manifest, /Rules="@xml\/data_extraction_rules"/, "The backup rules are not ours");
  assert.match(
    read("app/src/main/res/xml/data_extraction_rules.xml"),
    /RKStorage/,
    "Backups leave the tasks out",
  );
  console.log("The Android project has its widget receivers, permissions and storage limit");
}
