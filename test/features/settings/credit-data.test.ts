import { readdirSync } from 'node:fs';

import { CREDITS } from '@/features/settings/credits/credit-data';
import packageCredits from '@/features/settings/credits/package-credits.json';

import packageManifest from '../../../package.json';
import { findUncreditedNames, readPackageCredits } from '../../../scripts/lib/package-credits';

/** Dependencies of the preview and the build, which have no module in a production bundle. */
const UNBUNDLED_DEPENDENCIES = [
  '@expo/metro-runtime',
  'expo-build-properties',
  'expo-dev-client',
  'react-dom',
  'react-native-web',
];

const ALL_CREDITS = Object.values(CREDITS).flat();

test('every bundled dependency in package.json is credited under its installed terms', () => {
  const directories = Object.keys(packageManifest.dependencies)
    .filter((name) => !UNBUNDLED_DEPENDENCIES.includes(name))
    .map((name) => `node_modules/${name}`);
  expect(findUncreditedNames(readPackageCredits(directories), packageCredits)).toEqual([]);
});

test('the licence texts are exactly those that a credit uses', () => {
  const fileNames = ALL_CREDITS.flatMap(({ licences }) => licences.map((licence) => `${licence.toLowerCase()}.txt`));
  expect(new Set(readdirSync('assets/licences'))).toEqual(new Set(fileNames));
});

test('every credit has a copyright notice', () => {
  expect(ALL_CREDITS.filter(({ notices }) => notices.length === 0)).toEqual([]);
});
