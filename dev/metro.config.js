const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The dev server cannot serve a lazy bundle from outside dev/, so import() must not create one.
process.env.EXPO_NO_METRO_LAZY = '1';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  /^(?!.*node_modules).*[\\/](dist|screenshots|test-results)[\\/]/,
].flat();

module.exports = config;
