import type { Assignment, Plan, PlanStep } from './plan';
import { isGradedRudimentRun } from './practice-reviews';
import type { PartPassages } from '../passages/passage-progress';
import { getLessonIndex } from '../progress/course-outline';
import { sumPracticeMs } from '../progress/practice-time';
import { getDueDrillLevel, getMedalCount, isLessonPassed, type Profile } from '../progress/profile';
import type { OverallProgress } from '../progress/progress-state';
import { getBestBpm } from '../progress/rudiment-progress';
import { getOnTimeRatio, isScoredRun, type RunRecord } from '../progress/run-record';

/** After this many failed runs, the plan moves on and offers the lesson again on the next day. */
const MAX_LESSON_ATTEMPT_COUNT = 3;
/** A shorter run completes a passage's step only with a clean pass. */
const MIN_PASSAGE_RUN_MS = 20_000;

/** `filePassages` belongs to the run's file, and is empty for an activity without one. */
export type MeasuredProgress = OverallProgress & { filePassages: readonly PartPassages[] };

/** Returns whether `run` is a whole attempt at `assignment`. */
function isAttempt(assignment: Assignment, run: RunRecord): boolean {
  const { activity } = run;
  switch (assignment.kind) {
    case 'rudiment':
      return activity.kind === 'rudiment' && activity.rudimentId === assignment.rudimentId && isGradedRudimentRun(run);
    case 'lesson':
      return activity.kind === 'lesson' && activity.lessonId === assignment.lessonId && isScoredRun(run);
    case 'drill':
      return activity.kind === 'drill' && isScoredRun(run);
    case 'passage': {
      if (activity.kind !== 'sheet' || !activity.passage || activity.storageKey !== assignment.storageKey) return false;
      const { id, outline } = activity.passage;
      // Any passage substitutes for one that the assignment does not name, or that the file no longer has.
      const assignedId = outline.find((passage) => passage.id === assignment.passage?.id)?.id ?? id;
      const isLongEnough = run.cleanTempo !== null || sumPracticeMs(run.practiceMsByDay) >= MIN_PASSAGE_RUN_MS;
      return id === assignedId && isLongEnough && !run.isStepMode;
    }
  }
}

/**
 * Returns the record that `assignment` can raise, or 0 without one: a rudiment's best BPM, a lesson's best accuracy
 * at tempo level 1 and its medal count above that, the drill level, or the clean tempo of the passage in `run`.
 */
function measureAssignment(assignment: Assignment, { activity }: RunRecord, progress: MeasuredProgress): number {
  const { profile, rudiments, filePassages } = progress;
  switch (assignment.kind) {
    case 'rudiment':
      return getBestBpm(rudiments, assignment.rudimentId) ?? 0;
    case 'lesson': {
      const { lessonId, tempoLevel } = assignment;
      return tempoLevel > 1 ? getMedalCount(profile, lessonId) : (profile.lessons[lessonId]?.bestAccuracy ?? 0);
    }
    case 'drill':
      return getDueDrillLevel(profile);
    case 'passage': {
      const passageId = activity.kind === 'sheet' ? activity.passage?.id : undefined;
      return filePassages.flatMap(({ passages }) => passages).find(({ id }) => id === passageId)?.cleanTempo ?? 0;
    }
  }
}

function isAssignmentComplete(assignment: Assignment, runCount: number, profile: Profile): boolean {
  if (assignment.kind === 'drill') return runCount >= assignment.lineCount;
  if (assignment.kind !== 'lesson') return true;
  return isLessonPassed(profile, assignment.lessonId) || runCount >= MAX_LESSON_ATTEMPT_COUNT;
}

/** Replaces a step. When that ends a lesson without a pass, the later lessons that it would unlock are skipped. */
function replaceStep(plan: Plan, index: number, step: PlanStep, profile: Profile): Plan {
  const getUnpassedIndex = ({ assignment }: PlanStep): number | null =>
    assignment.kind === 'lesson' && !isLessonPassed(profile, assignment.lessonId)
      ? getLessonIndex(assignment.lessonId)
      : null;
  const blockingIndex = (step.status === 'pending' ? null : getUnpassedIndex(step)) ?? Infinity;
  const steps = plan.steps.map((other, otherIndex): PlanStep => {
    if (otherIndex === index) return step;
    const isLocked = other.status === 'pending' && (getUnpassedIndex(other) ?? -1) > blockingIndex;
    return isLocked ? { ...other, status: 'skipped' } : other;
  });
  return { ...plan, steps };
}

/** Skips the step at `index` if it is pending. */
export function skipStep(plan: Plan, index: number, profile: Profile): Plan {
  const step = plan.steps[index];
  return step.status === 'pending' ? replaceStep(plan, index, { ...step, status: 'skipped' }, profile) : plan;
}

/** Credits `run` to the step that it attempts, if any. `previous` and `current` are the progress around the run. */
export function addPlanRun(plan: Plan, run: RunRecord, previous: MeasuredProgress, current: MeasuredProgress): Plan {
  const index = plan.steps.findIndex(({ assignment }) => isAttempt(assignment, run));
  if (index < 0 || run.runNumber === plan.lastRunNumber) return plan;
  const { assignment, status, result: previousResult } = plan.steps[index];
  const result = {
    runCount: (previousResult?.runCount ?? 0) + 1,
    accuracy: assignment.kind === 'rudiment' ? getOnTimeRatio(run) : run.accuracy,
    before: previousResult?.before ?? measureAssignment(assignment, run, previous),
    after: measureAssignment(assignment, run, current),
  };
  const isComplete = isAssignmentComplete(assignment, result.runCount, current.profile);
  const step: PlanStep = { assignment, status: isComplete ? 'done' : status, result };
  return { ...replaceStep(plan, index, step, current.profile), lastRunNumber: run.runNumber };
}
