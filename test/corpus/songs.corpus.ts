import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { loadSong } from '@/lib/formats/song/load-song';
import { DIFFICULTIES } from '@/lib/formats/song/song';

import { findScoreViolation } from '../../scripts/lib/find-score-violation';
import { openDirectorySource } from '../../scripts/lib/song-sources';
import { findNoteMismatches, type LabelledNote } from '../support/find-note-mismatches';

type DrumType = 'fourLanePro' | 'fiveLane' | 'fourLane';
type PadNote = [timeMs: number, pad: string, flags: string[]];
type ExpectedSong = {
  title: string | null;
  artist: string | null;
  drumType: DrumType | null;
  offsetMs: number;
  difficulties: Record<string, PadNote[]>;
};

/** The lane, then any alternative lane, for the reference's pads. It reduces five-lane charts to four pads. */
const DOCUMENTED_LANES: Record<DrumType, Record<string, string>> = {
  fourLanePro: {
    'yellow cymbal': 'hihat',
    'yellow tom': 'tom1',
    'blue cymbal': 'ride',
    'blue tom': 'tom2',
    'green cymbal': 'crash',
    'green tom': 'tom3',
  },
  fiveLane: {
    'yellow cymbal': 'hihat',
    'blue tom': 'tom1 tom2',
    'green cymbal': 'crash ride',
    'green tom': 'tom3 tom2',
  },
  fourLane: { 'yellow tom': 'hihat tom1', 'blue tom': 'ride tom2', 'green tom': 'tom3 crash' },
};

function isSnare([, pad, flags]: PadNote): boolean {
  return pad === (flags.includes('disco') ? 'yellow' : 'red');
}

function getExpectedLanes(note: PadNote, chord: readonly PadNote[], drumType: DrumType): string {
  const [, pad, flags] = note;
  if (pad === 'kick') return 'kick';
  if (isSnare(note)) return 'snare';
  if (pad === 'red') return drumType === 'fourLane' ? 'hihat tom1' : 'hihat';
  const hasKickOrSnare = chord.some((other) => other[1] === 'kick' || isSnare(other));
  if (drumType === 'fourLane' && pad === 'green' && hasKickOrSnare) return 'crash tom3';
  return DOCUMENTED_LANES[drumType][`${pad} ${flags.includes('cymbal') ? 'cymbal' : 'tom'}`];
}

function labelExpectedNotes(notes: readonly PadNote[], drumType: DrumType): LabelledNote[] {
  const chords = new Map<number, PadNote[]>();
  for (const note of notes) chords.set(note[0], [...(chords.get(note[0]) ?? []), note]);
  return notes.map((note) => {
    const [timeMs, , flags] = note;
    const marks = ['doubleKick', 'ghost', 'accent'].filter((flag) => flags.includes(flag));
    return { timeMs, label: [getExpectedLanes(note, chords.get(timeMs) ?? [], drumType), ...marks].join(' ') };
  });
}

/** A chart that claims pro drums without any cymbal is mapped as plain four-lane. */
function getMappedDrumType({ drumType, difficulties }: ExpectedSong): DrumType {
  const hasCymbals = Object.values(difficulties).some((notes) => notes.some(([, , flags]) => flags.includes('cymbal')));
  return drumType && hasCymbals ? drumType : 'fourLane';
}

const directory = path.join(process.env.CORPUS_DIRECTORY ?? '', 'songs');
const songs = readdirSync(directory).map((name) => {
  const expected: ExpectedSong = JSON.parse(readFileSync(path.join(directory, name, 'expected.json'), 'utf8'));
  return { name, expected, source: openDirectorySource(path.join(directory, name)) };
});

for (const { name, expected, source } of songs.filter((song) => song.expected.drumType !== null)) {
  test(`${name} has its expected metadata and difficulties`, async () => {
    const { score } = await loadSong(source);

    expect(score.title).toBe(expected.title ?? name);
    expect(score.artist).toBe(expected.artist ?? undefined);
    expect(score.offsetMs).toBeCloseTo(expected.offsetMs);
    expect(score.drumParts.map((part) => part.name)).toEqual(
      DIFFICULTIES.filter((difficulty) => difficulty in expected.difficulties),
    );
  });

  test(`${name} has its expected notes within 1 ms`, async () => {
    const { score } = await loadSong(source);

    expect(findScoreViolation(score)).toBeUndefined();
    for (const part of score.drumParts) {
      const actual = part.notes.map(({ timeMs, lane, alternativeLane, articulation, dynamic }) => ({
        timeMs,
        // The reference does not read Phase Shift's hi-hat phrases.
        label: [lane, alternativeLane, lane !== 'hihat' && articulation, dynamic].filter(Boolean).join(' '),
      }));
      const expectedNotes = labelExpectedNotes(expected.difficulties[part.name], getMappedDrumType(expected));
      expect(findNoteMismatches(actual, expectedNotes)).toEqual([]);
    }
  });
}

for (const { name, source } of songs.filter((song) => song.expected.drumType === null)) {
  test(`${name} is reported as having no drums`, async () => {
    await expect(loadSong(source)).rejects.toMatchObject({ code: 'noDrums' });
  });
}
