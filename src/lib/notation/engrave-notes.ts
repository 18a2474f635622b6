import { WHOLE } from './durations';
import { engraveBeams, engraveTuplet } from './engrave-beams';
import type {
  Box,
  EngravedSystem,
  GradedGlyph,
  Layer,
  MeasuredEvent,
  PlacedGlyph,
  PlayedBar,
  PrintedBar,
  StemDirection,
} from './layout-types';
import { LABEL_BASELINE, LABEL_SIZE, NOTEHEAD_WIDTH } from './metrics';
import type { Notehead } from './rhythm-types';
import { createStem } from './shape-parts';
import { getStemX, hasStem } from './stems';

const TIE_GAP = 0.15;

/** A later playing of a bar in a chart, whose grades are shown from `startMs`. */
export type RepeatedPlaying = { startMs: number; playedBar: PlayedBar };

type RepeatedChord = { startMs: number; noteheads: readonly Notehead[] };

export type BarPlacement = {
  left: number;
  /** Follows the clef and time signature. */
  musicLeft: number;
  right: number;
  columnXs: number[];
  /** Where a tie into the first event begins. */
  tieStartX: number;
};

/** Adds the notes, rests and labels of one bar to `system`. `repeats` must have the same music as `bar`. */
export function engraveNotes(
  system: EngravedSystem,
  bar: PrintedBar,
  placement: BarPlacement,
  repeats: readonly RepeatedPlaying[],
): void {
  const { music, gradedGlyphs } = system;
  const { musicLeft, right, columnXs } = placement;
  const barGlyphs: GradedGlyph[] = bar.voices.length > 1 ? [] : gradedGlyphs;
  bar.voices.forEach(({ direction, events, beamGroups, tuplets }, voiceIndex) => {
    let { tieStartX } = placement;
    for (let eventIndex = 0; eventIndex < events.length; eventIndex++) {
      const measured = events[eventIndex];
      const { shape, accent } = measured;
      const { noteheads, value } = measured.event;
      const isBarRest = value.duration === WHOLE && noteheads.length === 0;
      const x = isBarRest ? (musicLeft + right - NOTEHEAD_WIDTH) / 2 : columnXs[measured.columnIndex];
      const eventRepeats = repeats.length > 0 ? selectEvent(repeats, voiceIndex, eventIndex) : null;
      for (let index = 0; index < noteheads.length; index++) {
        barGlyphs.push(createGradedGlyph(shape.noteheads[index], x, noteheads, index, eventRepeats));
        if (noteheads[index].isTied) music.ties.push(createTie(tieStartX, x, noteheads[index].symbol.y));
      }
      if (accent) barGlyphs.push(createGradedGlyph(accent, x, noteheads, accent.noteheadIndex, eventRepeats));
      engraveEvent(music, measured, x, direction);
      tieStartX = x + NOTEHEAD_WIDTH;
    }
    for (const group of beamGroups) engraveBeams(music, group, columnXs, direction);
    for (const tuplet of tuplets) engraveTuplet(music, tuplet, events, columnXs, direction);
  });
  if (barGlyphs !== gradedGlyphs) gradedGlyphs.push(...barGlyphs.sort((first, second) => first.x - second.x));
  for (let index = 0; index < bar.columns.length; index++) {
    const { label } = bar.columns[index];
    if (label === '') continue;
    const x = columnXs[index] + NOTEHEAD_WIDTH / 2;
    music.texts.push({ kind: 'label', text: label, x, y: LABEL_BASELINE, size: LABEL_SIZE });
  }
}

/** Adds the first half of each tie from the last bar of a line into `nextBar`. */
export function engraveOutgoingTies(layer: Layer, { columnXs, right }: BarPlacement, nextBar: PlayedBar): void {
  const startX = columnXs[columnXs.length - 1] + NOTEHEAD_WIDTH;
  for (const { events } of nextBar.voices) {
    for (const { isTied, symbol } of events.at(0)?.noteheads ?? []) {
      if (isTied) layer.ties.push(createTie(startX, right, symbol.y));
    }
  }
}

function selectEvent(repeats: readonly RepeatedPlaying[], voiceIndex: number, eventIndex: number): RepeatedChord[] {
  return repeats.map(({ startMs, playedBar }) => ({
    startMs,
    noteheads: playedBar.voices[voiceIndex].events[eventIndex].noteheads,
  }));
}

/** Returns `glyph` in the column at `columnX`, standing for notehead `index` of a chord and of its `repeats`. */
function createGradedGlyph(
  { name, x, y, scale }: PlacedGlyph,
  columnX: number,
  noteheads: readonly Notehead[],
  index: number,
  repeats: readonly RepeatedChord[] | null,
): GradedGlyph {
  const { symbol, noteIndices } = noteheads[index];
  const glyph: GradedGlyph = { name, x: columnX + x, y, scale, lane: symbol.lane, noteIndices };
  if (repeats) glyph.repeats = getRepeatedNotes(repeats, index);
  return glyph;
}

function getRepeatedNotes(repeats: readonly RepeatedChord[], index: number): GradedGlyph['repeats'] {
  return repeats.map(({ startMs, noteheads }) => ({ startMs, noteIndices: noteheads[index].noteIndices }));
}

function createTie(startX: number, noteheadX: number, noteheadY: number): Box {
  return { x: startX - TIE_GAP, y: noteheadY + 0.55, width: noteheadX - startX + TIE_GAP, height: 0.5 };
}

/** Adds everything of a chord or rest that keeps the ink colour. */
function engraveEvent(layer: Layer, measured: MeasuredEvent, x: number, direction: StemDirection): void {
  const { noteheads, glyphs, rules, texts, ties } = measured.shape;
  if (hasStem(measured.event)) {
    const firstNotehead = noteheads[direction < 0 ? 0 : noteheads.length - 1];
    layer.rules.push(createStem(firstNotehead, x + getStemX(direction), measured.stemEnd, direction));
  }
  if (measured.flag) appendTranslated(layer.glyphs, [measured.flag], x);
  if (measured.openMark) appendTranslated(layer.glyphs, [measured.openMark], x);
  if (glyphs.length > 0) appendTranslated(layer.glyphs, glyphs, x);
  if (rules.length > 0) appendTranslated(layer.rules, rules, x);
  if (texts.length > 0) appendTranslated(layer.texts, texts, x);
  if (ties.length > 0) appendTranslated(layer.ties, ties, x);
}

function appendTranslated<Item extends { x: number }>(target: Item[], items: readonly Item[], offsetX: number): void {
  for (let index = 0; index < items.length; index++) target.push({ ...items[index], x: items[index].x + offsetX });
}
