/** Exports the iOS and Android production bundles and fails when one contains development code. */
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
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
