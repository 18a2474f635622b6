import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { toContentString } from 'txml/txml';

import { listChildElements, readXmlElements } from './read-xml';

const EXPECTED_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  // react-native-audio-api links the recording APIs, which the app never calls.
  'NSMicrophoneUsageDescription',
];

/** Returns the text of each top-level value. A Boolean has no text and reads as its tag name. */
function readPropertyList(filePath: string): Map<string, string> {
  const elements = listChildElements(readXmlElements(filePath, 'dict')[0]);
  const values = new Map<string, string>();
  for (let index = 0; index < elements.length; index += 2) {
    const [key, value] = elements.slice(index, index + 2);
    const isBoolean = value.tagName === 'true' || value.tagName === 'false';
    values.set(toContentString(key), isBoolean ? value.tagName : toContentString(value));
  }
  return values;
}

/** An app built with the iOS 27 SDK stops at launch without the scene life cycle. */
function checkSceneLifeCycle(appDirectory: string, info: Map<string, string>): void {
  assert.match(info.get('UIApplicationSceneManifest') ?? '', /EXExpoAppSceneDelegate/);
  const appDelegate = readFileSync(path.join(appDirectory, 'AppDelegate.swift'), 'utf8');
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
}

export function checkIosProject(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, 'ios/Stickwork');
  const info = readPropertyList(path.join(appDirectory, 'Info.plist'));
  const usageKeys = [...info.keys()].filter((key) => key.endsWith('UsageDescription')).sort();
  assert.deepEqual(usageKeys, EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) assert.ok(info.get(key), `${key} is empty`);
  assert.equal(info.get('UIFileSharingEnabled'), 'true');
  assert.equal(info.get('LSSupportsOpeningDocumentsInPlace'), 'true');
  assert.equal(info.get('UIBackgroundModes'), undefined);
  assert.match(info.get('CFBundleDocumentTypes') ?? '', /public\.midi-audio.*app\.stickwork\.guitar-pro/s);
  assert.match(info.get('UTImportedTypeDeclarations') ?? '', /app\.stickwork\.guitar-pro.*gp5/s);
  checkSceneLifeCycle(appDirectory, info);

  assert.deepEqual(readPropertyList(path.join(appDirectory, 'Stickwork.entitlements')), new Map());
  assert.equal(readPropertyList(path.join(appDirectory, 'Supporting/Expo.plist')).get('EXUpdatesEnabled'), 'false');
}
