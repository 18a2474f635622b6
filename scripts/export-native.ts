/**
 * Exports the iOS and Android production bundles. Fails when one contains development code or a package that Credits
 * omits. With --update-credits it rewrites the package list of Credits from the bundles.
 */
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findUncreditedNames, listPackageDirectories, readPackageCredits } from './lib/package-credits';

const OUTPUT_DIRECTORY = 'dist/native';
const PACKAGE_CREDITS_PATH = 'src/features/settings/credits/package-credits.json';
const PLATFORMS = ['ios', 'android'];
const RESOLUTION_WARNING = 'Falling back to file-based resolution';
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\//;

function readBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
// The Hermes compiler has no binary for Linux on Arm.
const bytecodeOption = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const command = `expo export ${platformOptions} ${bytecodeOption} --source-maps --output-dir ${OUTPUT_DIRECTORY} 2>&1`;
const { status, stdout } = spawnSync(command, { shell: true, encoding: 'utf8' });
console.log(stdout);
if (status !== 0) throw new Error(`expo export exited with status ${status}`);
if (stdout.includes(RESOLUTION_WARNING)) throw new Error('An import resolves only through the fallback of Metro');

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  if (!sources.includes('/src/app-root.tsx'))
    throw new Error(`The ${platform} source map does not list /src/app-root.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from a development directory`);
}

const packageCredits = readPackageCredits(listPackageDirectories(PLATFORMS.flatMap(readBundleSources)));
if (process.argv.includes('--update-credits')) {
  writeFileSync(PACKAGE_CREDITS_PATH, JSON.stringify(packageCredits));
  spawnSync(`prettier --write ${PACKAGE_CREDITS_PATH}`, { shell: true });
}
const uncreditedNames = findUncreditedNames(packageCredits, JSON.parse(readFileSync(PACKAGE_CREDITS_PATH, 'utf8')));
if (uncreditedNames.length > 0)
  throw new Error(`${PACKAGE_CREDITS_PATH} omits ${uncreditedNames.join(', ')}; run again with --update-credits`);
