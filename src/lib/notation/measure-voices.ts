import { EIGHTH } from './durations';
import { getEventShape } from './event-shape';
import { estimateTextWidth, GLYPHS } from './glyphs';
import type { Column, EventShape, MeasuredEvent, MeasuredVoice, NotationOptions, PlayedBar } from './layout-types';
import { LABEL_SIZE, NOTEHEAD_WIDTH } from './metrics';
import { getNoteLabel } from './note-labels';
import type { RhythmEvent } from './rhythm-types';
import { layoutStems, layoutTuplets } from './stems';
import type { Score } from '../score/score';

const EIGHTH_ADVANCE = 2.75;
/** Doubling a duration widens it by a factor of 2 to this power. */
const SPACING_EXPONENT = 0.55;

export type MeasureContext = { score: Score; options: NotationOptions; shapeCache: Map<number, EventShape> };

/** Lays out the voices of a bar vertically, and returns their columns with every width but `minAdvance`. */
export function measureVoices(
  playedBar: PlayedBar,
  { score, options: { labels }, shapeCache }: MeasureContext,
): { voices: MeasuredVoice[]; columns: Column[] } {
  const { bar, length } = playedBar;
  const columns = createColumns(playedBar);
  const quarterMs = ((bar.endMs - bar.startMs) * score.ticksPerQuarter) / (bar.endTick - bar.startTick);
  const hasOtherVoice = playedBar.voices.length > 1;
  const upperShapes: (EventShape | undefined)[] = [];
  const voices = playedBar.voices.map(({ direction, events: rhythmEvents }) => {
    const context = { direction, hasOtherVoice, quarterMs, hasSticking: labels === 'sticking', shapeCache };
    let columnIndex = 0;
    const events = rhythmEvents.map((event): MeasuredEvent => {
      while (columns[columnIndex].position < event.position) columnIndex++;
      const shape = getEventShape(event, context, direction > 0 ? upperShapes[columnIndex] : undefined);
      if (hasOtherVoice && direction < 0) upperShapes[columnIndex] = shape;
      if (labels) setLabel(columns[columnIndex], getNoteLabel(labels, event, bar, length));
      const edge = direction < 0 ? shape.top : shape.bottom;
      return { event, shape, columnIndex, stemEnd: 0, edge, flag: null, openMark: null, accent: null };
    });
    const beamGroups = layoutStems(events, direction);
    for (let index = 0; index < events.length; index++) widenColumn(columns[events[index].columnIndex], events[index]);
    return { direction, events, beamGroups, tuplets: layoutTuplets(events, beamGroups, direction) };
  });
  return { voices, columns };
}

/** Returns the positions of two sorted lists of events, sorted and without duplicates. */
function mergePositions(upper: readonly RhythmEvent[], lower: readonly RhythmEvent[]): number[] {
  const positions: number[] = [];
  for (let upperIndex = 0, lowerIndex = 0; upperIndex < upper.length || lowerIndex < lower.length;) {
    const upperPosition = upperIndex < upper.length ? upper[upperIndex].position : Infinity;
    const lowerPosition = lowerIndex < lower.length ? lower[lowerIndex].position : Infinity;
    if (upperPosition <= lowerPosition) upperIndex++;
    if (lowerPosition <= upperPosition) lowerIndex++;
    positions.push(upperPosition < lowerPosition ? upperPosition : lowerPosition);
  }
  return positions;
}

function createColumns({ voices, length }: PlayedBar): Column[] {
  const positions = mergePositions(voices[0].events, voices.length > 1 ? voices[1].events : []);
  return positions.map((position, index) => {
    const duration = (index + 1 < positions.length ? positions[index + 1] : length) - position;
    const idealAdvance = EIGHTH_ADVANCE * (duration / EIGHTH) ** SPACING_EXPONENT;
    return { position, label: '', left: 0, right: NOTEHEAD_WIDTH, minAdvance: 0, idealAdvance };
  });
}

function setLabel(column: Column, label: string): void {
  const overhang = Math.max(0, estimateTextWidth(label, LABEL_SIZE) - NOTEHEAD_WIDTH) / 2;
  column.label = label;
  column.left = -overhang;
  column.right = NOTEHEAD_WIDTH + overhang;
}

function widenColumn(column: Column, { shape, flag }: MeasuredEvent): void {
  const right = flag ? Math.max(shape.right, flag.x + GLYPHS[flag.name].right) : shape.right;
  if (shape.left < column.left) column.left = shape.left;
  if (right > column.right) column.right = right;
}
