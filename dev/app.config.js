const rootConfig = require("../app.config");

// Expo resolves asset and plugin paths from the project root, which is dev/ here.
const config = JSON.parse(JSON.stringify(rootConfig).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { bundler: "metro", output: "single" },
};
