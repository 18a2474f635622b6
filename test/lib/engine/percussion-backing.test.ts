import { createPercussionTracks } from '@/lib/score/drum-backing';

import { createScore, createSimulation } from '../../support/engine-simulation';

const SNARE_PITCH = 38;
const COWBELL_PITCH = 56;

test.each([
  [false, [SNARE_PITCH, COWBELL_PITCH]],
  [true, [COWBELL_PITCH]],
])('with useKitSounds %s, percussion backing sounds the pitches %j', (useKitSounds, expectedPitches) => {
  const strokes = [SNARE_PITCH, COWBELL_PITCH].map((pitch, index) => ({ timeMs: 500 * index, pitch, velocity: 100 }));
  const score = { ...createScore([{ timeMs: 0 }]), backingTracks: createPercussionTracks('Percussion', strokes) };
  const simulation = createSimulation(score, { settings: { useKitSounds } });
  simulation.startWithoutCountIn();
  simulation.advanceTo(1000);
  expect(simulation.output.getSounds('backing').map(({ pitch }) => pitch)).toEqual(expectedPitches);
});
