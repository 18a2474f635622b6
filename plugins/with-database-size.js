const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the size at which Android's AsyncStorage database rejects writes. It is a limit, not an allocation. */
module.exports = function withDatabaseSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });
};
