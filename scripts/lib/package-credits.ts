import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Packages that have the same licences and copyright lines. */
export type PackageCredit = { names: string[]; licences: string[]; notices: string[] };

const PACKAGE_DIRECTORY_PATTERN = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;
const COPYRIGHT_LINE_PATTERN = /^ *(Copyright (?:\(c\)|©|\d).*?),?\s*$/gim;

/** The copyright lines of the packages that are published without a licence file. */
const FALLBACK_NOTICES: [namePattern: RegExp, notice: string][] = [
  [/^(@react-native\/|metro-)/, 'Copyright (c) Meta Platforms, Inc. and affiliates.'],
  [/^(@expo\/|expo-)/, 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)'],
  [/^@tamagui\//, 'Copyright (c) 2020 Nate Wienert'],
  [/^react-native-audio-api$/, 'Copyright (c) Software Mansion'],
  [/^standard-navigation$/, 'Copyright (c) Satyajit Sahoo'],
];

/** Returns the directory of each package that has a file in `sources`, the paths of a source map. */
export function listPackageDirectories(sources: readonly string[]): string[] {
  return [...new Set(sources.flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1] ?? []))];
}

function readPackageCredit(directory: string): PackageCredit {
  const manifest: { name: string; license?: string } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const { name } = manifest;
  // Most of Tamagui's manifests omit the licence of its repository.
  const licenceExpression = manifest.license ?? (name.startsWith('@tamagui/') ? 'MIT' : null);
  if (!licenceExpression) throw new Error(`${directory}/package.json has no license field`);
  const copyrightLines = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap((fileName) => [...readFileSync(path.join(directory, fileName), 'utf8').matchAll(COPYRIGHT_LINE_PATTERN)])
    .map((match) => match[1]);
  const fallbackNotices = FALLBACK_NOTICES.filter(([pattern]) => pattern.test(name)).map(([, notice]) => notice);
  const notices = copyrightLines.length > 0 ? copyrightLines : fallbackNotices;
  if (notices.length === 0) throw new Error(`${directory} has no copyright line; add ${name} to FALLBACK_NOTICES`);
  return { names: [name], licences: licenceExpression.replace(/[()]/g, '').split(' AND '), notices };
}

function getTermsKey({ licences, notices }: PackageCredit): string {
  return JSON.stringify([licences, notices]);
}

/** Reads the packages in `directories` and merges those with equal terms. Each credit lists its shortest name first. */
export function readPackageCredits(directories: readonly string[]): PackageCredit[] {
  const creditsByTerms = new Map<string, PackageCredit>();
  for (const credit of directories.map(readPackageCredit)) {
    const names = new Set([...(creditsByTerms.get(getTermsKey(credit))?.names ?? []), ...credit.names]);
    const sortedNames = [...names].sort((first, second) => first.length - second.length || first.localeCompare(second));
    creditsByTerms.set(getTermsKey(credit), { ...credit, names: sortedNames });
  }
  return [...creditsByTerms.values()].sort((first, second) => first.names[0].localeCompare(second.names[0]));
}

/** Returns the names in `required` that `listed` omits or credits under other terms. */
export function findUncreditedNames(required: readonly PackageCredit[], listed: readonly PackageCredit[]): string[] {
  const namesByTerms = new Map(listed.map((credit) => [getTermsKey(credit), credit.names]));
  return required.flatMap((credit) =>
    credit.names.filter((name) => !namesByTerms.get(getTermsKey(credit))?.includes(name)),
  );
}
