import type { AssignmentOfKind } from './plan';
import { isReviewDue, type Review, sortByUrgency } from './review';
import { isReturningFromBreak, listEarlierDays, type Student } from './student';
import { getBestBpm } from '../progress/rudiment-progress';
import { listGoalBpms, RUDIMENT_STAGES } from '../rudiments/rudiment-guide';

const FIRST_BPM = 60;
const MIN_BPM = 40;
const BPM_STEP = 5;
/** One practice day in this many starts with a new rudiment, even while others are due. */
const NEW_RUDIMENT_PERIOD = 4;
/** Until this many rudiments have been played, a new one is also offered on any day when none is due. */
const MIN_ROTATION_COUNT = 4;

type RudimentAssignment = AssignmentOfKind<'rudiment'>;

/** Stops at `MIN_BPM`, and never raises a `bpm` that is already below it. */
function reduceBpm(bpm: number, stepCount: number): number {
  return Math.max(Math.min(MIN_BPM, bpm), bpm - stepCount * BPM_STEP);
}

function selectTempo(
  rudimentId: number,
  review: Review,
  isAfterBreak: boolean,
): Pick<RudimentAssignment, 'bpm' | 'reason'> {
  const { grade, tempo } = review;
  if (isAfterBreak) return { bpm: reduceBpm(tempo, 2), reason: 'comeback' };
  if (grade === 'poor') return { bpm: reduceBpm(tempo, 2), reason: 'retry' };
  if (grade === 'fair') return { bpm: reduceBpm(tempo, 1), reason: 'polish' };
  const isBelowGoal = tempo < Math.max(...listGoalBpms(rudimentId));
  return isBelowGoal ? { bpm: tempo + BPM_STEP, reason: 'faster' } : { bpm: tempo, reason: 'review' };
}

/** A rudiment can have a best tempo without a review, from format version 1. */
function assignUnreviewedRudiment({ rudiments }: Student, rudimentId: number): RudimentAssignment {
  const bestBpm = getBestBpm(rudiments, rudimentId);
  const bpm = bestBpm === null ? Math.min(FIRST_BPM, listGoalBpms(rudimentId)[0]) : reduceBpm(bestBpm, 2);
  return { kind: 'rudiment', rudimentId, bpm, reason: bestBpm === null ? 'new' : 'review', minutes: 1 };
}

/** Returns every rudiment, the best warm-up first. New ones follow the suggested order. */
export function listRudimentAssignments(student: Student): RudimentAssignment[] {
  const { reviews, todayKey } = student;
  const isAfterBreak = isReturningFromBreak(student);
  const ids = RUDIMENT_STAGES.flatMap((stage): readonly number[] => stage.ids);
  const reviewed = sortByUrgency(
    ids.filter((id) => id in reviews.rudiments).map((id) => ({ id, review: reviews.rudiments[id] })),
    todayKey,
  );
  const assignments = reviewed.map(({ id, review }): RudimentAssignment => ({
    kind: 'rudiment',
    rudimentId: id,
    ...selectTempo(id, review, isAfterBreak),
    minutes: 1,
  }));
  const unreviewed = ids.filter((id) => !(id in reviews.rudiments)).map((id) => assignUnreviewedRudiment(student, id));
  const dueCount = reviewed.filter(({ review }) => isReviewDue(review, todayKey)).length;
  const isNewRudimentDay =
    !isAfterBreak &&
    listEarlierDays(student).length % NEW_RUDIMENT_PERIOD === 0 &&
    assignments.at(0)?.reason !== 'retry';
  const precedingCount = isAfterBreak || reviewed.length >= MIN_ROTATION_COUNT ? reviewed.length : dueCount;
  const newIndex = isNewRudimentDay ? 0 : precedingCount;
  return [
    ...assignments.slice(0, newIndex),
    ...unreviewed.slice(0, 1),
    ...assignments.slice(newIndex),
    ...unreviewed.slice(1),
  ];
}
