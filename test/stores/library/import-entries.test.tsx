import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { zipSync } from 'fflate';
import { Text } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { createTestServices } from '../../support/create-test-services';
import { renderAppWithFiles } from '../../support/library';
import { buildGrooveChart, buildGrooveMidi, buildSongDirectory } from '../../support/library-files';
import { advanceTime, pressButton } from '../../support/render-app';

jest.mock('@/stores/library/starter-files', () => ({
  STARTER_FILES: [
    { path: 'Starter songs/Rock Beat.mid', moduleId: 901 },
    { path: 'Starter songs/Funk.mid', moduleId: 902 },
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

test('Import files lists the picked file', async () => {
  await importSelection('Import files', { 'Funk.mid': FUNK });
  expect(screen.getByRole('button', { name: 'Funk' })).toBeOnTheScreen();
});

test('Import files closes the sheet', async () => {
  await importSelection('Import files', { 'Funk.mid': FUNK });
  expect(screen.queryByRole('button', { name: 'Import folder' })).toBeNull();
});

test('an import never overwrites a file with the same name', async () => {
  const directory = await importSelection('Import files', { 'groove.mid': FUNK });
  expect(await directory.readFile('groove.mid')).toEqual(ROCK);
  expect(await directory.readFile('groove (2).mid')).toEqual(FUNK);
});

test('importing the same file again is reported and copies nothing', async () => {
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
  await importSelection('Import files', { 'Funk.mid': FUNK, 'second.mid': ROCK }, failSecondCopy);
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

describe('Add starter songs', () => {
  beforeEach(async () => {
    const edit = buildGrooveMidi('Rock Beat', { bpm: 77 });
    const { fileStore } = await renderAppWithFiles('/library', { 'Starter songs/Rock Beat.mid': edit });
    fileStore.setAsset(901, ROCK);
    fileStore.setAsset(902, FUNK);
    await pressButton('Add music');
    await pressButton('Add starter songs');
  });

  test('restores a missing file', () => {
    expect(screen.getByRole('button', { name: 'Funk' })).toBeOnTheScreen();
  });

  test('keeps an edited file', () => {
    expect(screen.getByRole('button', { name: 'Rock Beat' })).toHaveTextContent(/77 BPM/);
  });
});

test('Add starter songs does not copy a score that has been moved', async () => {
  const { fileStore } = await renderAppWithFiles('/library', { 'Mine/beat.mid': ROCK });
  fileStore.setAsset(901, ROCK);
  fileStore.setAsset(902, FUNK);
  await pressButton('Add music');
  await pressButton('Add starter songs');
  expect(fileStore.libraryDirectory.listFilePaths()).toEqual(['Mine/beat.mid', 'Starter songs/Funk.mid']);
});

describe('archives', () => {
  const ARCHIVE = zipSync({ 'Funk.mid': FUNK, 'Slow.mid': buildGrooveMidi('Slow') });

  test('Import files lists the contents of a ZIP archive', async () => {
    await importSelection('Import files', { 'Pack.zip': ARCHIVE });
    expect(screen.getByText('Added 2 scores.')).toBeOnTheScreen();
  });

  test('Cancel stops unpacking and leaves no file anywhere', async () => {
    let privateDirectory, resumeWrite;
    const libraryDirectory = await importSelection('Import files', { 'Pack.zip': ARCHIVE }, (fileStore) => {
      ({ privateDirectory } = fileStore);
      jest.spyOn(privateDirectory, 'appendFile').mockImplementationOnce(async (path, bytes) => {
        await new Promise((resolve) => (resumeWrite = resolve));
        await privateDirectory.writeFile(path, bytes);
      });
    });
    await pressButton('Close');
    await pressButton('Cancel unpacking');
    resumeWrite();
    await advanceTime(0);
    expect(screen.getByText('Import cancelled.')).toBeOnTheScreen();
    expect(libraryDirectory.listFilePaths()).toEqual(['groove.mid']);
    expect(await privateDirectory.getEntryInfo('import')).toBeNull();
  });

  test('an archive in the app folder is unpacked from its row, which its contents replace', async () => {
    const { fileStore } = await renderAppWithFiles('/library?kind=chart', { 'New/Pack.zip': ARCHIVE });
    await pressButton('Pack');
    await pressButton('Unpack');
    expect(fileStore.libraryDirectory.listFilePaths()).toEqual([
      'New/Pack.zip',
      'New/Pack/Funk.mid',
      'New/Pack/Slow.mid',
    ]);
    expect(screen.getByText('Added 2 scores.')).toBeOnTheScreen();
  });

  async function startBlockedExtraction() {
    const { fileStore } = await renderAppWithFiles('/library?kind=chart', { 'Pack.zip': ARCHIVE });
    jest.spyOn(fileStore.privateDirectory, 'appendFile').mockReturnValueOnce(new Promise(() => undefined));
    await pressButton('Pack');
    await pressButton('Unpack');
  }

  test('the row of an archive does not ask for a tap while it is unpacked', async () => {
    await startBlockedExtraction();
    expect(screen.getByText('Archive')).toBeOnTheScreen();
    expect(screen.queryByText('Tap to unpack')).toBeNull();
  });

  test('Unpack is disabled while an import runs', async () => {
    await startBlockedExtraction();
    await pressButton('Pack');
    expect(screen.getByRole('button', { name: 'Unpack' })).toBeDisabled();
  });
});

describe('Open with', () => {
  const routes = { 'play/sheet/[id]': () => <Text>Sheet player</Text> };

  async function openFile(selection, { files = {}, services = createTestServices() } = {}) {
    const { fileStore } = await renderAppWithFiles('/', files, { routes, services });
    fileStore.setPickerSelection(selection);
    act(() => router.navigate(redirectSystemPath({ path: 'content://downloads/17' })));
    await advanceTime(0);
    return fileStore.libraryDirectory;
  }

  test('a score is imported and opened', async () => {
    const directory = await openFile({ 'Funk.mid': FUNK });
    expect(directory.listFilePaths()).toEqual(['Funk.mid']);
    expect(screen.getByText('Sheet player')).toBeOnTheScreen();
  });

  test('a score of the app folder is opened without a copy', async () => {
    const directory = await openFile({ 'Funk.mid': FUNK }, { files: { 'Grooves/Funk.mid': FUNK } });
    expect(directory.listFilePaths()).toEqual(['Grooves/Funk.mid']);
    expect(screen.getByText('Sheet player')).toBeOnTheScreen();
  });

  test('another kind of file is refused without a copy', async () => {
    const directory = await openFile({ 'update.bin': 'bytes' });
    expect(directory.listFilePaths()).toEqual([]);
    expect(screen.getByText('“update.bin” isn’t a kind of file that Stickwork opens.')).toBeOnTheScreen();
  });

  test('on Android the file waits until the app folder is chosen', async () => {
    const services = createTestServices();
    services.fileStore.setLibraryLocation({ status: 'notChosen' });
    await openFile({ 'Funk.mid': FUNK }, { services });
    await pressButton('Choose folder');
    expect(screen.getByText('Sheet player')).toBeOnTheScreen();
  });

  test('a score that starts the app is imported and opened', async () => {
    const services = createTestServices();
    services.fileStore.setPickerSelection({ 'Funk.mid': FUNK });
    await renderAppWithFiles(redirectSystemPath({ path: 'file:///provider/Funk.mid' }), {}, { routes, services });
    expect(screen.getByText('Sheet player')).toBeOnTheScreen();
  });

  test('a link to a screen is left as it is', () => {
    expect(redirectSystemPath({ path: 'stickwork://lessons' })).toBe('stickwork://lessons');
  });
});
