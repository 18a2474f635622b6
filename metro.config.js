const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('flac', 'ogg', 'opus', 'mid', 'sng');

module.exports = config;
