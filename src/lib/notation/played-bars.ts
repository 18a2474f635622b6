import type { NotationOptions, PlayedBar, StemDirection, Voice } from './layout-types';
import { mergeRests } from './merge-rests';
import { BARS_PER_STEP } from './noteheads';
import { quantizeNotes, quantizeVoices } from './quantize';
import type { Notehead, PrintedPart, RhythmBar, RhythmEvent } from './rhythm-types';
import type { TimingFeel } from './timing-feel';
import { COWBELL_PITCH } from '../score/general-midi';
import type { Bar, Score } from '../score/score';
import type { Task } from '../task';

const NOTE_MARKS = ['articulation', 'dynamic', 'ornament', 'hand'] as const;

/** Returns the rhythm of each bar of `score` as it is printed, in playback order. */
export function* buildPlayedBars(
  score: Score,
  part: PrintedPart,
  feel: TimingFeel,
  options: NotationOptions,
): Task<PlayedBar[]> {
  // A MIDI drum channel also holds other percussion parts, whose notes would make the drum part illegible.
  const isWritten = score.bars[0].written !== undefined;
  const percussionNotes = part.percussionNotes?.filter(({ pitch }) => isWritten || pitch === COWBELL_PITCH);
  const printedPart = { notes: part.notes, percussionNotes };
  const { hands, feet } =
    options.hasTwoVoices && !options.labels
      ? yield* quantizeVoices(score, printedPart, feel)
      : { hands: yield* quantizeNotes(score, printedPart, feel), feet: null };
  const playedBars: PlayedBar[] = [];
  for (const bar of score.bars) {
    if (playedBars.length % BARS_PER_STEP === 0) yield 1;
    const upper = hands[playedBars.length];
    const lower = feet?.[playedBars.length];
    const hasUpper = upper.events.some(isChord);
    const hasLower = lower?.events.some(isChord) ?? false;
    const voices = hasUpper || !hasLower ? [createVoice(bar, upper, -1, options)] : [];
    if (lower && hasLower) voices.push(createVoice(bar, lower, 1, options));
    playedBars.push({ bar, length: upper.length, voices, isSilent: !hasUpper && !hasLower });
  }
  return playedBars;
}

function isChord({ noteheads }: RhythmEvent): boolean {
  return noteheads.length > 0;
}

function createVoice(bar: Bar, rhythm: RhythmBar, direction: StemDirection, options: NotationOptions): Voice {
  // Counting needs a symbol on every beat.
  const events = options.labels === 'counts' ? rhythm.events : mergeRests(rhythm, bar);
  return { direction, events: options.hasRests ? events : events.filter(isChord) };
}

/** Returns true when two bars would be printed with the same symbols. */
export function isSameMusic(first: PlayedBar, second: PlayedBar): boolean {
  const isSameMeter = first.length === second.length && first.bar.denominator === second.bar.denominator;
  return isSameMeter && isSameList(first.voices, second.voices, isSameVoice);
}

function isSameList<Item>(first: Item[], second: Item[], isSame: (left: Item, right: Item) => boolean): boolean {
  return first.length === second.length && first.every((item, index) => isSame(item, second[index]));
}

function isSameVoice(first: Voice, second: Voice): boolean {
  return isSameList(first.events, second.events, isSameEvent);
}

function isSameEvent(first: RhythmEvent, second: RhythmEvent): boolean {
  const isSameRhythm = first.position === second.position && first.value === second.value;
  return isSameRhythm && isSameList(first.noteheads, second.noteheads, isSameNotehead);
}

function isSameNotehead(first: Notehead, second: Notehead): boolean {
  return (
    first.symbol === second.symbol &&
    first.isTied === second.isTied &&
    first.extraStrokeCount === second.extraStrokeCount &&
    NOTE_MARKS.every((mark) => first.note[mark] === second.note[mark])
  );
}

/** Returns when the first note of `event` sounds, with swing and human timing, or Infinity when nothing is struck. */
export function getStrikeTimeMs({ noteheads }: RhythmEvent): number {
  let timeMs = Infinity;
  for (let index = 0; index < noteheads.length; index++) {
    const { note, isTied } = noteheads[index];
    if (!isTied && note.timeMs < timeMs) timeMs = note.timeMs;
  }
  return timeMs;
}

/**
 * Returns when the playhead enters bar `barIndex`, which is before its start when the downbeat is played early. For
 * the index after the last bar, returns the end of the score.
 */
export function getEntryTimeMs(playedBars: readonly PlayedBar[], barIndex: number): number {
  if (barIndex === playedBars.length) return playedBars[barIndex - 1].bar.endMs;
  const { bar, voices } = playedBars[barIndex];
  let timeMs = bar.startMs;
  for (const { events } of voices) {
    if (events.length > 0) timeMs = Math.min(timeMs, getStrikeTimeMs(events[0]));
  }
  return timeMs;
}
