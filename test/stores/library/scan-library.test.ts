import { INPUT_LIMITS } from '@/lib/formats/parse-error';
import { getItemId, LIBRARY_LIMITS } from '@/lib/library/library-item';
import { scanLibrary } from '@/stores/library/scan/scan-library';

import { createMemoryFileStore } from '../../../dev/files/memory-file-store';
import { buildSngFile } from '../../../scripts/lib/build-sng-file';
import { buildGrooveChart, buildGrooveMidi, buildSongDirectory } from '../../support/library-files';

const GROOVE = buildGrooveMidi();
const CHART = buildGrooveChart();

async function createDirectory(files) {
  const fileStore = createMemoryFileStore();
  await fileStore.addFiles(files);
  return fileStore.libraryDirectory;
}

async function scanFiles(files) {
  const directory = await createDirectory(files);
  return { directory, ...(await scanLibrary(directory, [])) };
}

const getPaths = (items) => items.map((item) => item.path);

describe('finding items', () => {
  test('a nested MIDI file is sheet music with its title, tempo and length', async () => {
    const path = 'Grade 1/Rock/groove.MID';
    const { items } = await scanFiles({ [path]: buildGrooveMidi('First Groove') });
    expect(items).toMatchObject([
      { id: getItemId(path), kind: 'sheet', format: 'mid', path, title: 'First Groove', bpm: 120, durationMs: 4000 },
    ]);
  });

  test('a file without a title is named after the file', async () => {
    expect((await scanFiles({ 'Slow Blues.mid': GROOVE })).items[0].title).toBe('Slow Blues');
  });

  test('a song directory is one item with its metadata, stems, difficulties and cover', async () => {
    const extraFiles = { 'Pack/Drive/album.png': '', 'Pack/Drive/demo.mp3': 'audio', 'Pack/Drive/old.mid': GROOVE };
    const { items } = await scanFiles({ ...buildSongDirectory('Pack/Drive'), ...extraFiles });
    expect(items).toMatchObject([
      {
        kind: 'chart',
        path: 'Pack/Drive',
        title: 'Night Drive',
        artist: 'The Paradiddles',
        stems: ['drums', 'song'],
        difficulties: ['easy', 'expert'],
        coverPath: 'Pack/Drive/album.png',
      },
    ]);
  });

  test('a song is found in any letter case', async () => {
    const { items } = await scanFiles({ 'Loud/NOTES.CHART': CHART, 'Loud/SONG.OGG': 'audio' });
    expect(items).toMatchObject([{ kind: 'chart', title: 'Loud', stems: ['song'] }]);
  });

  test('a song inside another song directory is listed', async () => {
    const { items } = await scanFiles({ 'A/notes.chart': CHART, 'A/B/notes.chart': CHART });
    expect(getPaths(items)).toEqual(['A', 'A/B']);
  });

  test('a song in the root directory claims only its own files', async () => {
    const { items } = await scanFiles({ 'notes.chart': CHART, 'song.ogg': 'audio', 'a.mid': GROOVE, 'b.mp3': 'audio' });
    expect(getPaths(items)).toEqual(['a.mid', 'b.mp3', 'notes.chart']);
    expect(items[2].stems).toEqual(['song']);
  });

  test('several freely named charts in one directory are separate songs', async () => {
    const { items } = await scanFiles({ 'Old/One.chart': CHART, 'Old/Two.chart': buildGrooveChart({ bpm: 90 }) });
    expect(items).toMatchObject([
      { title: 'One', bpm: 120 },
      { title: 'Two', bpm: 90 },
    ]);
  });

  test('a .sng container is read without its audio', async () => {
    const audio = new Uint8Array(1_000_000);
    const directory = await createDirectory({
      'a.sng': buildSngFile({ name: 'Packed' }, { 'notes.chart': CHART, 'song.opus': audio }),
    });
    const { mock } = jest.spyOn(directory, 'readFileRange');
    const { items } = await scanLibrary(directory, []);
    expect(items).toMatchObject([{ kind: 'chart', format: 'sng', title: 'Packed', stems: ['song'] }]);
    expect(mock.calls.reduce((byteCount, [, , length]) => byteCount + length, 0)).toBeLessThan(2000);
  });

  test('audio outside a song directory is a backing track', async () => {
    const { items } = await scanFiles({ 'Jams/Funk.WAV': 'audio' });
    expect(items).toMatchObject([{ kind: 'backing', format: 'wav', title: 'Funk' }]);
  });

  test('hidden files and companions are skipped', async () => {
    const paths = ['.DS_Store', '._a.mid', '__MACOSX/a.mid', '.Trash/a.mid', 'Cover.JPG', 'video.mp4', 'readme.txt'];
    expect((await scanFiles(Object.fromEntries(paths.map((path) => [path, GROOVE])))).items).toEqual([]);
  });
});

