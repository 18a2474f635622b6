import type { NoteJudgement } from '../engine/performance';
import { getMean, getStandardDeviation } from '../math';
import { LANE_IDS, type LaneId } from '../score/lanes';
import type { Hand } from '../score/score';

/** A smaller sample supports no statement. */
export const MIN_HIT_COUNT = 8;
/** A smaller group neither confirms nor contradicts a shared bias. */
export const MIN_COMPARED_HIT_COUNT = 3;
/** Smaller effects are not reported, however certain they are. */
const MIN_BIAS_MS = 10;
const MIN_HAND_DIFFERENCE_MS = 5;
/** Groups whose biases differ by more than this are not described by one figure. */
const MAX_UNIFORM_RANGE_MS = 20;
/** 99.7 % confidence, because up to eight lanes are tested at once. */
const Z_SCORE = 3;

/** A group is being missed from this share of its notes, and this many. */
const MIN_MISSED_RATIO = 0.25;
const MIN_MISSED_COUNT = 3;

const HANDS: readonly Hand[] = ['L', 'R'];

/** A Miss has an `errorMs` when a stray hit was meant for it, so a lane that is far off still shows its bias. */
export type NoteTiming = Pick<NoteJudgement, 'lane' | 'hand' | 'grade' | 'errorMs'>;

export type TimingGrouping = 'lane' | 'hand';
export type TimingGroupId = LaneId | Hand;

/** `biasMs` is the mean error, negative when early; `marginMs` is the half-width of its confidence interval. */
export type TimingSummary = { errorsMs: number[]; biasMs: number; spreadMs: number; marginMs: number };
export type TimingGroup = TimingSummary & { id: TimingGroupId };

export type TimingFinding =
  | { kind: 'groupBias'; groupId: TimingGroupId; biasMs: number }
  | { kind: 'uniformBias'; biasMs: number }
  | { kind: 'handDifference'; leftDelayMs: number }
  | { kind: 'missedGroup'; groupId: TimingGroupId; missCount: number; noteCount: number }
  | { kind: 'evenHands' }
  | { kind: 'noBias' };

export type TimingAnalysis = {
  overall: TimingSummary;
  /** Only the groups with hits. */
  groups: TimingGroup[];
  /** Null when the hits support no statement. */
  finding: TimingFinding | null;
  /** Every group is biased in the same direction, which input latency would explain. */
  hasSharedBias: boolean;
};

export function getErrorsMs(notes: readonly NoteTiming[]): number[] {
  return notes.map(({ errorMs }) => errorMs).filter((errorMs) => errorMs !== null);
}

/** Returns the half-width of the confidence interval of the mean of `values`; Infinity for too few of them. */
export function getConfidenceMargin(values: readonly number[]): number {
  if (values.length < MIN_HIT_COUNT) return Infinity;
  const degreesOfFreedom = values.length - 1;
  // First-order expansion of Student's t quantile, which widens the interval of a small sample.
  const tScore = Z_SCORE + (Z_SCORE ** 3 + Z_SCORE) / (4 * degreesOfFreedom);
  return (tScore * getStandardDeviation(values)) / Math.sqrt(degreesOfFreedom);
}

function summarizeErrors(errorsMs: number[]): TimingSummary {
  const spreadMs = getStandardDeviation(errorsMs);
  return { errorsMs, biasMs: getMean(errorsMs), spreadMs, marginMs: getConfidenceMargin(errorsMs) };
}

function groupNotes(notes: readonly NoteTiming[], grouping: TimingGrouping): [TimingGroupId, NoteTiming[]][] {
  const ids: readonly TimingGroupId[] = grouping === 'lane' ? LANE_IDS : HANDS;
  return ids.map((id) => [id, notes.filter((note) => note[grouping] === id)]);
}

function groupErrors(notes: readonly NoteTiming[], grouping: TimingGrouping): TimingGroup[] {
  return groupNotes(notes, grouping).flatMap(([id, members]) => {
    const errorsMs = getErrorsMs(members);
    return errorsMs.length > 0 ? [{ id, ...summarizeErrors(errorsMs) }] : [];
  });
}

