import {
  createBlankGroove,
  createEmptyBars,
  getBarTicks,
  getQuarterBpm,
  type Groove,
  GROOVE_BPM_RANGE,
  type GrooveMeter,
  type GrooveNote,
  isFootRow,
  MAX_BAR_COUNT,
  MAX_NUMERATORS,
  MAX_TITLE_LENGTH,
  MIN_NUMERATOR,
  QUARTER_TICKS,
  ROW_ARTICULATIONS,
} from './groove';
import { overdubNotes } from './overdub-notes';
import { snapNotes } from './snap-notes';
import { clamp } from '../math';
import { getMeterTicks } from '../score/bars';
import type { BarRange, Meter, NoteEvent, Score } from '../score/score';
import { getTempoAtTick } from '../score/tempo-map';

/** Keeps the marks that a groove can hold. A roll becomes a buzz. */
export function convertNoteEvent(event: NoteEvent, tick: number): GrooveNote {
  const row = event.articulation === 'pedal' ? 'pedal' : event.lane;
  const articulation = ROW_ARTICULATIONS[row]?.find((candidate) => candidate === event.articulation);
  const note: GrooveNote = { row, tick, articulation, dynamic: event.dynamic };
  if (isFootRow(row)) return note;
  return { ...note, ornament: event.ornament === 'roll' ? 'buzz' : event.ornament, hand: event.hand };
}

/** Returns the supported meter with the length of `meter`, such as 4/4 for 2/2, or null. */
function convertMeter(meter: Meter): GrooveMeter | null {
  const denominator = meter.denominator >= 8 ? 8 : 4;
  const numerator = (meter.numerator * denominator) / meter.denominator;
  const isSupported =
    Number.isInteger(numerator) && numerator >= MIN_NUMERATOR && numerator <= MAX_NUMERATORS[denominator];
  return isSupported ? { numerator, denominator } : null;
}

/**
 * Copies the bars of `range`, up to `MAX_BAR_COUNT` of them and up to the first change of meter. Returns null when a
 * groove cannot have the meter of the first bar.
 */
export function convertScoreToGroove(score: Score, notes: readonly NoteEvent[], range: BarRange): Groove | null {
  const candidates = score.bars.slice(range.startBar, Math.min(range.endBar, range.startBar + MAX_BAR_COUNT));
  const [firstBar] = candidates;
  const meter = convertMeter(firstBar);
  if (!meter) return null;
  const changeIndex = candidates.findIndex(
    (bar) => bar.numerator !== firstBar.numerator || bar.denominator !== firstBar.denominator,
  );
  const barCount = changeIndex === -1 ? candidates.length : changeIndex;
  const beatBpm = getTempoAtTick(score, firstBar.startTick).bpm / getQuarterBpm({ bpm: 1, meter });
  const bpm = clamp(Math.round(beatBpm), GROOVE_BPM_RANGE.minimum, GROOVE_BPM_RANGE.maximum);

  // A pickup bar is aligned by its end.
  const originTick = firstBar.endTick - getMeterTicks(firstBar, score.ticksPerQuarter);
  const tickCount = barCount * getBarTicks(meter);
  const nearbyNotes = notes
    .filter(({ bar }) => bar >= range.startBar - 1 && bar < range.startBar + barCount)
    .map((note) => convertNoteEvent(note, ((note.tick - originTick) * QUARTER_TICKS) / score.ticksPerQuarter));
  const snappedNotes = snapNotes(nearbyNotes, { bpm, meter, swing: null });

  const groove: Groove = {
    ...createBlankGroove(),
    title: score.title.slice(0, MAX_TITLE_LENGTH),
    bpm,
    meter,
    swing: meter.denominator === 4 ? getSwing(score, range.startBar) : null,
    bars: createEmptyBars(meter, barCount),
  };
  return overdubNotes(
    groove,
    snappedNotes.filter(({ tick }) => tick >= 0 && tick < tickCount),
  );
}

function getSwing({ bars, ticksPerQuarter }: Score, barIndex: number): Groove['swing'] {
  const swing = bars[barIndex].written?.swing;
  if (!swing) return null;
  return swing.unitTicks < ticksPerQuarter / 2 ? 'sixteenths' : 'eighths';
}
