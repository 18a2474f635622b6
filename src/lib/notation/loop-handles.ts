import { engraveSystem } from './engrave-system';
import { findBarAtPoint, type PagePoint, type SheetLayout } from './layout-sheet';
import { getPlayheadX } from './playhead';
import { findSystemOfBar } from './sheet-scroll';
import { findFloorIndex } from '../binary-search';
import { type BeatPosition, getBeatStartsMs, type Loop } from '../score/loop';

// In staff spaces.
const HANDLE_OFFSET_Y = 1;
/** A beat's boundary lies this far before the centre of its noteheads. */
const BEAT_OFFSET_X = 1.3;
/** A handle does not snap to the beats of a bar that gives each less than this, such as part of a multi-bar rest. */
const MIN_BEAT_WIDTH = 2;

/** Returns the page x of the start of each beat of a bar and of its end, and the page y of a handle below it. */
function getBeatBoundaries(layout: SheetLayout, barIndex: number): { xs: number[]; y: number } {
  const frame = findSystemOfBar(layout, barIndex);
  const { bars, anchors, musicBottom } = engraveSystem(layout.measured, frame);
  const { left, right } = bars[findFloorIndex(bars, barIndex, (bar) => bar.barIndex)];
  const innerXs = getBeatStartsMs(layout.measured.score, barIndex)
    .slice(1)
    .map((timeMs) => Math.min(right, getPlayheadX(anchors, timeMs) - BEAT_OFFSET_X));
  return {
    xs: [left, ...innerXs, right].map((x) => x * frame.scale),
    y: frame.staffY + (musicBottom + HANDLE_OFFSET_Y) * frame.scale,
  };
}

/** Returns the centres of the A and B handles, below the ends of `loop`. */
export function getLoopHandles(layout: SheetLayout, { startBar, endBar, startBeat, endBeat }: Loop): PagePoint[] {
  const first = getBeatBoundaries(layout, startBar);
  const last = getBeatBoundaries(layout, endBar - 1);
  const barEndX = last.xs[last.xs.length - 1];
  return [
    { x: first.xs[startBeat ?? 0], y: first.y },
    { x: endBeat ? (last.xs.at(endBeat) ?? barEndX) : barEndX, y: last.y },
  ];
}

/** Returns the beat boundary that is nearest to `point`. `nearBarIndex` selects the playing of a repeated bar. */
export function findBeatAtPoint(layout: SheetLayout, point: PagePoint, nearBarIndex: number): BeatPosition {
  const { barIndex, fraction } = findBarAtPoint(layout, point, nearBarIndex);
  const { xs } = getBeatBoundaries(layout, barIndex);
  const beatCount = xs.length - 1;
  const distances = xs.map((x) => Math.abs(x - point.x));
  const isNarrow = xs[beatCount] - xs[0] < MIN_BEAT_WIDTH * beatCount;
  const beatIndex = isNarrow ? Math.round(fraction) * beatCount : distances.indexOf(Math.min(...distances));
  return beatIndex === beatCount ? { barIndex: barIndex + 1, beatIndex: 0 } : { barIndex, beatIndex };
}
