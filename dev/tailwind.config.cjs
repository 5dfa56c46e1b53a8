// The Tailwind CLI that NativeWind starts reads its configuration from the working directory.
module.exports = require("@hourfern/mobile/tailwind.config");
