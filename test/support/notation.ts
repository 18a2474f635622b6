import { WHOLE } from '@/lib/notation/durations';
import { engraveSystem } from '@/lib/notation/engrave-system';
import { layoutNotation } from '@/lib/notation/layout-notation';
import type { NotationOptions } from '@/lib/notation/layout-types';
import { measureScore, PAGE_OPTIONS } from '@/lib/notation/measure-score';
import { buildBars, getBarIndexAtTick } from '@/lib/score/bars';
import type { NoteEvent, Score } from '@/lib/score/score';
import { buildTempoMap, convertTickToMs } from '@/lib/score/tempo-map';
import { runTask } from '@/lib/task';

/** Builds a score from ticks or partial notes. The default note is a snare stroke. */
export function buildTickScore(
  strokes: (number | Partial<NoteEvent>)[],
  { ticksPerQuarter = 480, tempos = [{ tick: 0, bpm: 100 }], meters = [] } = {},
): Score {
  const tempoMap = buildTempoMap(tempos, ticksPerQuarter);
  const partialNotes = strokes
    .map((stroke) => (typeof stroke === 'number' ? { tick: stroke } : stroke))
    .sort((first, second) => first.tick - second.tick);
  const bars = buildBars(tempoMap, meters, partialNotes.at(-1).tick);
  const notes = partialNotes.map((note) => ({
    lane: 'snare',
    velocity: 96,
    timeMs: convertTickToMs(tempoMap, note.tick),
    bar: getBarIndexAtTick(bars, note.tick),
    ...note,
  }));
  return { ...tempoMap, title: '', offsetMs: 0, bars, drumParts: [{ name: 'Drums', notes }], backingTracks: [] };
}

export function measurePart(score: Score, options: Partial<NotationOptions> = {}, notes = score.drumParts[0].notes) {
  return runTask(measureScore(score, notes, { ...PAGE_OPTIONS, ...options }));
}

export function engravePage(score: Score, pageWidth = 100, options: Partial<NotationOptions> = {}) {
  const measured = measurePart(score, options);
  return layoutNotation(measured, pageWidth).map((frame) => ({ ...engraveSystem(measured, frame), frame }));
}

/** Formats the rhythm as note values, such as `8. 16 r4 3[8 r8 8] 4 | r1`; `r` is a rest and `3[…]` a triplet. */
export function formatRhythm(score: Score) {
  const formatBar = ({ columns }) =>
    columns
      .map(({ event: { value, noteheads, tuplet } }, index) => {
        const opening = tuplet && tuplet !== columns[index - 1]?.event.tuplet ? `${tuplet.count}[` : '';
        const closing = tuplet && tuplet !== columns[index + 1]?.event.tuplet ? ']' : '';
        const symbol = `${noteheads.length === 0 ? 'r' : ''}${WHOLE / value.undottedDuration}${value.isDotted ? '.' : ''}`;
        return opening + symbol + closing;
      })
      .join(' ');
  return measurePart(score).bars.map(formatBar).join(' | ');
}
