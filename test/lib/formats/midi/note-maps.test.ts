import type { MidiOptions } from '@/lib/formats/midi/midi-reading';
import { parseScore } from '@/lib/formats/parse-score';

import { buildMidiFile, type MidiFileEvent } from '../../../../src/lib/formats/midi/build-midi-file';
import { createEighths, parseMidiTracks } from '../../../support/midi-fixtures';

function describeNotes(events: MidiFileEvent[], options?: MidiOptions): string {
  const { notes } = parseScore(buildMidiFile([{ events }]), options).drumParts[0];
  return notes.map(({ lane, articulation, ornament }) => articulation ?? ornament ?? lane).join(' ');
}

test.each([
  [
    'Toontrack',
    '36+62 63 38+22 24 36+25 60 38+61 21',
    'kick hihat hihat snare hihat open kick open open snare hihat pedal',
  ],
  [
    'Addictive Drums',
    '36+77 49 38+50 51 36+55 48 71 65',
    'kick crash hihat snare hihat hihat kick open pedal tom1 tom3',
  ],
  [
    'Steven Slate',
    '36+55 67 38+66 67 36+67 70 38+67 72',
    'kick crash hihat snare hihat hihat kick hihat open snare hihat pedal',
  ],
  ['Roland', '36+55 22 38+22 26 58 52', 'kick crash hihat snare hihat open tom3 secondCrash'],
  ['GrooveScribe', '35 104 38 107', 'kick buzz snare flam'],
])('a %s groove is read with its own map', (_name, chords, expected) => {
  expect(describeNotes(createEighths(chords))).toBe(expected);
});

test.each([
  ['a ride groove', '36+51 51 38+51 51'],
  ['a floor tom groove', '36+43 43 43 48 36+43 43 43 50'],
  ['a fill that ends on a crash', '38 38 50 48 47 45 43 36+49'],
  ['a groove on the crash', '36+49 49 38+49 49 36+49 49 38+49 49'],
  ['a groove on the china', '36+52 52 38+52 52 36+52 52 38+52 52'],
  ['a groove on both crashes', '36+49 - 38+57 - 36+49 36 38+57 -'],
  ['a groove on the crash with a fill', '36+49 49 38+49 49 36+49 49 50 48'],
  ['a groove that moves from the ride to the crash', '36+51 51 38+51 51 36+49 49 38+49 49'],
  ['a fill on the two high toms', '38 38 50 50 50 50 48 48 48 48 36+49'],
  ['a high tom groove after a crash', '36+49 48 38+48 48 36+48 48 38+48 48'],
  ['a tambourine groove', '36+54 54 38+54 54'],
  ['a bongo between the strokes of a hi-hat groove', '36+42 42 38+42 60'],
  ['a bongo between kick and snare', '36 - 38 60 36 - 38 -'],
  ['both bongos in a fill', '36+42 42 38+42 42 36+42 38 60 61'],
  ['a conga between kick and snare', '36 36 38 63 36 - 38 -'],
  ['congas over a hi-hat', '36+42 42+62 38+42+63 42+64 36+42 42+62 38+42+63 42+64'],
])('%s stays General MIDI', (_description, chords) => {
  expect(parseMidiTracks(createEighths(chords)).midiReading?.noteMapId).toBe('generalMidi');
});

test.each([
  ['as the timekeeper', { events: createEighths('36+60 60 38+60 60') }],
  ['in a track named after the plug-in', { name: 'EZdrummer 3', events: createEighths('36+42 42 38+42 60') }],
])('note 60 is a Toontrack hi-hat %s', (_description, track) => {
  expect(parseScore(buildMidiFile([track])).midiReading?.noteMapId).toBe('toontrack');
});

describe('note 49 as the timekeeper', () => {
  const GROOVE = '36+49 49 38+49 49 36+49 49 38+49 49';

  test.each([
    ['soft strokes', { events: createEighths(GROOVE, { velocity: 64 }) }],
    ['sixteenth notes', { events: createEighths(GROOVE).map((event) => ({ ...event, tick: event.tick / 2 })) }],
    ['a second articulation', { events: createEighths('36+49 50 38+49 50 36+49 50 38+49 50') }],
    ['an open stroke', { events: createEighths('36+49 49 38+49 49 36+49 49 38+49 55') }],
    ['a track named after the plug-in', { name: 'Addictive Drums 2', events: createEighths(GROOVE) }],
  ])('is an Addictive Drums hi-hat with %s', (_description, track) => {
    expect(parseScore(buildMidiFile([track])).midiReading?.noteMapId).toBe('addictiveDrums');
  });
});

test('a General MIDI groove stays General MIDI in a track named after a plug-in', () => {
  const track = { name: 'Addictive Drums 2', events: createEighths('36+42 42 38+42 42') };

  expect(parseScore(buildMidiFile([track])).midiReading?.noteMapId).toBe('generalMidi');
});

test('congas in place of a hi-hat stay General MIDI when the band selects programs', () => {
  const bass: MidiFileEvent[] = [
    { tick: 0, type: 'program', channel: 1, program: 33 },
    ...createEighths('28', { channel: 1 }),
  ];

  expect(parseMidiTracks(createEighths('36+62 63 38+62 63'), bass).midiReading?.noteMapId).toBe('generalMidi');
});

test('a chosen map replaces the detected one', () => {
  expect(describeNotes(createEighths('36 51 42'), { noteMapId: 'addictiveDrums' })).toBe('kick hihat sideStick');
});

test('a cymbal choke is counted as left out', () => {
  expect(
    parseScore(buildMidiFile([{ events: createEighths('36+77 78') }]), { noteMapId: 'addictiveDrums' })
      .omittedNoteCount,
  ).toBe(1);
});

describe('controller 4', () => {
  const movePedal = (tick: number, value: number): MidiFileEvent => ({
    tick,
    type: 'controller',
    channel: 9,
    controller: 4,
    value,
  });

  test('opens and closes a hi-hat that sends one note', () => {
    expect(describeNotes([movePedal(0, 127), movePedal(460, 0), ...createEighths('46 46 46')])).toBe(
      'hihat hihat open',
    );
  });

  test('leaves a hi-hat alone whose notes tell open from closed', () => {
    expect(describeNotes([movePedal(0, 90), ...createEighths('42 46')])).toBe('hihat open');
  });

  test('is ignored when it closes on one stroke of a long open groove', () => {
    expect(describeNotes([movePedal(0, 80), movePedal(100, 0), ...createEighths('46 '.repeat(30))])).not.toContain(
      'hihat',
    );
  });

  test('is ignored when it is only reset', () => {
    expect(describeNotes([movePedal(0, 0), ...createEighths('42 42')])).toBe('hihat hihat');
  });
});
