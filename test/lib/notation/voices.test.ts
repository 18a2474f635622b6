import { buildPatternScore } from '@/lib/score/pattern';

import { buildTickScore, engravePage, formatRhythm } from '../../support/notation';

const TWO_VOICES = { hasTwoVoices: true };

function formatVoices(rows, options = {}) {
  return formatRhythm(buildPatternScore({ bpm: 100, rows }), { ...TWO_VOICES, ...options });
}

test('the hands keep their rhythm over a faster kick', () => {
  expect(formatVoices({ ride: 'xxxx', kick: `xxx-x-x-${'-'.repeat(24)}` })).toBe('4 4 4 4 / 32 32 16 16 16 r4 r2');
});

test('each voice has its own rests', () => {
  expect(formatVoices({ snare: '-x-x', kick: 'x----x--' })).toBe('r4 4 r4 4 / 4 r4 r8 8 r4');
});

test('triplets in the hands do not change sixteenths in the feet', () => {
  expect(formatVoices({ snare: 'xxx---------', kick: 'xxxx------------' })).toBe('3[8 8 8] r4 r2 / 16 16 16 16 r4 r2');
});

test('a silent voice is omitted, and a silent bar has one rest', () => {
  expect(formatVoices({ snare: 'xxxx|-|-', kick: '-|xxxx|-' })).toBe('4 4 4 4 | 4 4 4 4 | r1');
});

test('counts keep one voice', () => {
  expect(formatVoices({ snare: '-x-x', kick: 'x-x-' }, { labels: 'counts' })).toBe('4 4 4 4');
});

test.each([
  ['kick', 'x'],
  ['hihat', 'p'],
])('%s stroke "%s" has its stem down', (lane, symbol) => {
  const [{ music, gradedGlyphs }] = engravePage(
    buildPatternScore({ bpm: 100, rows: { [lane]: symbol } }),
    100,
    TWO_VOICES,
  );
  expect(music.rules.find(({ kind }) => kind === 'stem').y).toBeGreaterThan(gradedGlyphs[0].y);
});

test('a kick that is played with the last note of a swung triplet stays under it', () => {
  const snareTicks = [3, 163, 317, 487, 806, 955, 1277, 1445, 1755];
  const [{ gradedGlyphs }] = engravePage(buildTickScore([...snareTicks, { tick: 323, lane: 'kick' }]), 100, TWO_VOICES);
  const getX = (lane) => gradedGlyphs.filter((glyph) => glyph.lane === lane).map(({ x }) => x);
  expect(getX('kick')).toEqual([expect.closeTo(getX('snare')[2])]);
});
