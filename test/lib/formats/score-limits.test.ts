import { INPUT_LIMITS } from '@/lib/formats/parse-error';

import type { MidiFileEvent } from '../../../src/lib/formats/midi/build-midi-file';
import { createNote, parseMidiTracks } from '../../support/midi-fixtures';

const KICK = createNote(0, 36);

function createNotes(length: number, stepTicks: number, channel = 9): MidiFileEvent[] {
  return Array.from({ length }, (_, index) => createNote(index * stepTicks, 38, { channel }));
}

test.each<[string, string, () => MidiFileEvent[][]]>([
  [
    '1,990 bars in 255/4',
    'beatCount',
    () => [[{ tick: 0, type: 'meter', numerator: 255, denominator: 4 }, createNote(1989 * 255 * 480, 38)]],
  ],
  [
    '100 bars in 255/1',
    'beatCount',
    () => [[{ tick: 0, type: 'meter', numerator: 255, denominator: 1 }, createNote(99 * 255 * 1920, 38)]],
  ],
  ['a long drum part', 'drumNoteCount', () => [createNotes(INPUT_LIMITS.drumNoteCount + 1, 120)]],
  ['a dense bar', 'notesPerBar', () => [createNotes(INPUT_LIMITS.notesPerBar + 1, 1)]],
  [
    'sparse bars at an extreme tempo',
    'notesPerSecond',
    () => [[{ tick: 0, type: 'tempo', bpm: 1_000_000 }, ...createNotes(5000, 480)]],
  ],
  ['dense backing', 'notesPerSecond', () => [[KICK], createNotes(1000, 0, 0), createNotes(1000, 0, 1)]],
  [
    'a dense second that only several tracks make together',
    'notesPerSecond',
    () => [createNotes(2000, 120), ...[0, 1, 2].map((channel) => createNotes(700, 1, channel))],
  ],
  [
    'many tracks',
    'trackCount',
    () => [[KICK], ...Array.from({ length: INPUT_LIMITS.trackCount }, () => createNotes(1, 0, 0))],
  ],
])('a file with %s is over the %s limit', (_description, limit, createTracks) => {
  expect(() => parseMidiTracks(...createTracks())).toThrow(expect.objectContaining({ code: 'overLimit', limit }));
});

test('a bar with exactly the limit of notes is accepted', () => {
  expect(parseMidiTracks(createNotes(INPUT_LIMITS.notesPerBar, 1)).drumParts[0].notes).toHaveLength(1000);
});
