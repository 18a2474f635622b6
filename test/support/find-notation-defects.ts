import { getNormalCount, QUARTER, SIXTY_FOURTH, WHOLE } from '@/lib/notation/durations';
import { engraveSystem } from '@/lib/notation/engrave-system';
import { estimateTextWidth, GLYPHS } from '@/lib/notation/glyphs';
import { layoutNotation } from '@/lib/notation/layout-notation';
import type { EngravedSystem, MeasuredScore, SystemFrame } from '@/lib/notation/layout-types';
import { engraveBarCount } from '@/lib/notation/multi-bar-symbols';

/** In staff spaces: a little over one stem, which the two noteheads of a second share. */
const OVERLAP_TOLERANCE = 0.15;

/** The least horizontal distance between thin shapes at the same height, which merge when they touch. */
const CLEARANCES = [
  [/^noteheadParenthesis/, /^(stem|barLine)$/, 0.12],
  [/^notehead(X|HeavyX|CircleX|Diamond|Triangle|Square)/, /^notehead(?!Parenthesis)/, 0.2],
];
const MAX_CLEARANCE = 0.2;

/** Pairs of shapes that are drawn joined. */
const JOINTS = [
  [/^stem$/, /^(notehead(?!Parenthesis)|beam|flag|tremolo|buzzRoll|graceNoteSlash|ledgerLine)/],
  [/^restBar$/, /^restBar$/],
  [/^barLine$/, /^repeat[24]Bars$/],
  [/^graceNoteSlash/, /^flag8thUp$/],
  [/^bracket$/, /^bracket$/],
];

function findPair(pairs, { name: first }, { name: second }) {
  return pairs.find(
    ([left, right]) => (left.test(first) && right.test(second)) || (left.test(second) && right.test(first)),
  );
}

function isOnLedgerLine(line, notehead) {
  return (
    line.name === 'ledgerLine' &&
    /^notehead(?!Parenthesis)/.test(notehead.name) &&
    notehead.y + notehead.height / 2 < -0.99
  );
}

/** `first` does not start to the right of `second`. */
function isColliding(first, second) {
  if (findPair(JOINTS, first, second) || isOnLedgerLine(first, second) || isOnLedgerLine(second, first)) return false;
  const [, , clearance = -OVERLAP_TOLERANCE] = findPair(CLEARANCES, first, second) ?? [];
  return getPenetration({ ...first, width: first.width + clearance + OVERLAP_TOLERANCE }, second) > OVERLAP_TOLERANCE;
}

function getBoundingBoxes({ staff, music, gradedGlyphs, restCounts, bars }: EngravedSystem) {
  const countGlyphs = restCounts.flatMap(({ barCount, centerX }) => engraveBarCount(barCount, centerX));
  const passTexts = new Map(bars.flatMap(({ printedIndex, passText }) => (passText ? [[printedIndex, passText]] : [])));
  const glyphBoxes = [...staff.glyphs, ...music.glyphs, ...gradedGlyphs, ...countGlyphs].map(
    ({ name, x, y, scale }) => {
      const { left, top, right, bottom } = GLYPHS[name];
      return {
        name,
        x: x + left * scale,
        y: y + top * scale,
        width: (right - left) * scale,
        height: (bottom - top) * scale,
      };
    },
  );
  const textBoxes = [...staff.texts, ...music.texts, ...passTexts.values()].map(({ kind, text, x, y, size }) => {
    const width = estimateTextWidth(text, size);
    return { name: kind, x: kind === 'label' ? x - width / 2 : x, y: y - 0.75 * size, width, height: 0.75 * size };
  });
  const ruleBoxes = [...staff.rules, ...music.rules]
    .filter(({ kind }) => kind !== 'staffLine')
    .map((rule) => ({ ...rule, name: rule.kind }));
  return [...glyphBoxes, ...textBoxes, ...ruleBoxes].sort((first, second) => first.x - second.x);
}

/** Returns the shortest move that separates two boxes, which is large for a thin line through a symbol. */
function getPenetration(first, second) {
  return Math.min(
    first.x + first.width - second.x,
    second.x + second.width - first.x,
    first.y + first.height - second.y,
    second.y + second.height - first.y,
  );
}

function isInsideFrame({ x, y, width, height }, { top, bottom, staffY, scale, width: frameWidth }: SystemFrame) {
  return (
    x > -0.01 && x + width < frameWidth + 0.01 && staffY + y * scale >= top && staffY + (y + height) * scale <= bottom
  );
}

/** Describes each pair of overlapping shapes, and each shape outside its system. */
export function findCollisions(measured: MeasuredScore, pageWidth: number): string[] {
  const defects = [];
  for (const frame of layoutNotation(measured, pageWidth)) {
    const system = engraveSystem(measured, frame);
    const boxes = getBoundingBoxes(system);
    const getBarNumber = ({ x }) => system.bars.find((bar) => x < bar.right)?.barIndex + 1;
    boxes.forEach((box, index) => {
      if (!isInsideFrame(box, frame)) defects.push(`bar ${getBarNumber(box)}: ${box.name} is outside its system`);
      for (let other = index + 1; other < boxes.length && boxes[other].x < box.x + box.width + MAX_CLEARANCE; other++) {
        if (isColliding(box, boxes[other])) {
          defects.push(`bar ${getBarNumber(box)}: ${box.name} overlaps ${boxes[other].name}`);
        }
      }
    });
  }
  return defects;
}

/** Returns the one-based numbers of the bars with a voice whose printed values do not add up to the bar's ticks. */
export function findUnbalancedBars({ playedBars }: MeasuredScore, ticksPerQuarter: number): number[] {
  const voices = playedBars.flatMap(({ bar, voices }, index) => voices.map(({ events }) => ({ bar, events, index })));
  return voices.flatMap(({ bar, events, index }) => {
    const isBarRest = events.length === 1 && events[0].noteheads.length === 0 && events[0].value.duration === WHOLE;
    const sum = events.reduce(
      (total, { value, tuplet }) =>
        total + (tuplet ? (value.duration * getNormalCount(tuplet.count)) / tuplet.count : value.duration),
      0,
    );
    // A bar that a meter change cuts off can have any tick count.
    const sixtyFourthCount = ((bar.endTick - bar.startTick) * QUARTER) / ticksPerQuarter / SIXTY_FOURTH;
    return isBarRest || sum === Math.max(1, Math.round(sixtyFourthCount)) * SIXTY_FOURTH ? [] : [index + 1];
  });
}

/** Returns the indices of the notes that do not belong to exactly one notehead or to a bar-repeat mark. */
export function findUnprintedNotes(measured: MeasuredScore, noteCount: number): number[] {
  const { playedBars, printedBars, printedIndices } = measured;
  const drawnIndices = layoutNotation(measured, 100)
    .flatMap((frame) => engraveSystem(measured, frame).gradedGlyphs)
    .filter(({ name }) => name.startsWith('notehead'))
    .flatMap((glyph) => [glyph, ...(glyph.repeats ?? [])].flatMap(({ noteIndices }) => noteIndices));
  const repeatedIndices = playedBars
    .filter((_, barIndex) => printedBars[printedIndices[barIndex]].content === 'barRepeat')
    .flatMap(({ voices }) => voices.flatMap(({ events }) => events))
    .flatMap(({ noteheads }) => noteheads.flatMap(({ noteIndices }) => noteIndices));
  const symbolCounts = new Array(noteCount).fill(0);
  for (const index of drawnIndices.concat(repeatedIndices)) symbolCounts[index]++;
  return symbolCounts.flatMap((count, index) => (count === 1 ? [] : [index]));
}
