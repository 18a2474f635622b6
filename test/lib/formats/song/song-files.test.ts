import { findChartFileName, findCoverFileName, findStemFileNames } from '@/lib/formats/song/song-files';

import { isSongDirectory } from '../../../../scripts/lib/song-sources';

describe('charts', () => {
  test.each([
    [['a.chart', 'notes.chart', 'Notes.MID'], 'Notes.MID'],
    [['a.chart', 'notes.chart'], 'notes.chart'],
    [['._My Song.chart', 'My Song.Chart'], 'My Song.Chart'],
    [['...And Justice.chart'], '...And Justice.chart'],
  ])('the chart among %j is %s', (fileNames, expected) => {
    expect(findChartFileName(fileNames)).toBe(expected);
  });

  test('a directory with sheet music and audio is not a song', () => {
    expect(isSongDirectory(['groove.mid', 'song.ini', 'song.ogg', '._notes.chart'])).toBe(false);
  });
});

describe('cover', () => {
  test.each([
    ['art\\front.png', 'Front.png'],
    ['missing.png', 'Album.JPG'],
  ])('the cover key %s selects %s', (cover, expected) => {
    expect(findCoverFileName(['background.png', 'Album.JPG', 'Front.png'], new Map([['cover', cover]]))).toBe(expected);
  });
});

describe('stems', () => {
  test.each([
    [
      'numbered drum stems replace the unnumbered one',
      ['song.opus', 'drums.ogg', 'drums_1.ogg', 'drums_2.ogg'],
      { song: ['song.opus'], drums: ['drums_1.ogg', 'drums_2.ogg'] },
    ],
    [
      'preview, crowd and unreserved names are left out',
      ['song.ogg', 'preview.opus', 'crowd.ogg', 'demo.mp3'],
      { song: ['song.ogg'] },
    ],
    [
      'one file per stem is chosen by extension',
      ['song.wav', 'song.mp3', 'Song.OPUS', 'song.ogg'],
      { song: ['Song.OPUS'] },
    ],
    ['a single stem is the full mix', ['guitar.ogg'], { song: ['guitar.ogg'] }],
    ['rhythm is the bass by default', ['guitar.ogg', 'rhythm.ogg'], { guitar: ['guitar.ogg'], bass: ['rhythm.ogg'] }],
    ['rhythm is a guitar beside a bass', ['bass.ogg', 'rhythm.ogg'], { guitar: ['rhythm.ogg'], bass: ['bass.ogg'] }],
    ['keys share the song slider', ['keys.ogg', 'song.ogg'], { song: ['song.ogg', 'keys.ogg'] }],
    [
      'explicit vocals share the vocals slider',
      ['vocals.ogg', 'vocals_explicit.ogg'],
      { vocals: ['vocals.ogg', 'vocals_explicit.ogg'] },
    ],
    ['the only recording is the full mix', ['Named Audio.ogg', 'preview.ogg'], { song: ['Named Audio.ogg'] }],
    ['a recording named like the chart is the full mix', ['One.chart', 'one.mp3', 'two.mp3'], { song: ['one.mp3'] }],
    ['none of several unrelated recordings is chosen', ['notes.chart', 'one.mp3', 'two.mp3'], {}],
    ['a chart without audio has no stems', ['notes.chart'], {}],
  ])('%s', (_description, fileNames, expected) => {
    expect(findStemFileNames(fileNames, new Map())).toEqual(expected);
  });

  const chartMetadata = new Map([['musicstream', 'C:\\Charts\\My Mix.mp3']]);

  test('a stream key resolves to its base name inside the directory', () => {
    expect(findStemFileNames(['my mix.mp3'], chartMetadata)).toEqual({ song: ['my mix.mp3'] });
  });

  test('a reserved name overrides the stream keys', () => {
    expect(findStemFileNames(['my mix.mp3', 'guitar.ogg'], chartMetadata)).toEqual({ song: ['guitar.ogg'] });
  });
});
