module.exports = require("@hourfern/mobile/tailwind.config");
