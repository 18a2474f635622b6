import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { Text } from 'react-native';

import { getItemId } from '@/lib/library/library-item';
import { writeLibraryIndex } from '@/stores/library/library-index';
import { useLibraryStore } from '@/stores/library/library-store';

import { createTestServices } from '../../support/create-test-services';
import { renderAppWithFiles } from '../../support/library';
import { buildGrooveMidi, buildSongDirectory } from '../../support/library-files';
import { advanceTime, pressButton, pressControl, renderApp, restartApp } from '../../support/render-app';

const FILES = {
  'Rock Beat.mid': buildGrooveMidi('Rock Beat'),
  'Shuffle.mid': buildGrooveMidi('Shuffle'),
  ...buildSongDirectory('Songs/Drive', { title: 'Night Drive', artist: 'The Paradiddles' }),
  ...buildSongDirectory('Songs/Sun', { title: 'Sunrise', artist: 'Backbeat' }),
};

const TYPING_PAUSE_MS = 200;

const queryRow = (title) => screen.queryByRole('button', { name: title });

function getSongTitles() {
  return screen.getAllByText(/^(Night Drive|Sunrise)$/).map((text) => text.props.children);
}

async function enterSearchQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  await advanceTime(TYPING_PAUSE_MS);
}

/** Stalls the next file read, and returns the function that lets it continue. */
function stallNextRead({ libraryDirectory }) {
  let resumeRead;
  jest.spyOn(libraryDirectory, 'readFile').mockImplementationOnce(async (path) => {
    await new Promise((resolve) => (resumeRead = resolve));
    return libraryDirectory.readFile(path);
  });
  return () => resumeRead();
}

describe('browsing', () => {
  test('an empty library has no search field', async () => {
    await renderApp('/library');
    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  test('each segment lists only its kind', async () => {
    await renderAppWithFiles('/library', FILES);
    expect(queryRow('Rock Beat')).toBeOnTheScreen();
    expect(queryRow('Night Drive')).toBeNull();
    await pressControl('radio', 'Songs');
    expect(queryRow('Night Drive')).toBeOnTheScreen();
    expect(queryRow('Rock Beat')).toBeNull();
  });

  test('the kind parameter selects the segment every time', async () => {
    await renderAppWithFiles('/library?kind=chart', FILES);
    expect(screen.getByRole('radio', { name: 'Songs' })).toBeChecked();
    await pressControl('radio', 'Sheet Music');
    act(() => router.navigate('/library?kind=chart'));
    await advanceTime(0);
    expect(screen.getByRole('radio', { name: 'Songs' })).toBeChecked();
  });

  test('a row shows the artist, format, length and tempo', async () => {
    await renderAppWithFiles('/library?kind=chart', FILES);
    expect(queryRow('Night Drive')).toHaveTextContent(/The Paradiddles.*Chart · 0:04 · 120 BPM/);
  });

  test.each([
    ['sheet', 'Rock Beat', 'play/sheet/[id]', 'Rock Beat.mid'],
    ['chart', 'Night Drive', 'song/[id]', 'Songs/Drive'],
  ])('a %s row opens its route', async (kind, title, route, path) => {
    const ItemRoute = () => <Text>Opened {useLocalSearchParams().id}</Text>;
    await renderAppWithFiles(`/library?kind=${kind}`, FILES, { routes: { [route]: ItemRoute } });
    await pressButton(title);
    expect(screen.getByText(`Opened ${getItemId(path)}`)).toBeOnTheScreen();
  });

  test('search filters the rows', async () => {
    await renderAppWithFiles('/library?kind=chart', FILES);
    await enterSearchQuery('backbeat');
    expect(getSongTitles()).toEqual(['Sunrise']);
  });

  test('a search without matches can be cleared', async () => {
    await renderAppWithFiles('/library', FILES);
    await enterSearchQuery('polka');
    expect(screen.getByText('Nothing here matches “polka”.')).toBeOnTheScreen();
    await pressButton('Clear search');
    expect(queryRow('Rock Beat')).toBeOnTheScreen();
  });

  test('the sort order applies after a restart', async () => {
    const services = await renderAppWithFiles('/library?kind=chart', FILES);
    expect(getSongTitles()).toEqual(['Night Drive', 'Sunrise']);
    await pressButton('Sort: Title');
    await pressControl('radio', 'Artist');
    await restartApp(services, '/library');
    expect(getSongTitles()).toEqual(['Sunrise', 'Night Drive']);
  });

  test('songs with one title show their directories', async () => {
    await renderAppWithFiles('/library?kind=chart', { ...buildSongDirectory('Studio'), ...buildSongDirectory('Live') });
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: 'Night Drive' });
    expect(firstRow).toHaveTextContent(/Live/);
    expect(secondRow).toHaveTextContent(/Studio/);
  });

  test('a corrupt file has an error badge', async () => {
    await renderAppWithFiles('/library', { 'cut.mid': FILES['Rock Beat.mid'].slice(0, 10) });
    expect(within(queryRow('cut')).getByText('Can’t open')).toBeOnTheScreen();
  });

  test('pressing the row of a corrupt file shows the reason', async () => {
    await renderAppWithFiles('/library', { 'cut.mid': FILES['Rock Beat.mid'].slice(0, 10) });
    await pressButton('cut');
    expect(screen.getByText('This file is incomplete. Copy it again.')).toBeOnTheScreen();
  });
});

