import { screen } from '@testing-library/react-native';

import { renderAppWithFiles } from '../../support/library';
import { buildGrooveChart, buildGrooveMidi, buildSongDirectory } from '../../support/library-files';
import { pressButton } from '../../support/render-app';

jest.mock('@/stores/library/starter-files', () => ({
  STARTER_FILES: [
    { path: 'Starter songs/one.mid', moduleId: 901 },
    { path: 'Starter songs/two.mid', moduleId: 902 },
  ],
}));

const ROCK = buildGrooveMidi('Rock Beat');
const FUNK = buildGrooveMidi('Funk');

/** Starts with one file in the library, and imports `selection` through the add sheet. */
async function importSelection(buttonName, selection, prepareFileStore = () => undefined) {
  const { fileStore } = await renderAppWithFiles('/library', { 'groove.mid': ROCK });
  fileStore.setPickerSelection(selection);
  prepareFileStore(fileStore);
  await pressButton('Add music');
  await pressButton(buttonName);
  return fileStore.libraryDirectory;
}

test('Import files lists the picked file and closes the sheet', async () => {
  await importSelection('Import files', { 'funk.mid': FUNK });
  expect(screen.getByRole('button', { name: 'Funk' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import folder' })).toBeNull();
});

test('an import never overwrites a file with the same name', async () => {
  const directory = await importSelection('Import files', { 'groove.mid': FUNK });
  expect(await directory.readFile('groove.mid')).toEqual(ROCK);
  expect(await directory.readFile('groove (2).mid')).toEqual(FUNK);
});

test('importing the same file again copies nothing and says so', async () => {
  const directory = await importSelection('Import files', { 'groove.mid': ROCK });
  expect(directory.listFilePaths()).toEqual(['groove.mid']);
  expect(screen.getByText('“groove.mid” is already in the app folder.')).toBeOnTheScreen();
});

test('the picked files of one song get a directory of their own', async () => {
  const directory = await importSelection('Import files', { 'notes.chart': buildGrooveChart(), 'song.ogg': 'audio' });
  expect(await directory.listDirectory('Imported song')).toEqual(['notes.chart', 'song.ogg']);
});

test('Import folder copies a song and switches to Songs', async () => {
  await importSelection('Import folder', buildSongDirectory('Pack/Drive'));
  expect(screen.getByRole('button', { name: 'Night Drive' })).toBeOnTheScreen();
});

test('an imported backing track says where it is', async () => {
  await importSelection('Import files', { 'jam.mp3': 'audio' });
  expect(screen.getByText('Added 1 backing track. Backing tracks are in Jam.')).toBeOnTheScreen();
});

test.each(['Import files', 'Import folder'])('cancelling %s changes and reports nothing', async (buttonName) => {
  const directory = await importSelection(buttonName, {});
  expect(directory.listFilePaths()).toEqual(['groove.mid']);
  expect(screen.queryByText(/up to date|couldn’t|Adding/)).toBeNull();
});

test('a failed copy is reported, and the files before it are listed', async () => {
  const failSecondCopy = (fileStore) => fileStore.libraryDirectory.failPath('second.mid');
  await importSelection('Import files', { 'funk.mid': FUNK, 'second.mid': ROCK }, failSecondCopy);
  expect(screen.getByText(/Some files couldn’t be copied/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Funk' })).toBeOnTheScreen();
});

test('Add starter songs fills an empty library from the bundled assets', async () => {
  const { fileStore } = await renderAppWithFiles('/library', {});
  fileStore.setAsset(901, ROCK);
  fileStore.setAsset(902, FUNK);
  await pressButton('Add starter songs');
  expect(screen.getAllByRole('button', { name: /^(Rock Beat|Funk)$/ })).toHaveLength(2);
});

test('Add starter songs restores missing files and keeps edited ones', async () => {
  const { fileStore } = await renderAppWithFiles('/library', { 'Starter songs/one.mid': buildGrooveMidi('My Edit') });
  fileStore.setAsset(901, ROCK);
  fileStore.setAsset(902, FUNK);
  await pressButton('Add music');
  await pressButton('Add starter songs');
  expect(screen.getAllByRole('button', { name: /^(My Edit|Funk)$/ })).toHaveLength(2);
});
