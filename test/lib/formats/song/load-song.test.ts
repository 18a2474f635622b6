import { INPUT_LIMITS } from '@/lib/formats/parse-error';
import { loadSong } from '@/lib/formats/song/load-song';
import type { Song } from '@/lib/formats/song/song';

import { createMemorySource } from '../../../../scripts/lib/song-sources';
import { buildChartText, buildChordLines, loadExpertNotes, loadSongFiles } from '../../../support/song-fixtures';

const KICK_CHART = buildChartText({ ExpertDrums: buildChordLines([0]) });

function loadWithMetadata(ini: string, songLines: string[] = []): Promise<Song> {
  return loadSongFiles({
    'song.ini': ini,
    'notes.chart': buildChartText({ Song: songLines, ExpertDrums: buildChordLines([0]) }),
  });
}

describe('metadata', () => {
  test('song.ini overrides the chart', async () => {
    const song = await loadWithMetadata('[song]\nname=87\nartist=Trio\nalbum=First\nyear=c. 1999\nfrets=Stickwork', [
      'Name = "Other"',
    ]);

    expect(song).toMatchObject({
      score: { title: '87', artist: 'Trio' },
      album: 'First',
      year: 'c. 1999',
      charter: 'Stickwork',
    });
  });

  test('the chart is the fallback for a song.ini of NUL bytes', async () => {
    const song = await loadWithMetadata('\0'.repeat(64), ['Name = "The "Big" {One}"', 'Year = ", 2020"']);

    expect(song).toMatchObject({ score: { title: 'The "Big" {One}' }, year: '2020' });
  });

  test.each(['"250"', "'250'", '250 ; late', '"250" # late', '250// late'])('delay = %s is 250 ms', async (value) => {
    expect((await loadWithMetadata(`[song]\ndelay = ${value}`)).score.offsetMs).toBe(250);
  });

  test.each(['True ; cymbals checked', '"True"', '1 # yes'])('five_lane_drums = %s is true', async (value) => {
    const [note] = await loadExpertNotes(buildChordLines([3]), `five_lane_drums = ${value}`);

    expect(note.lane).toBe('tom1');
  });

  test('the directory name is the fallback for empty titles', async () => {
    expect((await loadWithMetadata('[song]\nname =', ['Name = ""'])).score.title).toBe('Directory name');
  });

  test.each([
    ['keeps =, ; and # in a value', 'name = A = B; #1', 'A = B; #1'],
    ['ignores comments and unreadable lines', 'name = Kept\n; name = A\n#name = B\nname', 'Kept'],
    ['ignores other sections', 'name = Kept\n[scores]\nname = Player', 'Kept'],
    ['loses rich-text tags', 'name = <color=#F00><B>Red</B></color> <#00ff00><size=20>Alert</size>', 'Red Alert'],
    ['keeps other angle brackets', 'name = I <3 <b side> <Live>', 'I <3 <b side> <Live>'],
  ])('the title %s', async (_description, lines, expected) => {
    expect((await loadWithMetadata(`[song]\n${lines}`)).score.title).toBe(expected);
  });
});

describe('offset', () => {
  test.each([
    { delay: '2000', offset: '2', expected: 2000 },
    { delay: '-120', offset: '0.25', expected: -120 },
    { delay: '0', offset: '0.25', expected: 250 },
    { delay: '', offset: '-0,25', expected: -250 },
    { delay: 'none', offset: '1e999', expected: 0 },
  ])(
    'delay $delay and Offset $offset give $expected ms and leave note times alone',
    async ({ delay, offset, expected }) => {
      const { score } = await loadWithMetadata(`[song]\ndelay = ${delay}`, [`Offset = ${offset}`]);

      expect(score).toMatchObject({ offsetMs: expected, drumParts: [{ notes: [{ timeMs: 0 }] }] });
    },
  );
});

describe('text variants', () => {
  const ini = '[song]\nname = Été 夏\ndelay = 40\nfive_lane_drums = True\n';
  const chart = buildChartText({
    Song: ['Artist = "Motörhead"', 'Resolution = 480'],
    SyncTrack: ['0 = TS 7 3', '0 = B 93500'],
    Events: ['0 = E "section Intro"'],
    ExpertDrums: [...buildChordLines([0, 3], [1, 34]), '192 = E mix_3_drums0d'],
  });
  const encodeUtf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

  test.each<[string, (text: string) => string | Uint8Array]>([
    ['a UTF-8 byte order mark', (text) => `\ufeff${text}`],
    ['UTF-16LE', encodeUtf16],
    ['UTF-16BE', (text) => encodeUtf16(text).swap16()],
    ['CRLF', (text) => text.replace(/\n/g, '\r\n')],
    ['CR', (text) => text.replace(/\n/g, '\r')],
    ['upper-case keys and headers', (text) => text.replace(/^[^=\n]+/gm, (key) => key.toUpperCase())],
    [
      'lower-case keys, headers and event types',
      (text) => text.replace(/^[^=\n]+(= [A-Z]+ )?/gm, (key) => key.toLowerCase()),
    ],
    ['tabs', (text) => text.replace(/^ +| (?=[=\d])|(?<==) /gm, '\t')],
    ['no spaces around =', (text) => text.replace(/ = /g, '=')],
    ['blank lines and trailing spaces', (text) => `\n${text.replace(/\n/g, ' \n\t\n')}`],
    ['no final line break', (text) => text.trimEnd()],
  ])('song.ini and notes.chart read the same with %s', async (_description, transform) => {
    const expected = await loadSongFiles({ 'song.ini': ini, 'notes.chart': chart });

    expect(await loadSongFiles({ 'song.ini': transform(ini), 'notes.chart': transform(chart) })).toEqual(expected);
  });
});

describe('reading', () => {
  test('only the chart and song.ini are read, by their stored spelling', async () => {
    const source = createMemorySource('Song', {
      'NOTES.CHART': KICK_CHART,
      'Song.INI': '',
      'song.ogg': '',
      'album.png': '',
    });
    const readFile = jest.spyOn(source, 'readFile');

    await loadSong(source);

    expect(readFile.mock.calls).toEqual([['NOTES.CHART'], ['Song.INI']]);
  });

  test('a chart over the size limit is rejected without being read', async () => {
    const source = {
      name: 'Song',
      fileNames: ['notes.chart'],
      getFileSize: async () => INPUT_LIMITS.chartBytes + 1,
      readFile: jest.fn(),
    };

    await expect(loadSong(source)).rejects.toMatchObject({ code: 'overLimit', limit: 'chartBytes' });
    expect(source.readFile).not.toHaveBeenCalled();
  });

  test('a source without a chart is unsupported', async () => {
    await expect(loadSongFiles({ 'song.ogg': '' })).rejects.toMatchObject({ code: 'unsupported' });
  });

  test('an aborted load rejects', async () => {
    const loading = loadSong(createMemorySource('Song', { 'notes.chart': KICK_CHART }), {
      signal: AbortSignal.abort(),
    });

    await expect(loading).rejects.toMatchObject({ name: 'AbortError' });
  });
});
