import { markAutomaticNotes } from '@/lib/score/automatic-notes';

import { createScore, createSimulation, playScore } from '../../support/engine-simulation';

const NOTES = [
  { lane: 'kick', timeMs: 0 },
  { lane: 'snare', timeMs: 500 },
  { lane: 'kick', timeMs: 1000 },
  { lane: 'snare', timeMs: 1500 },
];
const SNARE_HITS = NOTES.filter(({ lane }) => lane === 'snare');
const SCORE = createScore(markAutomaticNotes(NOTES, ['kick']), 1);

test('automatic notes are not judged', () => {
  expect(playScore(SCORE, SNARE_HITS).counts).toEqual({ perfect: 2, good: 0, miss: 0 });
});

test('a hit in an automatic lane is not penalised', () => {
  const hits = [SNARE_HITS[0], { lane: 'kick', timeMs: 750 }, SNARE_HITS[1]];
  expect(playScore(SCORE, hits)).toMatchObject({ strayCount: 0, maxCombo: 2 });
});

function getSoundedVoices(settings) {
  const simulation = createSimulation(SCORE, { settings });
  simulation.startWithoutCountIn();
  simulation.advanceTo(2000);
  return simulation.output.getSounds('drum').map(({ voice }) => voice);
}

test('drumless playback sounds only the automatic notes', () => {
  expect(getSoundedVoices({ isDrumless: true })).toEqual(['kick', 'kick']);
});

test('useKitSounds mutes automatic notes too', () => {
  expect(getSoundedVoices({ useKitSounds: true })).toEqual([]);
});
