import * as fc from 'fast-check';

import { parseScore } from '@/lib/formats/parse-score';
import { buildGrooveScore } from '@/lib/groove/build-groove-score';
import { setNote } from '@/lib/groove/edit-groove';
import { createBlankGroove, grooveSchema } from '@/lib/groove/groove';
import { getSafeFileName, readGrooveFile, writeGrooveFile, writeGrooveMidi } from '@/lib/groove/groove-file';
import { buildStarterGrooves, STARTER_STYLES } from '@/lib/groove/starter-grooves';

import { grooveArbitrary } from '../../support/grooves';

const PROPERTY_OPTIONS = { seed: 21, numRuns: 150 };
const OFFBEAT_SNARE = setNote(createBlankGroove(), { barIndex: 0, beatIndex: 1, tick: 12, row: 'snare' }, {});

test('any groove round-trips through its file', () => {
  fc.assert(
    fc.property(grooveArbitrary, (groove) => {
      expect(readGrooveFile(writeGrooveFile(groove).bytes).groove).toEqual(groove);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any groove has the same notes and times in the editor as in its file', () => {
  fc.assert(
    fc.property(grooveArbitrary, (groove) => {
      const savedScore = parseScore(writeGrooveFile(groove).bytes);
      expect(buildGrooveScore(groove).drumParts[0].notes).toEqual(savedScore.drumParts[0].notes);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a title with markup stays text', () => {
  const title = 'Tom & Kick </work-title> "1" 🥁';
  expect(parseScore(writeGrooveFile({ ...OFFBEAT_SNARE, title }).bytes).title).toBe(title);
});

test('readGrooveFile returns null for a file that changed after it was written', () => {
  const text = new TextDecoder().decode(writeGrooveFile(OFFBEAT_SNARE).bytes);
  expect(readGrooveFile(new TextEncoder().encode(text.replace('tempo="90"', 'tempo="91"')))).toBeNull();
});

test('a bar of 6/8 at 60 BPM lasts two seconds', () => {
  const [, , , , ballad] = buildStarterGrooves('Blues');
  expect(parseScore(writeGrooveFile({ ...ballad, bpm: 60 }).bytes).bars[0].endMs).toBeCloseTo(2000);
});

test('a MIDI export plays a swung off-beat at two thirds of the beat', () => {
  const { notes } = parseScore(writeGrooveMidi({ ...OFFBEAT_SNARE, bpm: 60, swing: 'eighths' })).drumParts[0];
  expect(notes.map(({ lane, timeMs }) => [lane, Math.round(timeMs)])).toEqual([['snare', 1667]]);
});

test.each([
  ['Week 3: 6/8 <slow>', 'Week 3 6 8 slow'],
  ['../../secret', 'secret'],
  [' .hidden. ', 'hidden'],
  ['???', 'Groove'],
  ['NUL', 'NUL groove'],
  ['Ритм\n№1', 'Ритм №1'],
  ['🥁'.repeat(80), '🥁'.repeat(50)],
])('getSafeFileName(%j) is %j', (title, expectedName) => {
  expect(getSafeFileName(title)).toBe(expectedName);
});

test('there are 40 valid starter grooves with distinct titles', () => {
  const grooves = STARTER_STYLES.flatMap(buildStarterGrooves).map((groove) => grooveSchema.parse(groove));
  expect(new Set(grooves.map(({ title }) => title)).size).toBe(40);
});
