import type { LaneId } from '@/lib/score/lanes';
import { layoutKitPads } from '@/player/pads/layout-kit-pads';

const GROOVE_LANES: LaneId[] = ['hihat', 'snare', 'kick'];

test.each<[LaneId[], number]>([
  [['crash', 'tom1'], 260],
  [['crash', 'tom1', 'tom3', 'ride'], 180],
  [['crash', 'tom1', 'tom2', 'tom3'], 260],
])('with %j in a height of %d, a phone keeps hi-hat, snare and kick in the bottom row', (otherLanes, height) => {
  const pads = layoutKitPads([...GROOVE_LANES, ...otherLanes], { width: 336, height }, false);
  const bottomY = Math.max(...pads.map(({ frame }) => frame.y));
  expect(pads.filter(({ frame }) => frame.y === bottomY).map(({ lane }) => lane)).toEqual(GROOVE_LANES);
});

test('a phone in landscape has its outer pads within 120 points of the edges', () => {
  const pads = layoutKitPads(GROOVE_LANES, { width: 643, height: 130 }, false);
  const [firstX, , lastX] = pads.map(({ frame }) => frame.x + frame.width / 2);
  expect(Math.max(firstX, 643 - lastX)).toBeLessThan(120);
});
