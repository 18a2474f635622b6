import { strToU8, zipSync } from 'fflate';

import { INPUT_LIMITS } from '@/lib/formats/parse-error';
import { getItemId, LIBRARY_LIMITS } from '@/lib/library/library-item';
import { searchItems } from '@/lib/library/query-items';
import { scanLibrary } from '@/stores/library/scan/scan-library';

import { buildWavFile } from '../../../dev/build-wav-file';
import { createMemoryFileStore } from '../../../dev/files/memory-file-store';
import { buildSngFile } from '../../../scripts/lib/build-sng-file';
import { buildGrooveChart, buildGrooveMidi, buildSongDirectory } from '../../support/library-files';
import { writeDrumNote, writeMusicXml, writeMxl } from '../../support/musicxml';

const GROOVE = buildGrooveMidi();
const CHART = buildGrooveChart();
const MUSIC_XML = writeMusicXml([{ measures: [[writeDrumNote('C5', 48)]] }]);
const GUITAR_CHART = CHART.replaceAll('Drums', 'Single');
const AUDIO_HEAD_LENGTH = 16 * 1024;
const RECORDING = buildWavFile(95_000, () => 0, 100);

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
  test('a nested MIDI file is sheet music with its file name as title, its tempo and length', async () => {
    const path = 'Grade 1/Rock/groove.MID';
    const { items } = await scanFiles({ [path]: buildGrooveMidi('First Groove') });
    expect(items).toMatchObject([
      { id: getItemId(path), kind: 'sheet', format: 'mid', path, title: 'groove', bpm: 120, durationMs: 4000 },
    ]);
  });

  test('a score without a title is named after its file', async () => {
    expect((await scanFiles({ 'Slow Blues.musicxml': MUSIC_XML })).items[0].title).toBe('Slow Blues');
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

  test('a .sng container is read without more of its audio than the header', async () => {
    const audio = new Uint8Array(1_000_000);
    const directory = await createDirectory({
      'a.sng': buildSngFile({ name: 'Packed' }, { 'notes.chart': CHART, 'song.opus': audio }),
    });
    const { mock } = jest.spyOn(directory, 'readFileRange');
    const { items } = await scanLibrary(directory, []);
    expect(items).toMatchObject([{ kind: 'chart', format: 'sng', title: 'Packed', stems: ['song'] }]);
    const readByteCount = mock.calls.reduce((byteCount, [, , length]) => byteCount + length, 0);
    expect(readByteCount).toBeLessThan(2000 + AUDIO_HEAD_LENGTH);
  });

  test.each([
    ['a.musicxml', MUSIC_XML],
    ['a.XML', MUSIC_XML],
    ['a.mxl', writeMxl(MUSIC_XML)],
  ])('%s is sheet music', async (path, content) => {
    const [item] = (await scanFiles({ [path]: content })).items;
    expect([item.kind, item.format, item.parseError]).toEqual(['sheet', 'musicxml', undefined]);
  });

  test.each(['<?xml version="1.0"?><playlist/>', 'plain text', ''])('an .xml file of "%s" is skipped', async (text) => {
    expect((await scanFiles({ 'a.xml': text })).items).toEqual([]);
  });

  test('search finds a MIDI file by its embedded name', async () => {
    const { items } = await scanFiles({ 'Take 1.mid': buildGrooveMidi('Purdie Shuffle'), 'Take 2.mid': GROOVE });
    expect(searchItems(items, 'purdie')).toMatchObject([{ title: 'Take 1' }]);
  });

  test('audio outside a song directory is a backing track', async () => {
    const { items } = await scanFiles({ 'Jams/Funk.WAV': 'audio' });
    expect(items).toMatchObject([{ kind: 'backing', format: 'wav', title: 'Funk' }]);
  });

  test.each(['...And Justice for All.mid', '.38 Special - Hold On Loosely/a.mid', 'Live.txt/a.mid'])(
    '%s is listed',
    async (path) => {
      expect(getPaths((await scanFiles({ [path]: GROOVE })).items)).toEqual([path]);
    },
  );

  test.each(['song.chart', 'notes.chart'])('%s leaves the other music in its directory listed', async (chartName) => {
    const paths = ['Mix/a.mid', 'Mix/b.mid', 'Mix/c.mp3', 'Mix/d.mp3'];
    const files = Object.fromEntries(paths.map((path) => [path, GROOVE]));
    const { items } = await scanFiles({ ...files, [`Mix/${chartName}`]: CHART });
    expect(getPaths(items)).toEqual([...paths, 'Mix']);
  });

  test('a whole song among other scores claims only its own files', async () => {
    const { items } = await scanFiles({ ...buildSongDirectory('Mix'), 'Mix/a.mid': GROOVE, 'Mix/b.mid': GROOVE });
    expect(getPaths(items)).toEqual(['Mix/a.mid', 'Mix/b.mid', 'Mix']);
  });

  test('the only recording in a song directory is its audio, whatever its name', async () => {
    const { items } = await scanFiles({ 'Song/notes.chart': CHART, 'Song/Named Audio.ogg': 'audio' });
    expect(items).toMatchObject([{ path: 'Song', stems: ['song'] }]);
  });

  test('a chart among other scores does not take an unrelated recording', async () => {
    const { items } = await scanFiles({ 'Mix/song.chart': CHART, 'Mix/a.mid': GROOVE, 'Mix/b.mp3': 'audio' });
    expect(items).toMatchObject([{ path: 'Mix/a.mid' }, { path: 'Mix/b.mp3' }, { path: 'Mix', stems: [] }]);
  });

  test.each([
    ['directory', { 'Song/notes.chart': CHART, 'Song/song.wav': RECORDING }],
    ['container', { 'a.sng': buildSngFile({}, { 'notes.chart': CHART, 'song.wav': RECORDING }) }],
  ])('a song %s has the length of its recording', async (_, files) => {
    expect((await scanFiles(files)).items[0].durationMs).toBe(95_000);
  });

  test('a song without audio has the length of its chart', async () => {
    expect((await scanFiles({ 'Song/notes.chart': CHART })).items[0].durationMs).toBe(4000);
  });

  test('system files and companions are skipped', async () => {
    const systemPaths = ['.DS_Store', '._a.mid', '__MACOSX/a.mid', '.Trash/a.mid', '.trashed-17-a.mid', '.nomedia'];
    const paths = [...systemPaths, '$RECYCLE.BIN/a.mid', 'Cover.JPG', 'video.mp4', 'readme.txt'];
    expect((await scanFiles(Object.fromEntries(paths.map((path) => [path, GROOVE])))).items).toEqual([]);
  });
});

