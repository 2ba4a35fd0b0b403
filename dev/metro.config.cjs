const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is in the repository root, which is not a workspace.
config.watchFolders.push(path.resolve(__dirname, '..'));
config.resolver.assetExts.push('mbtiles', 'wasm');

module.exports = config;
