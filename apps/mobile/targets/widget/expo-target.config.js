require("tsx/cjs");

const { palettes } = require("../../src/theme");

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "HourfernWidget",
  displayName: config.name,
  bundleIdentifier: ".widget",
  // Buttons in widgets came with iOS 17.
  deploymentTarget: "17.0",
  frameworks: ["UserNotifications"],
  entitlements: { "com.apple.security.application-groups": [config.extra.appGroup] },
  colors: Object.fromEntries(
    Object.entries(palettes.light).map(([name, light]) => [
      name,
      { light, dark: palettes.dark[name] },
    ]),
  ),
});
