import { type NoMidiDrumsError } from '@/lib/formats/midi/midi-reading';
import { parseScore } from '@/lib/formats/parse-score';

import { buildMidiFile, type MidiFileTrack } from '../../../../src/lib/formats/midi/build-midi-file';
import { getParseOutcome } from '../../../support/guitar-pro/parse-tab';
import { createEighths } from '../../../support/midi-fixtures';

const ROCK_BEAT = '36+42 42 38+42 42 36+42 36+42 38+42 46';
const BASS_LINE = '36 36 38 40 41 41 43 38';

function createTrack(chords: string, durationTicks: number, name?: string, channel = 0): MidiFileTrack {
  return { name, events: createEighths(chords, { channel, durationTicks }) };
}

function parseLanes(...tracks: MidiFileTrack[]): string[] {
  return [...new Set(parseScore(buildMidiFile(tracks)).drumParts[0].notes.map((note) => note.lane))];
}

test.each([
  ['a rock beat of short notes', createTrack(ROCK_BEAT, 30)],
  ['a rock beat of legato notes', createTrack(ROCK_BEAT, 240)],
  ['a linear beat', createTrack('36 42 38 42 36 42 38 42', 120)],
  ['a Toontrack beat', createTrack('36+62 63 38+62 63 36+62 63 38+62 63', 120)],
  ['an Addictive Drums beat', createTrack('36+49 49 38+49 49 36+49 49 38+49 49', 120)],
  ['a ride beat with most strokes between the cymbals', createTrack('38+51 38 36 51 38 36 51 38 36+44 38 51 38', 100)],
  ['a fill of trigger notes', createTrack('38 38 48 48 45 45 43 36', 10)],
  ['a fill in a track named Drums', createTrack('38 38 48 48 45 45 43 36', 240, 'Drums')],
  ['a rock beat in a track that keeps the name of a piano', createTrack(ROCK_BEAT, 60, 'Grand Piano')],
])('%s on channel 1 is drums', (_description, track) => {
  expect(parseLanes(track)).toEqual(expect.arrayContaining(['kick', 'snare']));
});

test.each([
  ['a legato bass line', createTrack(BASS_LINE, 240)],
  ['a staccato bass line', createTrack(BASS_LINE, 100)],
  ['a very short bass line in a track named Bass', createTrack(BASS_LINE, 30, 'Bass')],
  ['octaves', createTrack('36+48 36+48 38+50 38+50 36+48 36+48 38+50 38+50', 120)],
  ['power chords', createTrack('36+43 36+43 38+45 38+45 40+47 40+47 38+45 38+45', 120)],
  ['piano chords', createTrack('36+52+55+60 52+55+60 38+53+57+62 53+57+62', 200)],
  ['a piano part with one low tenth', createTrack('36+51 55+60+63 36 55+60+63 38 57+62+65 38 57+62+65', 120)],
  ['a melody in a track named Steel Drums', createTrack('60 62 64 65 67', 120, 'Steel Drums')],
])('%s on channel 1 is no drums', (_description, track) => {
  expect(getParseOutcome(buildMidiFile([track]))).toMatchObject({ code: 'noDrums' });
});

test('drums with a melodic program are found beside other instruments', () => {
  const drums = createTrack(ROCK_BEAT, 120, '', 1);
  drums.events.unshift({ tick: 0, type: 'program', channel: 1, program: 25 });

  expect(parseScore(buildMidiFile([createTrack(BASS_LINE, 240, 'Low'), drums]))).toMatchObject({
    drumParts: [{ name: 'Drums' }],
    backingTracks: [{ name: 'Low' }],
  });
});

test('tracks of one pitch are the drums that they are named after', () => {
  expect(parseLanes(createTrack('60 - 60', 120, 'Kick'), createTrack('- 60', 120, 'Snare_02', 1))).toEqual([
    'kick',
    'snare',
  ]);
});

test('a track that the noDrums error offers can be read as drums', () => {
  const bytes = buildMidiFile([createTrack('72 74', 240, 'Tune'), createTrack('36 38', 240, 'Low', 1)]);
  const { selectableTracks } = (getParseOutcome(bytes) as NoMidiDrumsError).midiReading;

  expect(parseScore(bytes, { drumTrackId: selectableTracks[1].id })).toMatchObject({
    drumParts: [{ name: 'Low', notes: [{ lane: 'kick' }, { lane: 'snare' }] }],
    backingTracks: [{ name: 'Tune' }],
  });
});