describe('bad files', () => {
  test.each([
    ['an empty file', 'a.mid', '', 'This file is empty. Copy it again.'],
    ['an empty backing track', 'a.mp3', '', 'This file is empty. Copy it again.'],
    ['a truncated file', 'a.mid', GROOVE.slice(0, 10), 'This file is incomplete. Copy it again.'],
    ['an unsupported file', 'a.pdf', '%PDF', 'Stickwork can’t open this kind of file.'],
    ['an archive', 'a.zip', 'PK', 'Unpack it with the Files app'],
    ['a song without drums', 'a/notes.chart', CHART.replaceAll('Drums', 'Single'), 'This music has no drum part.'],
  ])('%s gets its reason and the scan continues', async (_, path, content, expected) => {
    const { items, status } = await scanFiles({ [path]: content, 'z.mid': GROOVE });
    expect(items.map((item) => item.parseError)).toEqual([expect.stringContaining(expected), undefined]);
    expect(status).toBe('complete');
  });

  test.each([
    ['a.mid', INPUT_LIMITS.midiBytes, '16 MB'],
    ['a/notes.chart', INPUT_LIMITS.chartBytes, '16 MB'],
    ['a.gp', INPUT_LIMITS.guitarProBytes, '100 MB'],
  ])('%s over %i bytes is rejected without being read', async (path, limit, expected) => {
    const directory = await createDirectory({ [path]: new Uint8Array(limit + 1) });
    jest.spyOn(directory, 'readFile');
    expect((await scanLibrary(directory, [])).items[0].parseError).toContain(expected);
    expect(directory.readFile).not.toHaveBeenCalled();
  });

  test('a directory past the depth limit becomes a row that names the limit', async () => {
    const deepestPath = 'd/'.repeat(LIBRARY_LIMITS.directoryDepth);
    const { items } = await scanFiles({ [`${deepestPath}a.mid`]: GROOVE, [`${deepestPath}Deeper/b.mid`]: GROOVE });
    expect(items.map(({ title, parseError }) => [title, parseError])).toEqual([
      ['a', undefined],
      ['Deeper', expect.stringContaining('12 folders deep')],
    ]);
  });

  test('the first item past the item limit names the limit and ends the scan', async () => {
    const paths = Array.from({ length: LIBRARY_LIMITS.itemCount + 5 }, (_, index) => `${100_000 + index}.zip`);
    const { items, status } = await scanFiles(Object.fromEntries(paths.map((path) => [path, ''])));
    expect(status).toBe('full');
    expect(items.length).toBe(LIBRARY_LIMITS.itemCount + 1);
    expect(items.at(-1).parseError).toContain('50,000 items');
  });
});

describe('rescanning', () => {
  test('an unchanged library reads no file and keeps its items', async () => {
    const { directory, items } = await scanFiles({ 'a.mid': GROOVE, 'bad.mid': 'x', ...buildSongDirectory('Song') });
    jest.spyOn(directory, 'readFile');
    expect((await scanLibrary(directory, items)).items).toBe(items);
    expect(directory.readFile).not.toHaveBeenCalled();
  });

  test('only an edited file is read again', async () => {
    const { directory, items } = await scanFiles({ 'a.mid': GROOVE, 'b.mid': GROOVE });
    await directory.writeFile('b.mid', buildGrooveMidi('', { bpm: 80 }));
    const { mock } = jest.spyOn(directory, 'readFile');
    expect((await scanLibrary(directory, items)).items.map((item) => item.bpm)).toEqual([120, 80]);
    expect(mock.calls).toEqual([['b.mid']]);
  });

  test('a stem that is added to a song is noticed', async () => {
    const { directory, items } = await scanFiles(buildSongDirectory('Song'));
    await directory.writeFile('Song/bass.ogg', new Uint8Array(1));
    expect((await scanLibrary(directory, items)).items[0].stems).toEqual(['bass', 'drums', 'song']);
  });

  test('a deleted file is removed', async () => {
    const { directory, items } = await scanFiles({ 'a.mid': GROOVE, 'b.mid': GROOVE });
    await directory.deleteEntry('a.mid');
    expect(getPaths((await scanLibrary(directory, items)).items)).toEqual(['b.mid']);
  });

  test('the items under an unreadable directory stay', async () => {
    const { directory, items } = await scanFiles({ 'Card/Rock/a.mid': GROOVE, 'b.mid': GROOVE });
    directory.failPath('Card');
    expect(await scanLibrary(directory, items)).toEqual({ status: 'partial', items });
  });

  test('a file whose read failed is read again by the next scan', async () => {
    const directory = await createDirectory({ 'a.mid': GROOVE });
    jest.spyOn(directory, 'readFile').mockRejectedValueOnce(new Error('I/O error'));
    const { items } = await scanLibrary(directory, []);
    expect(items[0].parseError).toContain('couldn’t be read');
    expect((await scanLibrary(directory, items)).items[0].parseError).toBeUndefined();
  });

  test('the first item is reported before the others are read', async () => {
    const onProgress = jest.fn();
    await scanLibrary(await createDirectory({ 'a.mid': GROOVE, 'b.mid': GROOVE }), [], { onProgress });
    expect(getPaths(onProgress.mock.calls[0][1])).toEqual(['a.mid']);
  });

  test('a cancelled scan keeps what it found and removes nothing', async () => {
    const { directory, items } = await scanFiles({ 'z.mid': GROOVE });
    await directory.moveEntry('z.mid', 'a.mid');
    await directory.writeFile('b.mid', GROOVE);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const result = await scanLibrary(directory, items, options);
    expect(result.status).toBe('cancelled');
    expect(getPaths(result.items)).toEqual(['a.mid', 'z.mid']);
  });
});
