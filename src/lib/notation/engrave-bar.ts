import { WHOLE } from './durations';
import { GLYPHS } from './glyphs';
import { getEventTimeMs } from './layout-notation';
import type { BarBounds, Column, EngravedSystem, Layer, MeasuredBar, TupletMark } from './layout-types';
import {
  BEAM_PITCH,
  BEAM_THICKNESS,
  NOTEHEAD_WIDTH,
  STEM_THICKNESS,
  STEM_X,
  TUPLET_HEIGHT,
  TUPLET_SCALE,
} from './metrics';
import { createStem } from './shape-parts';

const PARTIAL_BEAM_LENGTH = 1;
const BRACKET_HOOK_LENGTH = 0.6;
const BRACKET_NUMBER_GAP = 0.75;

/** Adds the music of one bar to `system`. `columnXs` holds the x of each column. */
export function engraveBar(system: EngravedSystem, bar: MeasuredBar, bounds: BarBounds, columnXs: number[]): void {
  const { anchors, music } = system;
  for (let index = 0; index < bar.columns.length; index++) {
    const column = bar.columns[index];
    const isBarRest = column.event.value.duration === WHOLE;
    const x = isBarRest ? (bounds.musicLeft + bounds.right - NOTEHEAD_WIDTH) / 2 : columnXs[index];
    engraveColumn(system, column, x, index > 0 ? columnXs[index - 1] + NOTEHEAD_WIDTH : bounds.musicLeft - 1);
    const timeMs = getEventTimeMs(bar, column.event);
    if (anchors.length === 0 || timeMs > anchors[anchors.length - 1].timeMs) {
      anchors.push({ timeMs, x: columnXs[index] + NOTEHEAD_WIDTH / 2, label: column.label });
    }
  }
  for (const group of bar.beamGroups) engraveBeams(music, bar.columns, columnXs, group);
  for (const tuplet of bar.tuplets) engraveTuplet(music, tuplet, columnXs);
}

/** `tieStartX` is where the tie of a continued roll begins. */
function engraveColumn({ music, gradedGlyphs }: EngravedSystem, column: Column, x: number, tieStartX: number): void {
  const { noteheads, glyphs, rules, texts, ties } = column.shape;
  for (let index = 0; index < noteheads.length; index++) {
    const { name, x: offsetX, y, noteIndices } = noteheads[index];
    gradedGlyphs.push({ name, x: x + offsetX, y, scale: 1, noteIndices });
    if (noteIndices.length === 0) music.ties.push({ x: tieStartX, y: y + 0.55, width: x - tieStartX, height: 0.5 });
  }
  if (noteheads.length > 0) music.rules.push(createStem(noteheads[0], x + NOTEHEAD_WIDTH, column.stemTop));
  appendTranslated(music.glyphs, glyphs, x);
  appendTranslated(music.rules, rules, x);
  appendTranslated(music.texts, texts, x);
  appendTranslated(music.ties, ties, x);
}

function appendTranslated<Item extends { x: number }>(target: Item[], items: readonly Item[], offsetX: number): void {
  for (let index = 0; index < items.length; index++) target.push({ ...items[index], x: items[index].x + offsetX });
}

/** Each level has one beam per run of chords that need it; a run of one chord gets a partial beam. */
function engraveBeams(layer: Layer, columns: readonly Column[], columnXs: number[], group: readonly number[]): void {
  const flagCounts = group.map((index) => columns[index].event.value.flagCount);
  const levelCount = Math.max(...flagCounts);
  for (let level = 0; level < levelCount; level++) {
    const y = columns[group[0]].stemTop + level * BEAM_PITCH;
    for (let first = 0; first < group.length; first++) {
      if (flagCounts[first] <= level) continue;
      let last = first;
      while (last + 1 < group.length && flagCounts[last + 1] > level) last++;
      const length = last > first ? columnXs[group[last]] - columnXs[group[first]] : PARTIAL_BEAM_LENGTH;
      const pointsLeft = last === first && first > 0 && (last === group.length - 1 || isOffbeat(columns[group[first]]));
      const x = columnXs[group[first]] + STEM_X - (pointsLeft ? length : 0);
      layer.rules.push({ kind: 'beam', x, y, width: length + STEM_THICKNESS, height: BEAM_THICKNESS });
      first = last;
    }
  }
}

/** Returns true for the second note of a pair of its value, whose partial beam points back at the first. */
function isOffbeat({ event }: Column): boolean {
  return (event.position - event.beatPosition) % (2 * event.duration) !== 0;
}

function engraveTuplet(layer: Layer, tuplet: TupletMark, columnXs: number[]): void {
  const name = `tuplet${tuplet.count}` as const;
  const left = columnXs[tuplet.firstColumn] + (tuplet.hasBracket ? 0 : NOTEHEAD_WIDTH / 2);
  const right = columnXs[tuplet.lastColumn] + NOTEHEAD_WIDTH + (tuplet.hasBracket ? STEM_THICKNESS : 0);
  const centerX = (left + right) / 2;
  layer.glyphs.push({ name, x: centerX - (GLYPHS[name].right * TUPLET_SCALE) / 2, y: tuplet.y, scale: TUPLET_SCALE });
  const width = centerX - BRACKET_NUMBER_GAP - left;
  if (!tuplet.hasBracket || width <= 0) return;
  const y = tuplet.y - TUPLET_HEIGHT / 2;
  layer.rules.push(
    { kind: 'bracket', x: left, y, width: STEM_THICKNESS, height: BRACKET_HOOK_LENGTH },
    { kind: 'bracket', x: left, y, width, height: STEM_THICKNESS },
    { kind: 'bracket', x: right - width, y, width, height: STEM_THICKNESS },
    { kind: 'bracket', x: right - STEM_THICKNESS, y, width: STEM_THICKNESS, height: BRACKET_HOOK_LENGTH },
  );
}
