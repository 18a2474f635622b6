const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts = appConfig.resolver.assetExts;
config.resolver.resolveRequest = appConfig.resolver.resolveRequest;

module.exports = config;
