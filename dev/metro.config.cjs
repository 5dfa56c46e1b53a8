module.exports = require("@hourfern/mobile/create-metro-config")(__dirname);