describe('bad files', () => {
  test.each([
    ['an empty file', 'a.mid', '', 'This file is empty. Copy it again.'],
    ['an empty backing track', 'a.mp3', '', 'This file is empty. Copy it again.'],
    ['a truncated file', 'a.mid', GROOVE.slice(0, 10), 'This file is incomplete. Copy it again.'],
    ['a damaged header', 'a.mid', GROOVE.with(0, 0), 'This file is damaged'],
    ['a damaged container', 'a.sng', 'x'.repeat(100), 'This file is damaged'],
    ['an unsupported file', 'a.pdf', '%PDF', 'Stickwork can’t open this kind of file.'],
    ['a MuseScore project', 'a.mscz', zipSync({ 'a.mscx': strToU8('<museScore/>') }), 'export it as MusicXML'],
    ['a ZIP archive', 'a.zip', 'PK', 'This is a ZIP archive.'],
    ['another archive', 'a.rar', 'Rar!', 'Unpack it with the Files app'],
    ['a song without drums', 'a/notes.chart', GUITAR_CHART, 'This music has no drum part.'],
  ])('%s gets its reason and the scan continues', async (_, path, content, expected) => {
    const { items, status } = await scanFiles({ [path]: content, 'z.mid': GROOVE });
    expect(items.map((item) => item.parseError)).toEqual([expect.stringContaining(expected), undefined]);
    expect(status).toBe('complete');
  });

  test.each([
    ['a.mid', INPUT_LIMITS.midiBytes, '16 MB'],
    ['a/notes.chart', INPUT_LIMITS.chartBytes, '16 MB'],
    ['a.gp', INPUT_LIMITS.scoreFileBytes, '100 MB'],
  ])('%s over %i bytes is rejected without being read', async (path, limit, expected) => {
    const directory = await createDirectory({ [path]: new Uint8Array(limit + 1) });
    jest.spyOn(directory, 'readFile');
    expect((await scanLibrary(directory, [])).items[0].parseError).toContain(expected);
    expect(directory.readFile).not.toHaveBeenCalled();
  });

  test.each([
    ['song.ini', { 'a/notes.chart': GUITAR_CHART, 'a/song.ini': '[song]\nname = Sleep\nartist = Quiet' }],
    [
      'the chart',
      { 'a/notes.chart': GUITAR_CHART.replace('Resolution', 'Name = "Sleep"\nArtist = Quiet\nResolution') },
    ],
  ])('a song without drums keeps the title and artist from %s', async (_, files) => {
    expect((await scanFiles(files)).items).toMatchObject([{ title: 'Sleep', artist: 'Quiet' }]);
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

  test('an unchanged library takes one query per directory', async () => {
    const { directory, items } = await scanFiles({ 'a.mid': GROOVE, ...buildSongDirectory('Pack/Song') });
    const { mock } = jest.spyOn(directory, 'listEntries');
    await scanLibrary(directory, items);
    expect(mock.calls).toEqual([[''], ['Pack'], ['Pack/Song']]);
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
