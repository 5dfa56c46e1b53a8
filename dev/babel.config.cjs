module.exports = require("@hourfern/mobile/babel.config");
