import { addOtherDrumsTrack } from '@/lib/score/drum-backing';
import { PERCUSSION_PROGRAM } from '@/lib/score/general-midi';
import type { Score } from '@/lib/score/score';

import { createDrumTrack, parseTab } from '../../support/guitar-pro/parse-tab';
import { createBeat } from '../../support/guitar-pro/tab';
import { createNote, parseMidiTracks } from '../../support/midi-fixtures';

const [KICK, SNARE, TAMBOURINE, COWBELL, UNKNOWN_NOTE] = [36, 38, 54, 56, 5];

/** Each takes one list of General MIDI notes per track, played as quarter notes. */
const PARSERS: Record<string, (...tracks: number[][]) => Score> = {
  MIDI: (...tracks) =>
    parseMidiTracks(...tracks.map((pitches) => pitches.map((pitch, index) => createNote(index * 480, pitch)))),
  'Guitar Pro': (...tracks) =>
    parseTab(
      { tracks: tracks.map((pitches) => createDrumTrack(pitches.map((pitch) => createBeat(4, [pitch])))) },
      'gp5.10',
    ),
};

describe.each(Object.entries(PARSERS))('%s', (_format, parseTracks) => {
  test('china, splash and second crash are articulations of the crash lane', () => {
    expect(parseTracks([52, 55, 57]).drumParts[0].notes).toMatchObject([
      { lane: 'crash', articulation: 'china' },
      { lane: 'crash', articulation: 'splash' },
      { lane: 'crash', articulation: 'secondCrash' },
    ]);
  });

  test('a part keeps its own cowbell apart from the notes that are judged', () => {
    expect(parseTracks([KICK, COWBELL], [TAMBOURINE]).drumParts).toMatchObject([
      { notes: [{ lane: 'kick' }], percussionNotes: [{ timeMs: 500, bar: 0, pitch: COWBELL }] },
    ]);
  });

  test('the other percussion of all tracks is one backing track', () => {
    expect(parseTracks([KICK, COWBELL], [TAMBOURINE]).backingTracks).toMatchObject([
      {
        name: 'Other percussion',
        program: PERCUSSION_PROGRAM,
        notes: [
          { timeMs: 0, pitch: TAMBOURINE },
          { timeMs: 500, pitch: COWBELL },
        ],
      },
    ]);
  });

  test('notes of no known instrument are counted', () => {
    expect(parseTracks([KICK, UNKNOWN_NOTE, COWBELL]).omittedNoteCount).toBe(1);
  });

  test('the drum parts that are not played become backing', () => {
    const score = parseTracks([KICK, KICK], [SNARE]);
    const snarePart = score.drumParts[score.drumParts.length - 1];

    expect(addOtherDrumsTrack(score, snarePart).backingTracks).toMatchObject([
      { name: 'Other drums', notes: [{ pitch: KICK }, { pitch: KICK }] },
    ]);
  });
});

test('the union of all drum parts leaves no other drums', () => {
  const score = PARSERS.MIDI([KICK], [SNARE]);

  expect(addOtherDrumsTrack(score, score.drumParts[0]).backingTracks).toEqual([]);
});
