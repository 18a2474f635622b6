const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('flac', 'ogg', 'opus', 'mid', 'sng', 'txt');
// Metro applies this package's legacy `react-native` and `browser` fields before its `exports`, which then fail to match.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const mainFields = moduleName.startsWith('@exodus/bytes/') ? ['main'] : context.mainFields;
  return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
};

module.exports = config;
