import { Skia } from '@shopify/react-native-skia';

import { createThemeColors } from '@/constants/colors';
import { encodeNoteGrade } from '@/lib/engine/grades';
import { layoutHighway } from '@/lib/highway/highway-layout';
import { buildHighwayTrack } from '@/lib/highway/highway-track';
import { LANE_IDS } from '@/lib/score/lanes';
import { drawHighway } from '@/player/highway/draw-highway';
import { createHighwayScene } from '@/player/highway/highway-scene';

import { createScore } from '../support/engine-simulation';

const SIZE = { width: 366, height: 400 };
const layout = layoutHighway({
  ...SIZE,
  lanes: LANE_IDS,
  hasKickBar: false,
  isLeftHanded: false,
  arePadsCollapsed: false,
});
const NOTE = { lane: 'hihat', timeMs: 500 };

/** Returns the top `height` points of the highway as an encoded image. */
function renderImage(notes, { themeName = 'dark', isMotionReduced = false, height = SIZE.height, ...frame } = {}) {
  const score = createScore(notes);
  const track = buildHighwayTrack(score, score.drumParts[0].notes);
  const scene = createHighwayScene(track, layout, createThemeColors(themeName, 'blue'), isMotionReduced);
  const surface = Skia.Surface.Make(SIZE.width, height);
  drawHighway(surface.getCanvas(), scene, {
    position: { timeMs: 0, scrollTimeMs: 0, passIndex: 0 },
    grades: new Uint32Array(notes.length),
    loop: null,
    scrollSpeed: 1,
    isSightReading: false,
    hits: {},
    errors: {},
    perfects: {},
    goods: {},
    ...frame,
  });
  return surface.makeImageSnapshot().encodeToBase64();
}

test.each(['dark', 'paper'])('every kind of note has its own picture in the %s theme', (themeName) => {
  const variants = [
    {},
    { articulation: 'open' },
    { articulation: 'pedal' },
    { dynamic: 'ghost' },
    { dynamic: 'accent' },
    { ornament: 'flam' },
    { ornament: 'drag' },
    { ornament: 'roll', rollEndMs: 1000 },
  ];
  const images = variants.map((variant) => renderImage([{ ...NOTE, ...variant }], { themeName }));
  expect(new Set(images).size).toBe(variants.length);
});

test('a missed note differs from a pending one and from an empty lane', () => {
  const grades = Uint32Array.of(encodeNoteGrade('miss', 0));
  expect(new Set([renderImage([NOTE], { grades }), renderImage([NOTE]), renderImage([])]).size).toBe(3);
});

test.each([
  [false, true],
  [true, false],
])('with isMotionReduced %s, sparks above the target is %s', (isMotionReduced, expected) => {
  const height = Math.floor(layout.strikeY - layout.laneWidth);
  const burstImage = renderImage([], { height, isMotionReduced, perfects: { snare: 0.3 } });
  expect(burstImage !== renderImage([], { height })).toBe(expected);
});
