const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The release entry and the one in dev/ are bundled alike, each from its own `projectRoot`. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module at its first use instead of during start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
