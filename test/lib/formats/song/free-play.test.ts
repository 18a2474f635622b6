import { buildMidiFile } from '../../../../src/lib/formats/midi/build-midi-file';
import { createNote } from '../../../support/midi-fixtures';
import { buildChartText, loadExpertNotes, loadSongFiles } from '../../../support/song-fixtures';

const [KICK, RED, FILL_MARKER] = [96, 97, 120];

async function loadMidiScore(drumEvents, { globalEvents = [], ini = '' } = {}) {
  const tracks = [{ events: [] }, { name: 'EVENTS', events: globalEvents }, { name: 'PART DRUMS', events: drumEvents }];
  return (await loadSongFiles({ 'notes.mid': buildMidiFile(tracks), 'song.ini': `[song]\n${ini}` })).score;
}

describe('a fill phrase', () => {
  const events = [createNote(960, FILL_MARKER, { durationTicks: 1440 }), createNote(1440, RED), createNote(2880, KICK)];
  const globalEvents = [{ tick: 960, type: 'text', text: '[coda]' }];

  test('is free play after a coda', async () => {
    expect((await loadMidiScore(events, { globalEvents })).freePlaySpans).toEqual([{ startMs: 1000, endMs: 2500 }]);
  });

  test('marks the notes inside it after a coda', async () => {
    const { notes } = (await loadMidiScore(events, { globalEvents })).drumParts[0];
    expect(notes.map((note) => note.isFreePlay)).toEqual([true, undefined]);
  });

  test('is played as written without a coda', async () => {
    expect((await loadMidiScore(events)).freePlaySpans).toBeUndefined();
  });

  test('is free play after the coda of a .chart', async () => {
    const chart = buildChartText({ Events: ['384 = E "coda"'], ExpertDrums: ['384 = S 64 576', '1152 = N 0 0'] });
    const { score } = await loadSongFiles({ 'notes.chart': chart });
    expect(score.freePlaySpans).toEqual([{ startMs: 1000, endMs: 2500 }]);
  });
});

describe('a held note', () => {
  const FIVE_LANE_INI = 'five_lane_drums = True';

  test.each([
    [FIVE_LANE_INI, 960, 1000],
    [FIVE_LANE_INI, 120, undefined],
    ['pro_drums = True', 960, undefined],
  ])('with "%s" and %d ticks rolls until %s ms', async (ini, durationTicks, rollEndMs) => {
    const { drumParts } = await loadMidiScore([createNote(0, RED, { durationTicks })], { ini });
    expect(drumParts[0].notes[0].rollEndMs).toBe(rollEndMs);
  });

  test('is a roll of sixteenths in a five-lane .chart', async () => {
    const notes = await loadExpertNotes(['0 = N 1 384'], FIVE_LANE_INI);
    expect(notes).toMatchObject([{ ornament: 'roll', rollEndMs: 1000, rollStrokeMs: 125 }]);
  });
});
