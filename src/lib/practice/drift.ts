import {
  analyzeTiming,
  getConfidenceMargin,
  getErrorsMs,
  isBiased,
  MIN_COMPARED_HIT_COUNT,
  type TimingAnalysis,
  type TimingGrouping,
} from './timing-analysis';
import type { NoteJudgement, Performance } from '../engine/performance';
import { getMean } from '../math';
import { HAND_DRUM_LANES, LANE_IDS, TIMEKEEPING_LANES } from '../score/lanes';
import type { NoteEvent } from '../score/score';

/** A fill is at least this many strokes on the snare and toms with no hi-hat or ride among them. */
const MIN_FILL_NOTE_COUNT = 4;

/** `shiftMs` is how much later the fills land than the groove, or the last third of the run than the first. */
export type Drift = { kind: 'fills' | 'overTime'; shiftMs: number };

export type RunTiming = TimingAnalysis & { drift: Drift | null };

type Comparison = { kind: Drift['kind']; baseline: readonly NoteJudgement[]; sample: readonly NoteJudgement[] };

/** A part without a hi-hat or ride has no groove, and so no fills. */
function findFillNoteIndices(notes: readonly NoteEvent[]): Set<number> {
  const timekeepingTicks = new Set(
    notes
      .filter(({ lane, articulation }) => TIMEKEEPING_LANES.includes(lane) && articulation !== 'pedal')
      .map(({ tick }) => tick),
  );
  if (timekeepingTicks.size === 0) return new Set();
  const phrases: number[][] = [[]];
  notes.forEach(({ lane, tick }, noteIndex) => {
    if (timekeepingTicks.has(tick) || lane === 'crash') phrases.push([]);
    else if (HAND_DRUM_LANES.includes(lane)) phrases[phrases.length - 1].push(noteIndex);
  });
  return new Set(phrases.filter((phrase) => phrase.length >= MIN_FILL_NOTE_COUNT).flat());
}

/** Returns each error less its lane's bias in `baseline`, so that a drum that is always late shows no drift. */
function getResidualsMs(judgements: readonly NoteJudgement[], baseline: readonly NoteJudgement[]): number[] {
  const handErrorsMs = getErrorsMs(baseline.filter(({ lane }) => lane !== 'kick'));
  const fallbackErrorsMs = handErrorsMs.length > 0 ? handErrorsMs : getErrorsMs(baseline);
  return LANE_IDS.flatMap((lane) => {
    const isInLane = (judgement: NoteJudgement): boolean => judgement.lane === lane;
    const laneErrorsMs = getErrorsMs(baseline.filter(isInLane));
    const biasMs = getMean(laneErrorsMs.length >= MIN_COMPARED_HIT_COUNT ? laneErrorsMs : fallbackErrorsMs);
    return getErrorsMs(judgements.filter(isInLane)).map((errorMs) => errorMs - biasMs);
  });
}

/** A shift towards the beat is a recovery, so `sample` must also be off the beat in the direction of the shift. */
function findDrift({ kind, baseline, sample }: Comparison): Drift | null {
  const residualsMs = getResidualsMs(sample, baseline);
  const marginMs = Math.hypot(
    getConfidenceMargin(residualsMs),
    getConfidenceMargin(getResidualsMs(baseline, baseline)),
  );
  if (marginMs === Infinity) return null;
  const shiftMs = getMean(residualsMs);
  const sampleBiasMs = getMean(getErrorsMs(sample));
  const isOffBeat = sampleBiasMs * shiftMs > 0 && isBiased({ biasMs: sampleBiasMs, marginMs: 0 });
  return isOffBeat && isBiased({ biasMs: shiftMs, marginMs }) ? { kind, shiftMs } : null;
}

function listComparisons({ notes, judgements }: Pick<Performance, 'notes' | 'judgements'>): Comparison[] {
  const fillNoteIndices = findFillNoteIndices(notes);
  const isFill = ({ noteIndices }: NoteJudgement): boolean => fillNoteIndices.has(noteIndices[0]);
  const groove = judgements.filter((judgement) => !isFill(judgement) && judgement.errorMs !== null);
  const thirdLength = Math.floor(groove.length / 3);
  return [
    { kind: 'overTime', baseline: groove.slice(0, thirdLength), sample: groove.slice(groove.length - thirdLength) },
    { kind: 'fills', baseline: groove, sample: judgements.filter(isFill) },
  ];
}

/**
 * Adds the drift within the run to `analyzeTiming`. A drift also biases the drums that it affects, so any other
 * finding must then hold in the notes that did not drift. Returns null for a run without hits.
 */
export function analyzeRunTiming(
  playedPart: Pick<Performance, 'notes' | 'judgements'>,
  grouping: TimingGrouping,
): RunTiming | null {
  const analysis = analyzeTiming(playedPart.judgements, grouping);
  if (!analysis) return null;
  for (const comparison of listComparisons(playedPart)) {
    const drift = findDrift(comparison);
    if (!drift) continue;
    const { finding = null, hasSharedBias = false } = analyzeTiming(comparison.baseline, grouping) ?? {};
    return { ...analysis, drift, hasSharedBias, finding: finding?.kind === 'noBias' ? null : finding };
  }
  return { ...analysis, drift: null };
}
