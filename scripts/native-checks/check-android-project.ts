import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listChildElements, readXmlElements } from './read-xml';
import { dependencies } from '../../package.json';

type AttributesByName = Record<string, Record<string, string | null>>;

const EXPECTED_PERMISSIONS: AttributesByName = {
  'android.permission.ACCESS_FINE_LOCATION': { 'android:maxSdkVersion': '30' },
  'android.permission.ACCESS_NETWORK_STATE': {},
  'android.permission.BLUETOOTH': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_ADMIN': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_CONNECT': {},
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
  'android.permission.INTERNET': {},
  'android.permission.VIBRATE': {},
};

const EXPECTED_FEATURES: AttributesByName = {
  'android.hardware.bluetooth': { 'android:required': 'false' },
  'android.hardware.bluetooth_le': { 'android:required': 'false' },
  'android.hardware.location': { 'android:required': 'false' },
  'android.software.midi': { 'android:required': 'false' },
};

const EXPECTED_BACKUP_RULES = ['root', 'file', 'database', 'sharedpref', 'external'].map((name) => `exclude ${name}`);

function readDeclarations(manifestPath: string, tagName: string): AttributesByName {
  return Object.fromEntries(
    readXmlElements(manifestPath, tagName).map(({ attributes }) => {
      const { 'android:name': name, ...otherAttributes } = attributes;
      return [name, otherAttributes];
    }),
  );
}

/** Approximates Gradle's manifest merger for the direct npm dependencies. Maven libraries are not available. */
function readMergedPermissions(appManifestPath: string): AttributesByName {
  const libraryManifestPaths = Object.keys(dependencies)
    .map((packageName) => path.join('node_modules', packageName, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const permissions: AttributesByName = {};
  for (const manifestPath of [...libraryManifestPaths, appManifestPath]) {
    Object.assign(permissions, readDeclarations(manifestPath, 'uses-permission'));
  }
  return Object.fromEntries(
    Object.entries(permissions).filter(([, attributes]) => attributes['tools:node'] !== 'remove'),
  );
}

function checkBackupDisabled(sourceDirectory: string): void {
  const [application] = readXmlElements(path.join(sourceDirectory, 'AndroidManifest.xml'), 'application');
  assert.equal(application.attributes['android:allowBackup'], 'false');
  assert.equal(application.attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  for (const tagName of ['cloud-backup', 'device-transfer']) {
    const rules = readXmlElements(path.join(sourceDirectory, 'res/xml/data_extraction_rules.xml'), tagName)
      .flatMap(listChildElements)
      .map((rule) => `${rule.tagName} ${rule.attributes.domain}`);
    assert.deepEqual(rules, EXPECTED_BACKUP_RULES);
  }
}

/** A filter's schemes and MIME types combine, so the app's links and its documents need separate filters. */
function checkIntentFilters(manifestPath: string): void {
  const filters = readXmlElements(manifestPath, 'intent-filter').map((filter) => {
    const listValues = (name: string): string[] =>
      listChildElements(filter).flatMap((element) => element.attributes[`android:${name}`] ?? []);
    return { schemes: listValues('scheme'), mimeTypes: listValues('mimeType') };
  });
  // expo-dev-client adds its own scheme to every filter.
  const documentFilter = filters.find(({ mimeTypes }) => mimeTypes.includes('audio/midi'));
  assert.deepEqual(documentFilter?.schemes, ['content', 'exp+stickwork']);
  assert.deepEqual(filters.find(({ schemes }) => schemes.includes('stickwork'))?.mimeTypes, []);
}

export function checkAndroidProject(projectDirectory: string): void {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
  assert.deepEqual(readMergedPermissions(manifestPath), EXPECTED_PERMISSIONS);
  assert.deepEqual(readDeclarations(manifestPath, 'uses-feature'), EXPECTED_FEATURES);
  assert.deepEqual(readDeclarations(manifestPath, 'service'), {});
  assert.equal(readDeclarations(manifestPath, 'meta-data')['expo.modules.updates.ENABLED']['android:value'], 'false');
  checkBackupDisabled(sourceDirectory);
  checkIntentFilters(manifestPath);
  const gradleProperties = readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8');
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=256$/m);
}
