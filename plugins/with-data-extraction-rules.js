const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRules(modConfig) {
  const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await cp(path.join(__dirname, 'data-extraction-rules.xml'), path.join(resourceDirectory, `${RESOURCE_NAME}.xml`));
  return modConfig;
}

function addRulesToManifest(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** Excludes app data from device-to-device transfer, which ignores `allowBackup` from Android 12. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), addRulesToManifest);
};