/** Returns the group with the most misses among those that are being missed. It rules out any praise. */
function findMissedGroup(notes: readonly NoteTiming[], grouping: TimingGrouping): TimingFinding | null {
  const [worst] = groupNotes(notes, grouping)
    .map(([groupId, members]) => ({
      groupId,
      noteCount: members.length,
      missCount: members.filter(({ grade }) => grade === 'miss').length,
    }))
    .filter(({ missCount, noteCount }) => missCount >= Math.max(MIN_MISSED_COUNT, MIN_MISSED_RATIO * noteCount))
    .sort((first, second) => second.missCount - first.missCount);
  return worst ? { kind: 'missedGroup', ...worst } : null;
}

export function isBiased({ biasMs, marginMs }: Pick<TimingSummary, 'biasMs' | 'marginMs'>): boolean {
  return Math.abs(biasMs) >= Math.max(MIN_BIAS_MS, marginMs);
}

/** Compares the notes written for each hand. Returns null when the hits support no statement. */
export function compareHands(notes: readonly NoteTiming[]): TimingFinding | null {
  const groups = groupErrors(notes, 'hand');
  if (groups.length < HANDS.length) return null;
  const [left, right] = groups;
  const leftDelayMs = left.biasMs - right.biasMs;
  const marginMs = Math.hypot(left.marginMs, right.marginMs);
  if (Math.abs(leftDelayMs) < MIN_HAND_DIFFERENCE_MS) {
    return findMissedGroup(notes, 'hand') ?? (marginMs <= MIN_BIAS_MS ? { kind: 'evenHands' } : null);
  }
  return Math.abs(leftDelayMs) >= marginMs ? { kind: 'handDifference', leftDelayMs } : null;
}

function findBias(overall: TimingSummary, groups: TimingGroup[], hasSharedBias: boolean): TimingFinding | null {
  const biasesMs = groups.map(({ biasMs }) => biasMs);
  if (hasSharedBias && groups.length > 1 && Math.max(...biasesMs) - Math.min(...biasesMs) <= MAX_UNIFORM_RANGE_MS) {
    return { kind: 'uniformBias', biasMs: overall.biasMs };
  }
  const [worst] = groups.filter(isBiased).sort((first, second) => Math.abs(second.biasMs) - Math.abs(first.biasMs));
  if (worst) return { kind: 'groupBias', groupId: worst.id, biasMs: worst.biasMs };
  const isCentered = [overall.biasMs, ...biasesMs].every((biasMs) => Math.abs(biasMs) < MIN_BIAS_MS);
  return isCentered && overall.marginMs <= MIN_BIAS_MS ? { kind: 'noBias' } : null;
}

/** Returns null for a run without hits. */
export function analyzeTiming(notes: readonly NoteTiming[], grouping: TimingGrouping): TimingAnalysis | null {
  const errorsMs = getErrorsMs(notes);
  if (errorsMs.length === 0) return null;
  const overall = summarizeErrors(errorsMs);
  const groups = groupErrors(notes, grouping);
  const comparedGroups = groups.filter((group) => group.errorsMs.length >= MIN_COMPARED_HIT_COUNT);
  const hasSharedBias =
    isBiased(overall) && comparedGroups.every(({ biasMs }) => biasMs * Math.sign(overall.biasMs) >= MIN_BIAS_MS);
  const handFinding = grouping === 'hand' ? compareHands(notes) : null;
  const biasFinding =
    handFinding?.kind === 'handDifference' ? handFinding : findBias(overall, comparedGroups, hasSharedBias);
  const hasFault = biasFinding !== null && biasFinding.kind !== 'noBias';
  const finding = hasFault ? biasFinding : (findMissedGroup(notes, grouping) ?? biasFinding);
  return { overall, groups, finding, hasSharedBias };
}
