import { readFileSync } from 'node:fs';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { createThemeColors } from '@/constants/colors';
import { encodeNoteGrade } from '@/lib/engine/grades';
import { layoutStripLine } from '@/lib/notation/layout-line';
import { layoutSheet } from '@/lib/notation/layout-sheet';
import { buildPatternScore } from '@/lib/score/pattern';
import { drawLayer, drawRestCounts } from '@/player/notation/draw-notation';
import { drawSheet } from '@/player/notation/draw-sheet';
import { drawStrip } from '@/player/notation/draw-strip';
import { MUSIC_FONT_SIZE, TEXT_FONT_SIZE } from '@/player/notation/font-sizes';
import { createNotationPaints } from '@/player/notation/notation-style';
import { recordSystem } from '@/player/notation/record-system';

import { measurePart } from '../../support/notation';

const SIZE = { width: 500, height: 300 };

function loadFont(file: string, size: number) {
  const data = Skia.Data.fromBytes(readFileSync(`node_modules/${file}`));
  return Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data), size);
}

const colors = createThemeColors('dark', 'blue');
const NOTEHEAD_COLOR = colors.lanes.snare;
const fonts = {
  music: loadFont('@vexflow-fonts/bravura/bravura.otf', MUSIC_FONT_SIZE),
  text: loadFont('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf', TEXT_FONT_SIZE),
};
const style = { fonts, paints: createNotationPaints(colors, { hasLaneColors: true }) };

/** Returns the coordinates of the opaque pixels of `color` that `draw` produces. */
function findPixels(draw, color: string) {
  const surface = Skia.Surface.Make(SIZE.width, SIZE.height);
  draw(surface.getCanvas());
  const imageInfo = { ...SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = Buffer.from(surface.makeImageSnapshot().readPixels(0, 0, imageInfo));
  const expected = parseInt(`${color.slice(1)}FF`, 16);
  const pixels = [];
  for (let index = 0; index < SIZE.width * SIZE.height; index++) {
    if (bytes.readUInt32BE(4 * index) === expected)
      pixels.push({ x: index % SIZE.width, y: Math.floor(index / SIZE.width) });
  }
  return pixels;
}

function createStrip({ grade = null, timeMs = 1000, passIndex = 0, loop = null }) {
  const measured = measurePart(buildPatternScore({ bpm: 120, rows: { snare: '-x--|-|-|-' } }), {
    hasPageMarks: false,
    labels: 'counts',
  });
  const { frame, staffSpace } = layoutStripLine(measured, SIZE);
  const scene = {
    system: recordSystem(measured, frame, style),
    style,
    staffSpace,
    viewWidth: SIZE.width / staffSpace,
    loop,
  };
  const grades = Uint32Array.of(grade ? encodeNoteGrade(grade, 0) : 0);
  const draw = (canvas) => drawStrip(canvas, scene, { position: { timeMs, scrollTimeMs: timeMs, passIndex }, grades });
  return { draw, staffBottom: (frame.staffY + 4) * staffSpace };
}

test.each(['perfect', 'good', 'miss'])('a %s note is drawn in its colour only', (grade) => {
  const { draw } = createStrip({ grade });
  expect(findPixels(draw, colors[grade])).not.toHaveLength(0);
  expect(findPixels(draw, NOTEHEAD_COLOR)).toHaveLength(0);
});

test.each([
  ['miss', true],
  ['good', false],
])('a %s has a mark below the staff: %s', (grade, hasMark) => {
  const { draw, staffBottom } = createStrip({ grade });
  expect(findPixels(draw, colors[grade]).some(({ y }) => y > staffBottom)).toBe(hasMark);
});

test('a heading omits the characters that the font lacks', () => {
  function findHeadingPixels(text: string) {
    const layer = { glyphs: [], rules: [], ties: [], texts: [{ kind: 'heading', text, x: 0, y: 50, size: 40 }] };
    return findPixels((canvas) => drawLayer(canvas, layer, style), colors.label);
  }
  expect(findHeadingPixels('\u{1F941}Verse\u524D')).toEqual(findHeadingPixels('Verse'));
});

test.each(['perfect', 'good', 'miss'])('a %s note of a bar-repeat mark is shown below the staff', (grade) => {
  const score = buildPatternScore({ bpm: 120, rows: { snare: '-x--|-x--' } });
  const measured = measurePart(score, { hasPageMarks: false, labels: 'counts', isChart: true });
  const { frame, staffSpace } = layoutStripLine(measured, SIZE);
  const scene = { system: recordSystem(measured, frame, style), style, staffSpace, viewWidth: frame.width, loop: null };
  const position = { timeMs: 3900, scrollTimeMs: 3900, passIndex: 0 };
  const grades = Uint32Array.of(0, encodeNoteGrade(grade, 0));
  const [topPixel] = findPixels((canvas) => drawStrip(canvas, scene, { position, grades }), colors[grade]);
  expect(topPixel.y).toBeGreaterThan((frame.staffY + 4) * staffSpace);
});

test('a strip shows the next pass, unjudged, before the loop point', () => {
  const { draw } = createStrip({ grade: 'perfect', timeMs: 7900, loop: { startBar: 0, endBar: 4 } });
  expect(findPixels(draw, NOTEHEAD_COLOR)).not.toHaveLength(0);
});

test('a strip does not jump at the loop point', () => {
  const loop = { startBar: 0, endBar: 4 };
  const [before] = findPixels(createStrip({ timeMs: 7999.9, loop }).draw, NOTEHEAD_COLOR);
  const [after] = findPixels(createStrip({ timeMs: 0, passIndex: 1, loop }).draw, NOTEHEAD_COLOR);
  expect(after).toEqual(before);
});

test.each([
  [1400, false],
  [1500, true],
])('at %d ms, sight-reading draws the notes of bar 2: %s', (timeMs, isDrawn) => {
  const measured = measurePart(buildPatternScore({ bpm: 120, rows: { snare: '-|xxxx' } }));
  const { systems: frames, staffSpace, margin } = layoutSheet(measured, SIZE.width, SIZE.height, 1);
  const systems = frames.map((frame) => recordSystem(measured, frame, style));
  const scene = {
    systems,
    barCount: 2,
    style,
    size: SIZE,
    staffSpace,
    margin,
    loop: null,
    loopHandles: [],
    isSightReading: true,
  };
  const frame = {
    position: { timeMs, scrollTimeMs: timeMs, passIndex: 0 },
    grades: new Uint32Array(4),
    scrollY: 0,
    pinchScale: 1,
  };
  expect(findPixels((canvas) => drawSheet(canvas, scene, frame), NOTEHEAD_COLOR).length > 0).toBe(isDrawn);
});

test('the number of a multi-bar rest changes with each bar', () => {
  const measured = measurePart(buildPatternScore({ bpm: 120, rows: { snare: '-|-|-|x' } }));
  const [system] = layoutSheet(measured, SIZE.width, SIZE.height, 1).systems.map((frame) =>
    recordSystem(measured, frame, style),
  );
  const countDigitPixels = (barIndex) =>
    findPixels((canvas) => {
      canvas.translate(0, 100);
      canvas.scale(10, 10);
      drawRestCounts(canvas, system.restCounts, system.bars[barIndex], style);
    }, colors.primary).length;
  expect(new Set([0, 1, 2].map(countDigitPixels)).size).toBe(3);
});
