import { estimateTextWidth } from './glyphs';
import type { Layer, OpeningMarks, TempoMark } from './layout-types';
import { HEADING_SIZE } from './metrics';

const HEADING_GAP = 1;
const BASELINE_CLEARANCE = 0.9;
const MIN_SECTION_WIDTH = 7;
const TEMPO_NOTE_SCALE = 0.58;
const TEMPO_NOTE_WIDTH = 1.2;
const TEMPO_DOT_WIDTH = 0.45;

export function hasHeading({ section, tempoMark, swingText }: OpeningMarks): boolean {
  return tempoMark !== null || section !== '' || swingText !== '';
}

/** Returns the bar width that holds the tempo and swing marks and the start of the section name. */
export function getMinHeadingWidth({ section, tempoMark, swingText }: OpeningMarks): number {
  return (section ? MIN_SECTION_WIDTH + HEADING_GAP : 0) + getTempoWidth(tempoMark) + getTextAdvance(swingText);
}

/** Adds the section name, tempo mark and swing mark above `top`, from `left`. The name is shortened to fit `limitX`. */
export function engraveHeading(layer: Layer, marks: OpeningMarks, left: number, limitX: number, top: number): void {
  const { section, tempoMark, swingText } = marks;
  const y = top - BASELINE_CLEARANCE;
  let x = left;
  if (section) {
    const text = truncateText(section, limitX - x - HEADING_GAP - getTempoWidth(tempoMark) - getTextAdvance(swingText));
    layer.texts.push({ kind: 'heading', text, x, y, size: HEADING_SIZE });
    x += getTextAdvance(text);
  }
  if (tempoMark) engraveTempoMark(layer, tempoMark, x, y);
  x += getTempoWidth(tempoMark);
  if (swingText) layer.texts.push({ kind: 'heading', text: swingText, x, y, size: HEADING_SIZE });
}

function getTextAdvance(text: string): number {
  return text === '' ? 0 : estimateTextWidth(text, HEADING_SIZE) + HEADING_GAP;
}

function formatTempo({ beatsPerMinute }: TempoMark): string {
  return `= ${beatsPerMinute}`;
}

function getTempoWidth(tempoMark: TempoMark | null): number {
  return tempoMark ? TEMPO_NOTE_WIDTH + TEMPO_DOT_WIDTH + getTextAdvance(formatTempo(tempoMark)) : 0;
}

function engraveTempoMark(layer: Layer, tempoMark: TempoMark, x: number, y: number): void {
  const noteY = y - 0.3;
  layer.glyphs.push({ name: 'metNoteQuarterUp', x, y: noteY, scale: TEMPO_NOTE_SCALE });
  if (tempoMark.isDotted) layer.glyphs.push({ name: 'augmentationDot', x: x + 1, y: noteY, scale: 0.7 });
  const textX = x + TEMPO_NOTE_WIDTH + (tempoMark.isDotted ? TEMPO_DOT_WIDTH : 0);
  layer.texts.push({ kind: 'heading', text: formatTempo(tempoMark), x: textX, y, size: HEADING_SIZE });
}

function truncateText(text: string, maxWidth: number): string {
  if (estimateTextWidth(text, HEADING_SIZE) <= maxWidth) return text;
  let prefix = '';
  for (const character of text) {
    if (estimateTextWidth(`${prefix}${character}…`, HEADING_SIZE) > maxWidth) break;
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}
