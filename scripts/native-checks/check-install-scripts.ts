import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { allowScripts } from '../../package.json';

type Lockfile = { packages: Record<string, { hasInstallScript?: boolean; optional?: boolean }> };

/** npm 12 skips an install script that `allowScripts` omits, and Skia's copies its native libraries. */
export function checkInstallScripts(): void {
  const { packages }: Lockfile = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const packageNames = Object.entries(packages)
    .filter(([, { hasInstallScript, optional }]) => hasInstallScript && !optional)
    .map(([packagePath]) => packagePath.replace(/.*node_modules\//, ''));
  assert.deepEqual(new Set(packageNames), new Set(Object.keys(allowScripts)));
}
