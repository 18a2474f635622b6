import { findLimbPreset, LIMB_PRESETS, selectAutomaticLanes } from '@/lib/practice/played-lanes';

const PART_LANES = ['hihat', 'snare', 'kick'];

test('feet only leaves every other lane of the part to the app', () => {
  expect(selectAutomaticLanes(PART_LANES, LIMB_PRESETS.feet)).toEqual(['hihat', 'snare']);
});

test('a choice that leaves nothing to play is ignored', () => {
  expect(selectAutomaticLanes(['hihat', 'snare'], LIMB_PRESETS.feet)).toEqual([]);
});

test.each([
  [[], 'everything'],
  [['kick'], 'hands'],
  [['hihat', 'snare'], 'feet'],
  [['snare'], undefined],
])('automatic lanes %j match the preset %s', (automaticLanes, expectedPreset) => {
  expect(findLimbPreset(PART_LANES, automaticLanes)).toBe(expectedPreset);
});
