import { act, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { Button, Text } from 'react-native';

import { getItemId } from '@/lib/library/library-item';
import { useLibraryItem, useLibraryStore } from '@/stores/library/library-store';
import { loadItemSong } from '@/stores/library/load-item';
import { useCoverUri } from '@/stores/library/use-cover-uri';
import { useItemScore } from '@/stores/library/use-item-content';

import { buildSngFile } from '../../../scripts/lib/build-sng-file';
import { addLibraryFiles, renderAppWithFiles } from '../../support/library';
import { buildGrooveChart, buildGrooveMidi, buildSongDirectory } from '../../support/library-files';
import { advanceTime, pressButton } from '../../support/render-app';

const SNG_FILES = { 'notes.chart': buildGrooveChart(), 'song.ogg': 'song audio', 'album.png': 'packed cover' };
const FILES = {
  'groove.mid': buildGrooveMidi('Rock Beat'),
  'jam.mp3': 'jam audio',
  'packed.sng': buildSngFile({ name: 'Packed' }, SNG_FILES),
  'Drive/album.png': 'cover',
  ...buildSongDirectory('Drive'),
};

function ItemRoute() {
  const { id } = useLocalSearchParams();
  const state = useItemScore(id);
  const coverUri = useCoverUri(useLibraryItem(id));
  if (state.status === 'loading') return null;
  if (state.status === 'failed') return <Button title={state.message} onPress={state.retry} />;
  return <Text accessibilityHint={coverUri}>Loaded {state.content.title || state.content.embeddedName}</Text>;
}

const renderLibrary = (url = '/library') => renderAppWithFiles(url, FILES, { routes: { 'song/[id]': ItemRoute } });
const getItem = (path) => useLibraryStore.getState().items.find((item) => item.path === path);
const decodeText = (bytes) => Buffer.from(bytes).toString();

async function openItem(path) {
  act(() => router.navigate(`/song/${getItemId(path)}`));
  await advanceTime(0);
}

describe('useItemScore', () => {
  test.each([
    ['groove.mid', 'Rock Beat'],
    ['Drive', 'Night Drive'],
    ['packed.sng', 'Packed'],
  ])('loads %s from a deep link at start-up', async (path, title) => {
    await renderLibrary(`/song/${getItemId(path)}`);
    expect(screen.getByText(`Loaded ${title}`)).toBeOnTheScreen();
  });

  test('reports an unknown id as missing', async () => {
    await renderLibrary('/song/constructor');
    expect(screen.getByText(/no longer in the app folder/)).toBeOnTheScreen();
  });

  test('reports a file that was damaged after the scan', async () => {
    const { fileStore } = await renderLibrary();
    await fileStore.addFiles({ 'groove.mid': '' });
    await openItem('groove.mid');
    expect(screen.getByText('This file is empty. Copy it again.')).toBeOnTheScreen();
  });

  test('reports a file that was moved after the scan, and finds it on retry', async () => {
    const { fileStore } = await renderLibrary();
    await fileStore.libraryDirectory.moveEntry('groove.mid', 'Rock/renamed.mid');
    await openItem('groove.mid');
    await pressButton(/no longer in the app folder/);
    expect(screen.getByText('Loaded Rock Beat')).toBeOnTheScreen();
  });

  test('loads on retry after a failed read', async () => {
    const { fileStore } = await renderLibrary();
    jest.spyOn(fileStore.libraryDirectory, 'readFile').mockRejectedValueOnce(new Error('I/O error'));
    await openItem('groove.mid');
    await pressButton(/couldn’t be read/);
    expect(screen.getByText('Loaded Rock Beat')).toBeOnTheScreen();
  });

  test('does not load again when a scan adds other files', async () => {
    const services = await renderLibrary(`/song/${getItemId('groove.mid')}`);
    const { mock } = jest.spyOn(services.fileStore.libraryDirectory, 'readFile');
    await addLibraryFiles(services, { 'funk.mid': buildGrooveMidi('Funk') });
    expect(mock.calls).toEqual([['funk.mid']]);
  });
});

describe('useCoverUri', () => {
  test('points at the cover in a song directory', async () => {
    await renderLibrary(`/song/${getItemId('Drive')}`);
    expect(screen.getByHintText('memory://library/Drive/album.png')).toBeOnTheScreen();
  });

  test('extracts the cover of a .sng container to private storage', async () => {
    const { privateDirectory } = (await renderLibrary(`/song/${getItemId('packed.sng')}`)).fileStore;
    await advanceTime(200);
    const path = `covers/${(await privateDirectory.listDirectory('covers'))[0]}`;
    expect(screen.getByHintText(privateDirectory.getUri(path))).toBeOnTheScreen();
    expect(decodeText(await privateDirectory.readFile(path))).toBe('packed cover');
  });
});

test.each(['Drive', 'packed.sng'])('loadItemSong gives access to the stems of %s', async (path) => {
  const { fileStore } = await renderLibrary();
  const { song, source } = await loadItemSong(fileStore, getItem(path));
  expect(decodeText(await source.readFile(song.stemFileNames.song[0]))).toBe('song audio');
});
