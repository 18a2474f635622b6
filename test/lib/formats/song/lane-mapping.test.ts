import {
  buildChartText,
  buildChordLines,
  formatLanes,
  loadExpertNotes,
  loadSongFiles,
} from '../../../support/song-fixtures';

async function mapChords(chords: number[][], ini?: string): Promise<string> {
  return formatLanes(await loadExpertNotes(buildChordLines(...chords), ini));
}

describe('lanes', () => {
  test('pro drums are toms unless a cymbal marker shares their tick', async () => {
    expect(await mapChords([[0], [1], [2, 66], [67, 3], [4, 68], [2], [3], [4]])).toBe(
      'kick snare hihat ride crash tom1 tom2 tom3',
    );
  });

  test('plain four-lane pads accept a cymbal and a tom', async () => {
    expect(await mapChords([[2], [3], [4]])).toBe('hihat/tom1 ride/tom2 tom3/crash');
  });

  test('plain four-lane green is a crash with a kick or snare', async () => {
    expect(
      await mapChords([
        [0, 4],
        [1, 4],
      ]),
    ).toBe('kick crash/tom3 snare crash/tom3');
  });

  test('a fifth pad selects the five-lane mapping', async () => {
    expect(await mapChords([[2], [3], [4, 5]])).toBe('hihat tom1/tom2 crash/ride tom3/tom2');
  });

  test('both greens of a pro chart stay in separate lanes', async () => {
    expect(
      await mapChords([
        [2, 66],
        [4, 5],
      ]),
    ).toBe('hihat tom3 tom2');
  });
});

describe('drum type', () => {
  test('pro_drums overrides five_lane_drums', async () => {
    expect(await mapChords([[3, 67]], 'pro_drums = 1\nfive_lane_drums = 1')).toBe('ride');
  });

  test('five_lane_drums overrides cymbal markers', async () => {
    expect(await mapChords([[3, 67]], 'pro_drums = False\nfive_lane_drums = TRUE')).toBe('tom1/tom2');
  });

  test('a pro .chart without cymbal markers is mapped as plain four-lane', async () => {
    expect(await mapChords([[2]], 'pro_drums = True')).toBe('hihat/tom1');
  });

  test('a marker in one difficulty makes every difficulty pro', async () => {
    const chart = buildChartText({ EasyDrums: buildChordLines([2]), ExpertDrums: buildChordLines([2, 66]) });

    const { score } = await loadSongFiles({ 'notes.chart': chart });

    expect(score.drumParts.map((part) => formatLanes(part.notes))).toEqual(['tom1', 'hihat']);
  });
});

describe('disco flip', () => {
  test.each([
    ['mix_3_drums0d', 'hihat snare snare'],
    ['[mix 3 drums2d]', 'hihat snare snare'],
    ['mix_3_drums0dnoflip', 'snare hihat tom1'],
    ['mix_2_drums0d', 'snare hihat tom1'],
  ])('after %s, red, yellow cymbal and yellow tom on Expert are %s', async (event, expected) => {
    const notes = await loadExpertNotes([...buildChordLines([1], [2, 66], [2]), `0 = E ${event}`]);

    expect(formatLanes(notes)).toBe(expected);
  });

  test('a plain four-lane passage ends at the next mix event', async () => {
    const notes = await loadExpertNotes([...buildChordLines([1], [1]), '0 = E mix_3_drums0d', '192 = E mix_3_drums0']);

    expect(formatLanes(notes)).toBe('hihat/tom1 snare');
  });
});
