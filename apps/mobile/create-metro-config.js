const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The release entry and the one in dev/ are bundled alike, each from its own folder. */
module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
