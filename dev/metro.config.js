const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const { createProxy } = require("./proxy");

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
// Output that changes while Metro runs must not trigger a refresh.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]test-results[\\/]/,
  /[\\/]screenshots[\\/].*\.png$/,
].flat();
config.server.enhanceMiddleware = createProxy;

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, "global.css"),
  configPath: path.join(repositoryRoot, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
