import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { copyFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

/** Prebuild can rewrite these, so it gets copies. */
const COPIED_FILES = ['app.json', 'package.json'];
const LINKED_DIRECTORIES = ['assets', 'modules', 'node_modules', 'plugins'];
const ANDROID_MODULE_CLASSES = {
  'kit-midi': 'app.stickwork.kitmidi.KitMidiModule',
  'document-tree': 'app.stickwork.documenttree.DocumentTreeModule',
};
const PREBUILD_WARNING = /» (android|ios): /;

type AppleModule = { pods: { podName: string }[]; modules: { class: string }[]; appDelegateSubscribers: string[] };
type AndroidModule = { projects: { modules: { classifier: string }[] }[] };

function runExpoScript(script: string, options: string[], cwd: string): { stdout: string; stderr: string } {
  const result = spawnSync(process.execPath, [require.resolve(script), ...options], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', FORCE_COLOR: '0' },
  });
  assert.equal(result.status, 0, `${script} ${options.join(' ')} failed:\n${result.stdout}${result.stderr}`);
  return result;
}

function resolveModules<LinkedModule>(platform: 'apple' | 'android'): Map<string, LinkedModule> {
  const { stdout } = runExpoScript('expo/bin/autolinking', ['resolve', '--platform', platform, '--json'], '.');
  const linkedModules: (LinkedModule & { packageName: string })[] = JSON.parse(stdout).modules;
  return new Map(linkedModules.map((linkedModule) => [linkedModule.packageName, linkedModule]));
}

export function checkAutolinking(): void {
  const appleModules = resolveModules<AppleModule>('apple');
  assert.deepEqual(appleModules.get('opened-files')?.appDelegateSubscribers, ['OpenedFilesSubscriber']);
  const kitMidi = appleModules.get('kit-midi');
  assert.equal(kitMidi?.pods[0]?.podName, 'KitMidi');
  assert.equal(kitMidi.modules[0]?.class, 'KitMidiModule');

  const androidModules = resolveModules<AndroidModule>('android');
  for (const [packageName, className] of Object.entries(ANDROID_MODULE_CLASSES)) {
    assert.equal(androidModules.get(packageName)?.projects[0]?.modules[0]?.classifier, className);
  }
}

/** Generates ios/ and android/ in the empty `projectDirectory`. Throws when a config plugin warns. */
export function generateNativeProjects(projectDirectory: string): void {
  for (const name of COPIED_FILES) copyFileSync(name, path.join(projectDirectory, name));
  for (const name of LINKED_DIRECTORIES) symlinkSync(path.resolve(name), path.join(projectDirectory, name), 'junction');
  const { stdout, stderr } = runExpoScript('expo/bin/cli', ['prebuild', '--no-install'], projectDirectory);
  assert.doesNotMatch(stdout + stderr, PREBUILD_WARNING);
}
