import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { getButton, runInDeveloperPanel } from './preview-test';

type FileContents = Record<string, Uint8Array | string>;

/** Writes `files` under the test's output directory and returns the directory that holds them. */
export async function writeTemporaryFiles(files: FileContents) {
  const directory = await mkdtemp(test.info().outputPath('files-'));
  for (const [filePath, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, filePath)), { recursive: true });
    await writeFile(path.join(directory, filePath), content);
  }
  return directory;
}

/** Presses a button that opens the file chooser, and selects files or one directory. */
export async function chooseFiles(page: Page, buttonName: string, paths: string[]) {
  const chooserOpened = page.waitForEvent('filechooser');
  await getButton(page, buttonName).last().click();
  await (await chooserOpened).setFiles(paths);
}

async function waitForRefresh(page: Page) {
  await expect(getButton(page, 'Refresh')).toBeEnabled();
}

/** Copies `files` into the library directory through the developer panel, as a file manager would. */
export async function copyToLibraryDirectory(page: Page, files: FileContents) {
  const directory = await writeTemporaryFiles(files);
  const names = [...new Set(Object.keys(files).map((filePath) => filePath.split('/')[0]))];
  const fileNames = names.filter((name) => name in files);
  async function addEntries(buttonName: string, entryNames: string[]) {
    await chooseFiles(
      page,
      buttonName,
      entryNames.map((name) => path.join(directory, name)),
    );
    await page.getByText(/^Added [\d,]+ files?\.$/).waitFor();
  }
  await runInDeveloperPanel(page, async () => {
    if (fileNames.length > 0) await addEntries('Add files', fileNames);
    for (const name of names.filter((entryName) => !(entryName in files))) await addEntries('Add a directory', [name]);
  });
}

/** Opens the Library, adds `files` and waits for the refresh. */
export async function addLibraryFiles(page: Page, files: FileContents) {
  await page.goto('/library');
  await copyToLibraryDirectory(page, files);
  await getButton(page, 'Refresh').click();
  await waitForRefresh(page);
}

/** Opens the Library, adds the starter songs and waits for the refresh. */
export async function addStarterSongs(page: Page) {
  await page.goto('/library');
  await waitForRefresh(page);
  await getButton(page, 'Add music').click();
  await getButton(page, 'Import folder').waitFor();
  await getButton(page, 'Add starter songs').last().click();
  await getButton(page, 'Import folder').waitFor({ state: 'hidden' });
  await waitForRefresh(page);
}

/** Opens the row with `title` from the Library. */
export async function openLibraryItem(page: Page, kind: 'sheet' | 'chart', title: string) {
  await page.getByRole('radio', { name: kind === 'sheet' ? 'Sheet Music' : 'Songs' }).click();
  await getButton(page, title).click();
}
