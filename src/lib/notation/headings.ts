import { estimateTextWidth } from './glyphs';
import type { EngravedSystem, Layer, MeasuredBar, TempoMark } from './layout-types';
import type { Bar } from '../score/score';

const HEADING_SIZE = 1.35;
const HEADING_GAP = 1;
const BASELINE_CLEARANCE = 0.9;
const MIN_SECTION_WIDTH = 7;
const TEMPO_NOTE_SCALE = 0.58;
const TEMPO_NOTE_WIDTH = 1.2;
const TEMPO_DOT_WIDTH = 0.45;

export function hasHeading({ bar, tempoMark }: MeasuredBar): boolean {
  return tempoMark !== null || Boolean(bar.section);
}

/** Returns the bar width that holds the tempo mark and the start of the section name. */
export function getMinHeadingWidth(bar: Bar, tempoMark: TempoMark | null): number {
  return getTempoWidth(tempoMark) + (bar.section ? MIN_SECTION_WIDTH + HEADING_GAP : 0);
}

/** Adds section names and tempo marks in one row above the music. A name is shortened to end before the next. */
export function engraveHeadings(system: EngravedSystem, bars: readonly MeasuredBar[]): void {
  const y = system.musicTop - BASELINE_CLEARANCE;
  let limitX = system.bars[bars.length - 1].right;
  for (let index = bars.length - 1; index >= 0; index--) {
    if (!hasHeading(bars[index])) continue;
    const { bar, tempoMark } = bars[index];
    let x = system.bars[index].left;
    if (bar.section) {
      const text = truncateText(bar.section, limitX - x - getTempoWidth(tempoMark) - HEADING_GAP);
      system.staff.texts.push({ kind: 'heading', text, x, y, size: HEADING_SIZE });
      x += estimateTextWidth(text, HEADING_SIZE) + HEADING_GAP;
    }
    if (tempoMark) engraveTempoMark(system.staff, tempoMark, x, y);
    limitX = system.bars[index].left;
  }
}

function formatTempo({ beatsPerMinute, isSwung }: TempoMark): string {
  return `= ${beatsPerMinute}${isSwung ? ', swung 16ths' : ''}`;
}

function getTempoWidth(tempoMark: TempoMark | null): number {
  if (!tempoMark) return 0;
  return TEMPO_NOTE_WIDTH + TEMPO_DOT_WIDTH + estimateTextWidth(formatTempo(tempoMark), HEADING_SIZE) + HEADING_GAP;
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
