import { GLYPHS } from './glyphs';
import type { Layer, MeasuredEvent, StemDirection, TupletMark } from './layout-types';
import { BEAM_PITCH, BEAM_THICKNESS, NOTEHEAD_WIDTH, STEM_THICKNESS, TUPLET_HEIGHT, TUPLET_SCALE } from './metrics';
import type { RhythmEvent } from './rhythm-types';
import { getStemX } from './stems';
import { clamp } from '../math';

const PARTIAL_BEAM_LENGTH = 1;
/** Of the distance to the next stem, so that two partial beams never meet. */
const MAX_PARTIAL_BEAM_SHARE = 0.42;
const BRACKET_HOOK_LENGTH = 0.6;
const BRACKET_NUMBER_GAP = 0.75;

/**
 * Each level has one beam per run of chords that need it; a run of one chord gets a partial beam. Only the first
 * level crosses the edge of a tuplet.
 */
export function engraveBeams(
  layer: Layer,
  group: readonly MeasuredEvent[],
  columnXs: readonly number[],
  direction: StemDirection,
): void {
  const stemX = getStemX(direction);
  const firstY = group[0].stemEnd - (direction > 0 ? BEAM_THICKNESS : 0);
  let levelCount = 1;
  for (let level = 0; level < levelCount; level++) {
    const y = firstY - direction * level * BEAM_PITCH;
    for (let first = 0; first < group.length; first++) {
      const { event, columnIndex } = group[first];
      if (event.value.flagCount <= level) continue;
      let last = first - 1;
      while (++last < group.length) {
        const { value, tuplet } = group[last].event;
        if (value.flagCount <= level || (level > 0 && tuplet !== event.tuplet)) break;
        if (value.flagCount > levelCount) levelCount = value.flagCount;
      }
      last--;
      const startX = columnXs[columnIndex];
      const offsetX =
        last > first ? columnXs[group[last].columnIndex] - startX : getPartialOffsetX(group, first, columnXs);
      const x = startX + stemX + Math.min(0, offsetX);
      layer.rules.push({ kind: 'beam', x, y, width: Math.abs(offsetX) + STEM_THICKNESS, height: BEAM_THICKNESS });
      first = last;
    }
  }
}

/** Returns how far the partial beam of chord `index` extends from its stem; negative is to the left. */
function getPartialOffsetX(group: readonly MeasuredEvent[], index: number, columnXs: readonly number[]): number {
  const { event, columnIndex } = group[index];
  const pointsLeft = index > 0 && (index === group.length - 1 || isOffbeat(event));
  const distance = columnXs[group[index + (pointsLeft ? -1 : 1)].columnIndex] - columnXs[columnIndex];
  return clamp(distance * MAX_PARTIAL_BEAM_SHARE, -PARTIAL_BEAM_LENGTH, PARTIAL_BEAM_LENGTH);
}

/** Returns true for the second note of a pair of its value, whose partial beam points back at the first. */
function isOffbeat({ position, beatPosition, duration }: RhythmEvent): boolean {
  return (position - beatPosition) % (2 * duration) !== 0;
}

export function engraveTuplet(
  layer: Layer,
  { count, firstIndex, lastIndex, y: baseline, hasBracket }: TupletMark,
  events: readonly MeasuredEvent[],
  columnXs: readonly number[],
  direction: StemDirection,
): void {
  const name = `tuplet${count}` as const;
  const left = columnXs[events[firstIndex].columnIndex];
  const right = columnXs[events[lastIndex].columnIndex] + NOTEHEAD_WIDTH + STEM_THICKNESS;
  // Over a beam, the number moves from the noteheads towards the stems.
  const centerX = (left + right) / 2 - (hasBracket ? 0 : (direction * NOTEHEAD_WIDTH) / 5);
  layer.glyphs.push({ name, x: centerX - (GLYPHS[name].right * TUPLET_SCALE) / 2, y: baseline, scale: TUPLET_SCALE });
  const width = centerX - BRACKET_NUMBER_GAP - left;
  if (!hasBracket || width <= 0) return;
  const y = baseline - TUPLET_HEIGHT / 2;
  const hookY = direction < 0 ? y : y + STEM_THICKNESS - BRACKET_HOOK_LENGTH;
  layer.rules.push(
    { kind: 'bracket', x: left, y: hookY, width: STEM_THICKNESS, height: BRACKET_HOOK_LENGTH },
    { kind: 'bracket', x: left, y, width, height: STEM_THICKNESS },
    { kind: 'bracket', x: right - width, y, width, height: STEM_THICKNESS },
    { kind: 'bracket', x: right - STEM_THICKNESS, y: hookY, width: STEM_THICKNESS, height: BRACKET_HOOK_LENGTH },
  );
}
