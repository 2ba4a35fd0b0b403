const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The watch imports shared code from the repository root, which is not a workspace.
config.watchFolders.push(path.resolve(__dirname, '..'));

module.exports = config;
