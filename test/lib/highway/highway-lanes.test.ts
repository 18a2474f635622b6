import { selectHighwayLanes, WIDE_LANE_SUBSTITUTIONS } from '@/lib/highway/highway-lanes';
import { getPadFrame, layoutHighway } from '@/lib/highway/highway-layout';

const DEFAULTS = { laneSubstitutions: {}, automaticLanes: [], prefersKickBar: false };
const WIDE = { ...DEFAULTS, laneSubstitutions: WIDE_LANE_SUBSTITUTIONS };

test('the default is the eight lanes', () => {
  expect(selectHighwayLanes(DEFAULTS).lanes.join()).toBe('crash,hihat,snare,kick,tom1,tom2,tom3,ride');
});

test('a lane that the kit lacks is hidden', () => {
  const laneSubstitutions = { tom3: 'tom2', ride: 'crash' };
  expect(selectHighwayLanes({ ...DEFAULTS, laneSubstitutions }).lanes.join()).toBe('crash,hihat,snare,kick,tom1,tom2');
});

test('an automatic kick has neither a lane nor a bar', () => {
  expect(selectHighwayLanes({ ...WIDE, automaticLanes: ['kick'], prefersKickBar: true })).toEqual({
    lanes: ['hihat', 'snare', 'tom2'],
    hasKickBar: false,
  });
});

test('a kick bar replaces the kick lane', () => {
  expect(selectHighwayLanes({ ...WIDE, prefersKickBar: true })).toEqual({
    lanes: ['hihat', 'snare', 'tom2'],
    hasKickBar: true,
  });
});

test('wide pads are at least 80 points inside the 12-point margins of a 360-point phone', () => {
  const view = { width: 336, height: 500, isLeftHanded: false, arePadsCollapsed: false };
  expect(getPadFrame(layoutHighway({ ...view, ...selectHighwayLanes(WIDE) }), 'snare').width).toBeGreaterThanOrEqual(
    80,
  );
});
