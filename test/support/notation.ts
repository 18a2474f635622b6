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

export function measurePart(score: Score, options: Partial<NotationOptions> = {}, part = score.drumParts[0]) {
  return runTask(measureScore(score, part, { ...PAGE_OPTIONS, ...options }));
}

export function engravePage(score: Score, pageWidth = 100, options: Partial<NotationOptions> = {}) {
  const measured = measurePart(score, options);
  return layoutNotation(measured, pageWidth).map((frame) => ({ ...engraveSystem(measured, frame), frame }));
}

/** Returns the texts of `kind` in a system from left to right. */
export function getTexts({ staff, music }, kind) {
  return [...staff.texts, ...music.texts]
    .filter((text) => text.kind === kind)
    .sort((first, second) => first.x - second.x)
    .map(({ text }) => text);
}

/**
 * Formats the rhythm as note values, such as `8. 16 r4 3[8 r8 8] 4 | r1`. `r` is a rest, `3[…]` a triplet and `~` a
 * tied note, and `/` separates the hands from the feet.
 */
export function formatRhythm(score: Score, options: Partial<NotationOptions> = {}) {
  const formatVoice = ({ events }) =>
    events
      .map(({ value, noteheads, tuplet }, index) => {
        const tie = noteheads.some(({ isTied }) => isTied) ? '~' : '';
        const opening = tuplet && tuplet !== events[index - 1]?.tuplet ? `${tuplet.count}[` : '';
        const closing = tuplet && tuplet !== events[index + 1]?.tuplet ? ']' : '';
        const symbol = `${noteheads.length === 0 ? 'r' : ''}${WHOLE / value.undottedDuration}${value.isDotted ? '.' : ''}`;
        return opening + tie + symbol + closing;
      })
      .join(' ');
  return measurePart(score, options)
    .playedBars.map(({ voices }) => voices.map(formatVoice).join(' / '))
    .join(' | ');
}
