import { getNormalCount, QUARTER, SIXTY_FOURTH, WHOLE } from '@/lib/notation/durations';
import { engraveSystem } from '@/lib/notation/engrave-system';
import { estimateTextWidth, GLYPHS } from '@/lib/notation/glyphs';
import { layoutNotation } from '@/lib/notation/layout-notation';
import type { EngravedSystem, MeasuredScore, SystemFrame } from '@/lib/notation/layout-types';

/** In staff spaces: a little over one stem, which the two noteheads of a second share. */
const OVERLAP_TOLERANCE = 0.15;

/** Pairs of shapes that are drawn joined. */
const JOINTS = [
  [/^stem$/, /^(notehead.*Black|beam|flag|tremolo|buzzRoll|graceNoteSlash|ledgerLine)/],
  [/^ledgerLine$/, /^notehead.*Black/],
  [/^graceNoteSlash/, /^flag8thUp$/],
  [/^bracket$/, /^bracket$/],
];

function isJoint(first: string, second: string) {
  return JOINTS.some(
    ([left, right]) => (left.test(first) && right.test(second)) || (left.test(second) && right.test(first)),
  );
}

function getBoundingBoxes({ staff, music, gradedGlyphs }: EngravedSystem) {
  const glyphBoxes = [...staff.glyphs, ...music.glyphs, ...gradedGlyphs].map(({ name, x, y, scale }) => {
    const { left, top, right, bottom } = GLYPHS[name];
    return {
      name,
      x: x + left * scale,
      y: y + top * scale,
      width: (right - left) * scale,
      height: (bottom - top) * scale,
    };
  });
  const textBoxes = [...staff.texts, ...music.texts].map(({ kind, text, x, y, size }) => {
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
    const getBarNumber = ({ x }) => frame.startBar + 1 + system.bars.findIndex((bar) => x < bar.right);
    boxes.forEach((box, index) => {
      if (!isInsideFrame(box, frame)) defects.push(`bar ${getBarNumber(box)}: ${box.name} is outside its system`);
      for (let other = index + 1; other < boxes.length && boxes[other].x < box.x + box.width; other++) {
        if (getPenetration(box, boxes[other]) > OVERLAP_TOLERANCE && !isJoint(box.name, boxes[other].name)) {
          defects.push(`bar ${getBarNumber(box)}: ${box.name} overlaps ${boxes[other].name}`);
        }
      }
    });
  }
  return defects;
}

/** Returns the one-based numbers of the bars whose printed values do not add up to the bar's ticks. */
export function findUnbalancedBars({ bars }: MeasuredScore, ticksPerQuarter: number): number[] {
  return bars.flatMap(({ bar, columns }, index) => {
    const events = columns.map(({ event }) => event);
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

/** Returns the indices of the notes that do not belong to exactly one notehead. */
export function findUnprintedNotes({ bars }: MeasuredScore, noteCount: number): number[] {
  const noteheadCounts = new Array(noteCount).fill(0);
  for (const { event } of bars.flatMap(({ columns }) => columns)) {
    for (const index of event.noteheads.flatMap(({ noteIndices }) => noteIndices)) noteheadCounts[index]++;
  }
  return noteheadCounts.flatMap((count, index) => (count === 1 ? [] : [index]));
}
