import { BEATS_PER_BAR, composeLine, type PlacedFigure } from './compose-line';
import { DRILL_LEVELS, type Figure } from './drill-levels';
import { FigurePicker } from './figure-picker';
import type { Performance } from '../engine/performance';
import type { Exercise } from '../lessons/exercise';
import type { FigureMissRates } from '../progress/drill-progress';
import type { LaneId } from '../score/lanes';
import { buildPatternScore, type PatternRows } from '../score/pattern';
import type { TimeSpan } from '../score/score';
import { splitIntoChunks } from '../split-into-chunks';

/** Holds both sixteenths and triplets. */
const STEPS_PER_BEAT = 12;
const STEPS_PER_BAR = STEPS_PER_BEAT * BEATS_PER_BAR;
/** An early stroke belongs to the figure that it anticipates. Shorter than any sixteenth of a drill. */
const ANTICIPATION_MS = 100;
/** Counts are printed up to this level. */
const MAX_COUNTED_LEVEL = 8;

const GROOVE_STROKES: Partial<Record<string, [lane: LaneId, symbol: string]>> = {
  k: ['kick', 'x'],
  s: ['snare', 'x'],
  S: ['snare', 'X'],
  g: ['snare', 'g'],
};

export type Drill = Exercise & { level: number; figures: (TimeSpan & { figure: Figure })[] };

type TimedFigure = PlacedFigure & { startBeat: number };
type Stroke = { step: number; lane: LaneId; symbol: string };

function listStrokes({ figure, beatCount, lane, startBeat }: TimedFigure): Stroke[] {
  return [...figure].flatMap((character, index) => {
    const stroke = lane && character !== '-' ? ([lane, character] as const) : GROOVE_STROKES[character];
    const step = startBeat * STEPS_PER_BEAT + (index * beatCount * STEPS_PER_BEAT) / figure.length;
    return stroke ? { step, lane: stroke[0], symbol: stroke[1] } : [];
  });
}

/** After a fill, the crash replaces the first beat's hi-hat, which leaves time to return to it. */
function listCymbalStrokes({ beatCount, startBeat }: TimedFigure, cymbal: Figure, followsFill: boolean): Stroke[] {
  return Array.from({ length: beatCount }, (_, beat) => {
    const isCrash = followsFill && beat === 0;
    const lane = isCrash ? 'crash' : 'hihat';
    return listStrokes({ figure: isCrash ? 'x' : cymbal, lane, beatCount: 1, startBeat: startBeat + beat });
  }).flat();
}

function buildRows(strokes: readonly Stroke[], barCount: number): PatternRows {
  const stepsByLane = new Map<LaneId, string[]>();
  for (const { step, lane, symbol } of strokes) {
    const steps = stepsByLane.get(lane) ?? Array<string>(barCount * STEPS_PER_BAR).fill('-');
    steps[step] = symbol;
    stepsByLane.set(lane, steps);
  }
  const formatRow = (steps: string[]): string =>
    splitIntoChunks(steps, STEPS_PER_BAR)
      .map((bar) => bar.join(''))
      .join('|');
  return Object.fromEntries([...stepsByLane].map(([lane, steps]) => [lane, formatRow(steps)]));
}

/** Generates the line of `seed` at `level`, from 1. Figures with a higher entry in `missRates` occur more often. */
export function buildDrill(level: number, seed: number, missRates: FigureMissRates): Drill {
  const definition = DRILL_LEVELS[level - 1];
  const { title, text, bpm, newSymbols = [], cymbal } = definition;
  const figures: TimedFigure[] = [];
  let beatCount = 0;
  for (const placed of composeLine(definition, new FigurePicker(seed, missRates)).flat()) {
    figures.push({ ...placed, startBeat: beatCount });
    beatCount += placed.beatCount;
  }
  const strokes = figures.flatMap((figure, index) => [
    ...listStrokes(figure),
    ...(cymbal && !figure.lane ? listCymbalStrokes(figure, cymbal, figures[index - 1]?.lane !== undefined) : []),
  ]);
  const endsWithFill = cymbal !== undefined && definition.rhythms.length > 0;
  if (endsWithFill) {
    const step = beatCount * STEPS_PER_BEAT;
    strokes.push({ step, lane: 'crash', symbol: 'x' }, { step, lane: 'kick', symbol: 'x' });
  }
  const score = buildPatternScore({
    bpm,
    rows: buildRows(strokes, beatCount / BEATS_PER_BAR + (endsWithFill ? 1 : 0)),
  });
  const beatMs = score.bars[0].endMs / BEATS_PER_BAR;
  return {
    level,
    title,
    text,
    bpm,
    newSymbols,
    score,
    notation: score.drumParts[0].notes,
    hasCounts: level <= MAX_COUNTED_LEVEL,
    isChart: false,
    figures: figures.map(({ figure, startBeat, beatCount: length }) => ({
      figure,
      startMs: startBeat * beatMs,
      endMs: (startBeat + length) * beatMs,
    })),
  };
}

/** Returns, for each figure of `drill`, the share of its occurrences with a missed note or a stray hit. */
export function measureFigureMissRates(
  drill: Drill,
  { judgements, strayHits }: Pick<Performance, 'judgements' | 'strayHits'>,
): FigureMissRates {
  const mistakeTimesMs = [
    ...judgements.filter(({ grade }) => grade === 'miss').map(({ noteIndices }) => drill.notation[noteIndices[0]]),
    ...strayHits,
  ].map(({ timeMs }) => timeMs + ANTICIPATION_MS);
  const hasMistake = ({ startMs, endMs }: TimeSpan): boolean =>
    mistakeTimesMs.some((timeMs) => timeMs >= startMs && timeMs < endMs);
  return Object.fromEntries(
    drill.figures.map(({ figure }) => {
      const occurrences = drill.figures.filter((other) => other.figure === figure);
      return [figure, occurrences.filter(hasMistake).length / occurrences.length];
    }),
  );
}
