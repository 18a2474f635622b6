import { removeDoubleKicks } from '@/lib/formats/song/remove-double-kicks';
import type { Score } from '@/lib/score/score';

import {
  buildChartText,
  buildChordLines,
  formatLanes,
  loadExpertNotes,
  loadSongFiles,
} from '../../../support/song-fixtures';

async function loadScore(sections: Record<string, string[]>): Promise<Score> {
  return (await loadSongFiles({ 'notes.chart': buildChartText(sections) })).score;
}

describe('timing', () => {
  test('times follow the resolution and each tempo segment', async () => {
    const score = await loadScore({
      Song: ['Resolution = 480'],
      SyncTrack: ['0 = B 60000', '480 = B 240000'],
      ExpertDrums: ['960 = N 1 0'],
    });

    expect(score.drumParts[0].notes[0].timeMs).toBe(1250);
  });

  test('a note after eight minutes of tempo changes has no rounding drift', async () => {
    const beatCount = 800;
    const tempoLines = Array.from({ length: beatCount }, (_, beat) => `${beat * 192} = B ${beat % 2 ? 93500 : 101333}`);

    const score = await loadScore({ SyncTrack: tempoLines, ExpertDrums: [`${beatCount * 192} = N 1 0`] });

    expect(score.drumParts[0].notes[0].timeMs).toBeCloseTo((beatCount / 2) * (60000 / 93.5 + 60000 / 101.333), 3);
  });

  test('the second number of a time signature is an exponent that defaults to 2', async () => {
    const { bars } = await loadScore({ SyncTrack: ['0 = TS 3', '576 = TS 7 3'], ExpertDrums: ['576 = N 0 0'] });

    expect(bars.map((bar) => `${bar.numerator}/${bar.denominator}`)).toEqual(['3/4', '7/8']);
  });
});

describe('sections', () => {
  test('section events name their bars and other events do not', async () => {
    const { bars } = await loadScore({
      Events: ['0 = E "lyric {la}"', '768 = E "section Solo [Drums]"'],
      ExpertDrums: ['768 = N 0 0'],
    });

    expect(bars.map((bar) => bar.section)).toEqual([undefined, 'Solo [Drums]']);
  });

  test('only difficulties with drum notes are parts, easiest first', async () => {
    const kick = buildChordLines([0]);

    const { drumParts } = await loadScore({
      ExpertDrums: kick,
      HardDrums: ['0 = S 2 192', '0 = N 66 0'],
      MediumSingle: kick,
      EasyDrums: kick,
    });

    expect(drumParts.map((part) => part.name)).toEqual(['easy', 'expert']);
  });
});

describe('notes', () => {
  test('accent and ghost modifiers apply to their own pad', async () => {
    const notes = await loadExpertNotes(buildChordLines([1, 2, 34], [1, 2, 41]));

    expect(notes.map((note) => note.dynamic)).toEqual(['accent', undefined, undefined, 'ghost']);
  });

  test('a duplicate or sustained note is one hit', async () => {
    expect(formatLanes(await loadExpertNotes(['0 = N 1 0', '0 = N 1 384']))).toBe('snare');
  });

  test('lines out of order are sorted and joined with their modifiers', async () => {
    expect(formatLanes(await loadExpertNotes(['192 = N 2 0', '0 = N 0 0', '192 = N 66 0']))).toBe('kick hihat');
  });

  test('unreadable lines and unknown note types are skipped', async () => {
    expect(formatLanes(await loadExpertNotes(['-5 = N 0 0', 'text', '0 = N', '0 = N 7 0', '0 = N 1 0']))).toBe('snare');
  });

  test('a section that is read in several steps keeps every line', async () => {
    const ticks = Array.from({ length: 20_000 }, (_, index) => index * 48);

    const notes = await loadExpertNotes(ticks.map((tick) => `${tick} = N 1 0`));

    expect(notes.map((note) => note.tick)).toEqual(ticks);
  });

  test('a brace inside a line does not close its section', async () => {
    expect(formatLanes(await loadExpertNotes(['0 = E solo }', '0 = N 1 0']))).toBe('snare');
  });
});

describe('double kicks', () => {
  test('a double kick is marked unless it coincides with a kick', async () => {
    const notes = await loadExpertNotes(buildChordLines([32], [32, 0]));

    expect(notes.map((note) => note.articulation)).toEqual(['doubleKick', undefined]);
  });

  test('removeDoubleKicks keeps every other note', async () => {
    const score = await loadScore({ ExpertDrums: buildChordLines([0], [32], [32, 1]) });

    expect(formatLanes(removeDoubleKicks(score).drumParts[0].notes)).toBe('kick snare');
  });

  test('removeDoubleKicks never leaves a part empty', async () => {
    const score = await loadScore({ ExpertDrums: buildChordLines([32]) });

    expect(formatLanes(removeDoubleKicks(score).drumParts[0].notes)).toBe('kick');
  });
});

describe('rolls', () => {
  async function loadRolls(lines: string[]) {
    return (await loadExpertNotes(lines)).filter((note) => note.ornament === 'roll');
  }

  test('a single roll spans the strokes of its most played hand pad', async () => {
    const rolls = await loadRolls(['0 = S 65 384', ...buildChordLines([0, 1, 2], [0, 1, 2], [0, 2], [2])]);

    expect(rolls).toMatchObject([{ lane: 'hihat', timeMs: 0, rollEndMs: 1000 }]);
  });

  test('a double roll covers two pads', async () => {
    const rolls = await loadRolls(['0 = S 66 768', ...buildChordLines([2], [3], [2], [3])]);

    expect(rolls).toMatchObject([
      { lane: 'hihat', rollEndMs: 1000 },
      { lane: 'ride', rollEndMs: 1500 },
    ]);
  });
});

test.each([
  ['an empty chart', 'empty', ''],
  ['text without sections', 'corrupt', 'This is not a chart'],
  ['a resolution of 0', 'corrupt', buildChartText({ Song: ['Resolution = 0'], ExpertDrums: ['0 = N 0 0'] })],
  ['an unclosed section', 'truncated', buildChartText({ ExpertDrums: ['0 = N 0 0'] }).slice(0, -2)],
  ['a guitar chart', 'noDrums', buildChartText({ ExpertSingle: ['0 = N 0 0'] })],
  ['a note past the bar limit', 'overLimit', buildChartText({ ExpertDrums: ['99999999999 = N 0 0'] })],
])('%s is reported as %s', async (_description, code, text) => {
  await expect(loadSongFiles({ 'notes.chart': text })).rejects.toMatchObject({ code });
});
