import { readFileSync, statSync } from 'node:fs';

import { parseScore } from '@/lib/formats/parse-score';
import { loadSong } from '@/lib/formats/song/load-song';
import { openSngSource } from '@/lib/formats/song/open-sng-source';
import { getScoreDurationMs } from '@/lib/score/bars';
import { STARTER_FILES } from '@/stores/library/starter-files';

const scoreFiles = STARTER_FILES.filter(({ path }) => path.endsWith('.mid'));
const songFiles = STARTER_FILES.filter(({ path }) => path.endsWith('.sng'));

const readAsset = (moduleId) => new Uint8Array(readFileSync(moduleId));

test('there are six scores and three songs', () => {
  expect([scoreFiles.length, songFiles.length]).toEqual([6, 3]);
});

test('the files take under 10 MB together', () => {
  expect(STARTER_FILES.reduce((sum, { moduleId }) => sum + statSync(moduleId).size, 0)).toBeLessThan(10_000_000);
});

test.each(scoreFiles)('$path has at least three backing tracks', ({ moduleId }) => {
  expect(parseScore(readAsset(moduleId)).backingTracks.length).toBeGreaterThanOrEqual(3);
});

describe.each(songFiles)('$path', ({ path, moduleId }) => {
  let song;

  beforeAll(async () => {
    const bytes = readAsset(moduleId);
    song = await loadSong(
      await openSngSource(path, bytes.length, async (offset, length) => bytes.slice(offset, offset + length)),
    );
  });

  test('lasts 60 to 90 seconds', () => {
    expect(Math.abs(getScoreDurationMs(song.score) - 75_000)).toBeLessThanOrEqual(15_000);
  });

  test('has four difficulties whose largest step in note count is under twice the smallest', () => {
    const [easy, medium, hard, expert] = song.score.drumParts.map(({ notes }) => notes.length);
    const steps = [medium - easy, hard - medium, expert - hard];
    expect(Math.max(...steps)).toBeLessThan(2 * Math.min(...steps));
  });

  test('has at most two simultaneous notes on Easy', () => {
    const { notes } = song.score.drumParts[0];
    expect(notes.filter((note, index) => note.tick === notes[index + 2]?.tick)).toEqual([]);
  });

  test('has four stems and a cover', () => {
    expect([...Object.keys(song.stemFileNames).sort(), song.coverFileName]).toEqual([
      'bass',
      'drums',
      'guitar',
      'song',
      'album.jpg',
    ]);
  });
});
