import { capitalizeFirstLetter, formatPercent } from '../format-text';
import type { OutlineLesson } from '../progress/course-outline';
import {
  getTempoLevel,
  MAX_LESSON_STARS,
  type Medal,
  MEDAL_ACCURACY,
  STAR_THRESHOLDS,
  TEMPO_LEVELS,
  UNIT_TEST_ACCURACY,
} from '../progress/lesson-rewards';
import { getLessonAccess, getLessonStars, getMedalCount, type Profile } from '../progress/profile';
import type { RunOutcome } from '../progress/run-outcome';
import { isScoredRun } from '../progress/run-record';

const TITLES_BY_STARS = ['Keep at it', 'Good start', 'Solid groove', 'Nailed it'];
const STAR_ORDINALS = ['first', 'second', 'third'];

export type LessonResultSummary = { title: string; subtitle: string } & (
  { kind: 'practice' | 'failedTest' | 'stars' } | { kind: 'medal'; medal: Medal; isEarned: boolean }
);

function describeStars({ stars }: RunOutcome, bestStars: number): string {
  if (stars === MAX_LESSON_STARS) return 'That’s all three stars.';
  if (bestStars === MAX_LESSON_STARS) return 'You keep the three stars you earned before.';
  return `Reach ${formatPercent(STAR_THRESHOLDS[bestStars])} for the ${STAR_ORDINALS[bestStars]} star.`;
}

function describeMedalRun(
  { run, isNewMedal }: RunOutcome,
  tempoLevel: number,
  medalCount: number,
): LessonResultSummary {
  const { medal } = TEMPO_LEVELS[tempoLevel - 1];
  const isEarned = run.accuracy >= MEDAL_ACCURACY;
  const summary = { kind: 'medal', medal, isEarned } as const;
  if (isNewMedal) {
    const subtitle = tempoLevel === TEMPO_LEVELS.length ? 'That’s the top tempo.' : 'Ready for gold?';
    return { ...summary, title: `${capitalizeFirstLetter(medal)} medal`, subtitle };
  }
  const subtitle =
    medalCount >= tempoLevel
      ? `You keep the ${medal} medal you won before.`
      : `Reach ${formatPercent(MEDAL_ACCURACY)} at this tempo for the ${medal} medal.`;
  return { ...summary, title: isEarned ? 'Still got it' : 'Keep at it', subtitle };
}

/** Says what the run of `outcome` earned. `profile` already holds that run. */
export function describeLessonResult(
  lesson: OutlineLesson,
  outcome: RunOutcome,
  profile: Profile,
): LessonResultSummary {
  const { run, stars } = outcome;
  if (!isScoredRun(run)) {
    const subtitle = 'Practice isn’t scored. Play it once through at full tempo to earn stars.';
    return { kind: 'practice', title: 'Nice practice', subtitle };
  }
  if (getLessonAccess(profile, lesson.id) === 'unitTest') {
    const subtitle = `Reach ${formatPercent(UNIT_TEST_ACCURACY)} to test out of ${lesson.unitTitle}.`;
    return { kind: 'failedTest', title: 'Not yet', subtitle };
  }
  const tempoLevel = getTempoLevel(run.minRate);
  if (tempoLevel > 1) return describeMedalRun(outcome, tempoLevel, getMedalCount(profile, lesson.id));
  if (outcome.isTestedOut) {
    const subtitle = `Every lesson up to the end of ${lesson.unitTitle} is now open.`;
    return { kind: 'stars', title: 'You tested out', subtitle };
  }
  return {
    kind: 'stars',
    title: TITLES_BY_STARS[stars],
    subtitle: describeStars(outcome, getLessonStars(profile, lesson.id)),
  };
}
