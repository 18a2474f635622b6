import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CREDITS } from '@/features/settings/credits/credit-data';

import packageManifest from '../../../package.json';

const COPYRIGHT_LINE_PATTERN = /^ *(Copyright (?:\(c\)|©|\d).*?)\s*$/gim;

function readPackageFile(packageName, fileName) {
  return readFileSync(path.join('node_modules', packageName, fileName), 'utf8');
}

function readCopyrightLines(packageName) {
  return readdirSync(path.join('node_modules', packageName))
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap((fileName) => [...readPackageFile(packageName, fileName).matchAll(COPYRIGHT_LINE_PATTERN)])
    .map((match) => match[1]);
}

/** Tamagui's manifests declare no licence, so its licence file decides. */
function readLicenceIds(packageName) {
  const { license } = JSON.parse(readPackageFile(packageName, 'package.json'));
  if (license) return license.replace(/[()]/g, '').split(' AND ');
  return readPackageFile(packageName, 'LICENSE').includes('MIT License') ? ['MIT'] : [];
}

test('credits.json lists exactly the dependencies in package.json', () => {
  expect(CREDITS.packages.map(({ name }) => name)).toEqual(Object.keys(packageManifest.dependencies));
});

test.each(CREDITS.packages)('$name is credited under the licences that it declares', ({ name, licences }) => {
  expect(licences).toEqual(readLicenceIds(name));
});

test.each(CREDITS.packages)('$name is credited with every copyright line of its licence files', ({ name, notices }) => {
  const missingLines = readCopyrightLines(name).filter((line) => !notices.some((notice) => notice.includes(line)));
  expect(missingLines).toEqual([]);
});

test('every credit has a copyright notice', () => {
  expect(
    Object.values(CREDITS)
      .flat()
      .filter(({ notices }) => notices.length === 0),
  ).toEqual([]);
});