describe('directories', () => {
  const PACK = { 'Pack/Rock/Straight.mid': buildGrooveMidi(), 'Pack/Fill.mid': buildGrooveMidi('', { bpm: 90 }) };

  async function renderPack() {
    const services = await renderAppWithFiles('/library', { ...FILES, ...PACK });
    await pressControl('switch', 'Folders');
    await pressButton('Folder: Pack');
    return services;
  }

  test('a directory lists its own items and its subdirectories', async () => {
    await renderPack();
    expect(queryRow('Fill')).toBeOnTheScreen();
    expect(queryRow('Folder: Rock')).toHaveTextContent(/1 score/);
    expect([queryRow('Straight'), queryRow('Shuffle')]).toEqual([null, null]);
  });

  test('Up returns to the parent', async () => {
    await renderPack();
    await pressButton('Up one folder');
    expect(queryRow('Shuffle')).toBeOnTheScreen();
  });

  test('search covers the open directory at any depth', async () => {
    await renderPack();
    await enterSearchQuery('s');
    expect(queryRow('Straight')).toBeOnTheScreen();
    expect(queryRow('Shuffle')).toBeNull();
  });

  test('a deleted directory falls back to its parent', async () => {
    const { fileStore } = await renderPack();
    await fileStore.libraryDirectory.deleteEntry('Pack');
    await pressButton('Refresh');
    expect(queryRow('Shuffle')).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  async function renderFavourites() {
    const services = await renderAppWithFiles('/library', FILES);
    await pressControl('checkbox', 'Favourite: Shuffle');
    await pressControl('switch', 'Favourites');
    return services;
  }

  test('Favourites lists only the marked items, also after a restart', async () => {
    await restartApp(await renderFavourites(), '/library');
    expect(queryRow('Shuffle')).toBeOnTheScreen();
    expect(queryRow('Rock Beat')).toBeNull();
  });

  test('a favourite follows its file when it is moved', async () => {
    const { fileStore } = await renderFavourites();
    await fileStore.libraryDirectory.moveEntry('Shuffle.mid', 'Blues/Shuffle.mid');
    await pressButton('Refresh');
    expect(queryRow('Shuffle')).toBeOnTheScreen();
  });

  test('removing a favourite can be undone', async () => {
    await renderFavourites();
    await pressControl('checkbox', 'Favourite: Shuffle');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(queryRow('Shuffle')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  test('Refresh lists a new file', async () => {
    const { fileStore } = await renderAppWithFiles('/library', FILES);
    await fileStore.addFiles({ 'Funk.mid': buildGrooveMidi('Funk') });
    await pressButton('Refresh');
    expect(queryRow('Funk')).toBeOnTheScreen();
  });

  test('Refresh removes the row of a deleted file', async () => {
    const { fileStore } = await renderAppWithFiles('/library', FILES);
    await fileStore.libraryDirectory.deleteEntry('Rock Beat.mid');
    await pressButton('Refresh');
    expect(queryRow('Rock Beat')).toBeNull();
  });

  test.each([
    ['Removed 1 score.', (directory) => directory.deleteEntry('Rock Beat.mid')],
    ['Found 1 score renamed or moved.', (directory) => directory.moveEntry('Rock Beat.mid', 'Old/beat.mid')],
    [
      'Updated 1 score.',
      (directory) => directory.writeFile('Rock Beat.mid', buildGrooveMidi('Rock Beat', { bpm: 90 })),
    ],
    ['Added 1 score. 1 is a copy of one you had.', (directory) => directory.writeFile('b.mid', FILES['Rock Beat.mid'])],
    ['Your library is up to date.', () => undefined],
  ])('Refresh reports "%s"', async (expected, changeFiles) => {
    const { fileStore } = await renderAppWithFiles('/library', FILES);
    await changeFiles(fileStore.libraryDirectory);
    await pressButton('Refresh');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a restart shows the rows without scanning', async () => {
    const services = await renderAppWithFiles('/library', FILES);
    const listEntries = jest.spyOn(services.fileStore.libraryDirectory, 'listEntries');
    await restartApp(services, '/library');
    expect(queryRow('Rock Beat')).toBeOnTheScreen();
    expect(listEntries).not.toHaveBeenCalled();
  });

  test('a restart rebuilds an index that the system purged', async () => {
    const services = await renderAppWithFiles('/library', FILES);
    await services.fileStore.privateDirectory.deleteEntry('');
    await restartApp(services, '/library');
    expect(queryRow('Rock Beat')).toBeOnTheScreen();
  });

  test('a start after an update reads the rows of the earlier reader again', async () => {
    const services = await renderAppWithFiles('/library', FILES);
    const buildRejectedItem = (item) => ({
      ...item,
      parseError: 'No drums.',
      revision: item.revision.replace(/^v\d+:/, ''),
    });
    await writeLibraryIndex(
      services.fileStore.privateDirectory,
      useLibraryStore.getState().items.map(buildRejectedItem),
    );
    await restartApp(services, '/library');
    expect(queryRow('Rock Beat')).toHaveTextContent(/120 BPM/);
    expect(screen.queryByText('Can’t open')).toBeNull();
  });

  test('a running scan shows its progress and can be stopped', async () => {
    const { fileStore } = await renderAppWithFiles('/library', {});
    await fileStore.addFiles(FILES);
    const resumeRead = stallNextRead(fileStore);
    await pressButton('Refresh');
    expect(screen.getByRole('progressbar', { name: 'Refreshing the library' })).toBeOnTheScreen();
    await pressButton('Stop refreshing');
    resumeRead();
    await advanceTime(0);
    expect(screen.queryByRole('progressbar', { name: 'Refreshing the library' })).toBeNull();
    expect(queryRow('Shuffle')).toBeNull();
  });

  test('a failed scan is reported and keeps the rows', async () => {
    const { fileStore } = await renderAppWithFiles('/library', FILES);
    fileStore.libraryDirectory.failPath('');
    await pressButton('Refresh');
    expect(screen.getByText(/The app folder couldn’t be read/)).toBeOnTheScreen();
    expect(queryRow('Rock Beat')).toBeOnTheScreen();
  });

  test('rows appear even when the index cannot be saved', async () => {
    const services = createTestServices();
    services.fileStore.privateDirectory.failPath('');
    await renderAppWithFiles('/library', FILES, { services });
    expect(queryRow('Rock Beat')).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  async function renderBeforeDirectoryChoice() {
    const services = createTestServices();
    await services.fileStore.addFiles(FILES);
    services.fileStore.setLibraryLocation({ status: 'notChosen' });
    return renderApp('/library', { services });
  }

  test('choosing the app folder lists its files', async () => {
    await renderBeforeDirectoryChoice();
    await pressButton('Choose folder');
    expect(queryRow('Rock Beat')).toBeOnTheScreen();
  });

  test('a directory of a cloud provider is refused with an explanation', async () => {
    const { fileStore } = await renderBeforeDirectoryChoice();
    jest.spyOn(fileStore, 'chooseLibraryDirectory').mockResolvedValue('unsupported');
    await pressButton('Choose folder');
    expect(screen.getByText(/this device’s own storage or on an SD card/)).toBeOnTheScreen();
  });

  test('lost access asks for the folder again and keeps the index', async () => {
    const { fileStore } = await renderAppWithFiles('/library', FILES);
    fileStore.setLibraryLocation({ status: 'inaccessible', directoryName: 'Drums' });
    await pressButton('Refresh');
    expect(screen.getByText(/“Drums” has moved/)).toBeOnTheScreen();
    const readFile = jest.spyOn(fileStore.libraryDirectory, 'readFile');
    await pressButton('Choose folder');
    expect(queryRow('Rock Beat')).toBeOnTheScreen();
    expect(readFile).not.toHaveBeenCalled();
  });
});
