import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const APP_GROUP = /application-groups<\/key>\s*<array>\s*<string>group\.app\.hourfern<\/string>/;

const PERMISSIONS = ["NSCalendarsFullAccessUsageDescription", "NSCalendarsUsageDescription"];

export function checkIosProject(project: string): void {
  const read = (file: string): string => readFileSync(path.join(project, file), "utf8");

  const xcode = read("ios/Hourfern.xcodeproj/project.pbxproj");
  assert.match(xcode, /com\.apple\.product-type\.app-extension/, "The widget has no target");
  assert.match(xcode, /HourfernWidget\.appex in Embed/, "The app doesn't embed the widget");
  // The widget finds its app group by taking the last part off its own identifier.
  assert.match(xcode, /IDENTIFIER = "?app\.hourfern\.widget"?;/, "The widget's identifier changed");
  assert.match(read("targets/widget/Info.plist"), /widgetkit-extension/, "The target is no widget");

  for (const file of ["Hourfern/Hourfern", ".targets/HourfernWidget/generated"]) {
    assert.match(read(`ios/${file}.entitlements`), APP_GROUP, `${file} lacks the app group`);
  }

  const swift = readdirSync(path.join(project, "targets/widget"))
    .filter((name) => name.endsWith(".swift"))
    .map((name) => read(`targets/widget/${name}`));
  for (const [, name] of swift.join("").matchAll(/Color\("(\w+)"\)/g)) {
    const colour = path.join(project, `targets/widget/Assets.xcassets/${name}.colorset`);
    assert.ok(existsSync(colour), `The widget draws with "${name}", which the theme doesn't have`);
  }

  const info = read("ios/Hourfern/Info.plist");
  assert.match(info, /<string>processing<\/string>/, "The background mode is missing");
  assert.match(info, /backgroundtask\.processing/, "The background task isn't permitted");
  assert.match(info, /ExcludeFromBackup<\/key>\s*<false/, "Backups leave the tasks out");
  assert.deepEqual(info.match(/NS\w+UsageDescription/g)?.sort(), PERMISSIONS);
  console.log("The iOS project has its widget target, app group, background mode and permissions");
}
