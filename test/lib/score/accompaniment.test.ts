import { buildBackingNotes } from '@/lib/score/accompaniment';
import { buildPatternScore } from '@/lib/score/pattern';

const { bars } = buildPatternScore({ bpm: 60, rows: {}, barCount: 2 });
const buildNotes = (chords, figure) => buildBackingNotes(bars, { chords, figure, lowestPitch: 60, velocity: 80 });

test('degrees follow the chord of each bar', () => {
  expect(buildNotes('C Am', '13').map(({ pitch }) => pitch)).toEqual([60, 64, 69, 72]);
});

test('a chord is inverted into the octave above lowestPitch', () => {
  expect(buildNotes('G7', 'C|-').map(({ pitch }) => pitch)).toEqual([67, 71, 62, 65]);
});

test('a hold lengthens the preceding note', () => {
  expect(buildNotes('C', '-1=-|-')).toMatchObject([{ timeMs: 1000, durationMs: 1920 }]);
});

test('an unknown chord is reported', () => {
  expect(() => buildNotes('H', '1')).toThrow('Unknown chord "H"');
});
