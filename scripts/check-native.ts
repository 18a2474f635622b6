/** Checks the native modules and the generated iOS and Android projects without a mobile SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native-checks/check-android-project';
import { checkInstallScripts } from './native-checks/check-install-scripts';
import { checkIosProject } from './native-checks/check-ios-project';
import { checkSyntax } from './native-checks/check-syntax';
import { checkAutolinking, generateNativeProjects } from './native-checks/expo-commands';

async function checkNative(): Promise<void> {
  const fileCount = await checkSyntax('modules');
  console.log(`Syntax: ${fileCount} Swift and Kotlin files parse`);

  checkInstallScripts();
  console.log('Install scripts: allowScripts lists each package that has one');

  checkAutolinking();
  console.log('Autolinking: the local modules resolve');

  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'stickwork-prebuild-'));
  try {
    generateNativeProjects(projectDirectory);
    checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
    console.log('Prebuild: no warnings; the manifest and property lists hold the expected keys');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNative();
