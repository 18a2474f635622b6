import * as fc from 'fast-check';

import { jamLayoutSchema, PRESET_IDS } from '@/lib/jam/jam-layout';
import { constrainPad, convertToRelativePad } from '@/lib/jam/pad-geometry';
import { placeEditedPads } from '@/lib/jam/place-edited-pads';
import { placeNewPad } from '@/lib/jam/place-new-pad';
import { placeLayout } from '@/lib/jam/presets';

const LANDSCAPE = { width: 818, height: 310 };
const PORTRAIT = { width: 364, height: 696 };
/** The four reference windows: without backing, with a track and with a video. */
const STAGES = [
  { width: 1130, heights: [648, 574, 292] },
  { width: 770, heights: [1008, 934, 571] },
  { width: 364, heights: [696, 578, 483] },
  { width: 818, heights: [310, 248, 138] },
].flatMap(({ width, heights }) => heights.map((height) => ({ width, height })));

const stageArbitrary = fc.record({
  width: fc.integer({ min: 280, max: 1400 }),
  height: fc.integer({ min: 80, max: 1400 }),
});
const coordinateArbitrary = fc.integer({ min: -200, max: 1600 });
const padsArbitrary = fc.array(
  fc.record({
    voice: fc.constant('snare'),
    x: coordinateArbitrary,
    y: coordinateArbitrary,
    diameter: coordinateArbitrary,
  }),
  { minLength: 1, maxLength: 16 },
);

const layOutPreset = (id, stage) => placeLayout({ id, pads: [] }, stage);
const storePads = (pads, stage) => pads.map((pad) => convertToRelativePad(pad, stage));

function findOverlaps(pads) {
  return pads.flatMap((pad, index) =>
    pads
      .slice(index + 1)
      .filter((other) => Math.hypot(pad.x - other.x, pad.y - other.y) < (pad.diameter + other.diameter) / 2 - 1e-6)
      .map((other) => [pad.voice, other.voice]),
  );
}

function expectSamePads(pads, expectedPads) {
  expect(pads).toEqual(
    expectedPads.map(({ voice, x, y, diameter }) => ({
      voice,
      x: expect.closeTo(x),
      y: expect.closeTo(y),
      diameter: expect.closeTo(diameter),
    })),
  );
}

describe.each(PRESET_IDS)('preset %s', (presetId) => {
  test.each(STAGES)('has no overlap at $width × $height', (stage) => {
    expect(findOverlaps(layOutPreset(presetId, stage))).toEqual([]);
  });

  test('has the same voice at each index on every stage', () => {
    const voiceLists = STAGES.map((stage) =>
      layOutPreset(presetId, stage)
        .map((pad) => pad.voice)
        .join(),
    );
    expect(new Set(voiceLists).size).toBe(1);
  });
});

test('any layout is on the stage and at least 44 points wide at any size', () => {
  fc.assert(
    fc.property(padsArbitrary, stageArbitrary, stageArbitrary, (pads, editedStage, stage) => {
      for (const { x, y, diameter } of placeEditedPads(storePads(pads, editedStage), stage)) {
        expect(diameter).toBeGreaterThanOrEqual(44);
        expect(Math.min(x, y, stage.width - x, stage.height - y)).toBeGreaterThanOrEqual(diameter / 2);
      }
    }),
  );
});

test('any layout is restored exactly on the stage where it was edited', () => {
  fc.assert(
    fc.property(padsArbitrary, stageArbitrary, (pads, stage) => {
      expectSamePads(
        placeEditedPads(storePads(pads, stage), stage),
        pads.map((pad) => constrainPad(pad, stage)),
      );
    }),
  );
});

test('any edited layout satisfies the storage schema', () => {
  fc.assert(
    fc.property(padsArbitrary, stageArbitrary, (pads, stage) => {
      expect(jamLayoutSchema.shape.pads.safeParse(storePads(pads, stage)).success).toBe(true);
    }),
  );
});

describe.each([
  ['portrait', LANDSCAPE, PORTRAIT],
  ['landscape', PORTRAIT, LANDSCAPE],
])('an edited layout that is rotated to %s', (_, editedStage, stage) => {
  const pads = layOutPreset('standard', editedStage);
  const rotatedPads = placeEditedPads(storePads(pads, editedStage), stage);

  test('has no overlap', () => {
    expect(findOverlaps(rotatedPads)).toEqual([]);
  });

  test('keeps three quarters of its pad size', () => {
    expect(rotatedPads[0].diameter / pads[0].diameter).toBeGreaterThan(0.75);
  });
});

test.each([LANDSCAPE, PORTRAIT])('a new pad overlaps no other at $width × $height', (stage) => {
  const pads = layOutPreset('standard', stage);
  expect(findOverlaps([...pads, placeNewPad('rideBell', pads, stage)])).toEqual([]);
});

test.each(PRESET_IDS)('no pads of preset %s overlap below an enlarged video on a phone', (id) => {
  const heights = Array.from({ length: 100 }, (_, index) => 110 + index);
  const stages = [334, 349, 364].flatMap((width) => heights.map((height) => ({ width, height })));
  expect(stages.filter((stage) => findOverlaps(layOutPreset(id, stage)).length > 0)).toEqual([]);
});
