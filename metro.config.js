const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const buildDir = path.resolve(__dirname, process.env.BUILD_DIR ?? "build/app");

// `@built/media` and `@built/maps` are written by scripts/. Tests have a build folder of their own.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace(/^@built(?=\/)/, buildDir), platform);

// A module runs when it is first used, so the Guide opens without starting any other tab's libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
