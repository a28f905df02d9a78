const path = require("node:path");

const { getConfig } = require("expo/config");

const { exp: config } = getConfig(path.dirname(__dirname), { skipPlugins: true });

// The release configuration, plus the browser preview. Native projects are built from the root.
module.exports = {
  name: config.name,
  slug: config.slug,
  scheme: config.scheme,
  orientation: config.orientation,
  userInterfaceStyle: config.userInterfaceStyle,
  experiments: config.experiments,
  platforms: [...config.platforms, "web"],
};
