import { capitalizeFirstLetter, formatCount, formatPercent } from '@/lib/format-text';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { getStars, UNIT_TEST_ACCURACY } from '@/lib/progress/lesson-rewards';
import type { RecentRun } from '@/lib/progress/recent-runs';

/** A unit's last lesson may have been a failed unit test, which earns no star. */
function formatLessonStars(lessonId: string, accuracy: number): string {
  const isLastInUnit = COURSE_OUTLINE.some((lesson) => lesson.id === lessonId && lesson.isLastInUnit);
  if (isLastInUnit && accuracy < UNIT_TEST_ACCURACY) return `Under ${formatPercent(UNIT_TEST_ACCURACY)}`;
  return formatCount(getStars(accuracy), 'star');
}

function listConditions({ activity, isPartial, isStepMode, tempo, accuracy }: RecentRun): string[] {
  const tempoText = `${tempo} % tempo`;
  switch (activity.kind) {
    case 'lesson':
      if (isStepMode) return ['Step mode'];
      if (tempo !== 100) return [tempoText];
      if (isPartial) return [];
      return [accuracy === null ? 'Practice' : formatLessonStars(activity.lessonId, accuracy)];
    case 'drill':
      if (isStepMode) return [`Level ${activity.level}`, 'Step mode'];
      return [`Level ${activity.level}`, ...(tempo === 100 ? [] : [tempoText])];
    case 'rudiment':
      return [`${tempo} BPM`];
    case 'sheet':
      if (isStepMode) return ['Step mode'];
      return isPartial && tempo === 100 ? [] : [tempoText];
    case 'song': {
      const difficulty = activity.difficulty ? [capitalizeFirstLetter(activity.difficulty)] : [];
      if (isStepMode) return [...difficulty, 'Note-by-note'];
      return tempo === 100 ? difficulty : [...difficulty, tempoText];
    }
    case 'jam':
      return ['Free play'];
  }
}

/** Says how the run was played: "Partial run · 80 % tempo", "3 stars" or "Expert". */
export function formatRunConditions(run: RecentRun): string {
  return [...(run.isPartial ? ['Partial run'] : []), ...listConditions(run)].join(' · ');
}
