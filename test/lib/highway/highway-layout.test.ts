import {
  findLaneAtPoint,
  getDepthScale,
  getLaneOffset,
  getPadFrame,
  layoutHighway,
  projectPoint,
} from '@/lib/highway/highway-layout';
import { LANE_IDS } from '@/lib/score/lanes';

const TABLET = {
  width: 1132,
  height: 700,
  lanes: LANE_IDS,
  hasKickBar: false,
  isLeftHanded: false,
  arePadsCollapsed: false,
};
const layout = layoutHighway(TABLET);

test.each([
  [366, 700],
  [750, 260],
  [772, 1050],
  [1132, 700],
])('the pads are touch targets inside a %i×%i view', (width, height) => {
  const frame = getPadFrame(layoutHighway({ ...TABLET, width, height }), 'ride');
  expect(Math.min(frame.width, frame.height)).toBeGreaterThanOrEqual(44);
  expect(frame.x + frame.width).toBeLessThanOrEqual(width);
  expect(frame.y + frame.height).toBeLessThanOrEqual(height);
});

test('collapsed pads lengthen the highway', () => {
  expect(layoutHighway({ ...TABLET, arePadsCollapsed: true }).strikeY).toBeGreaterThan(layout.strikeY + 50);
});

test('depth 1 projects to the top of the view', () => {
  expect(projectPoint(layout, 0, getDepthScale(layout, 1)).y).toBeCloseTo(0);
});

test('a passed note never reaches the pads', () => {
  expect(projectPoint(layout, 0, getDepthScale(layout, -5)).y).toBeLessThan(layout.padY);
});

test('findLaneAtPoint follows the perspective', () => {
  const points = LANE_IDS.map((lane) => projectPoint(layout, getLaneOffset(layout, lane), 0.6));
  expect(points.map(({ x, y }) => findLaneAtPoint(layout, x, y))).toEqual(LANE_IDS);
});

test('findLaneAtPoint returns null beside the highway', () => {
  expect(findLaneAtPoint(layout, 20, 20)).toBeNull();
});
