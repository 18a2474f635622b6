import { useMemo } from 'react';

import { capitalizeFirstLetter } from '@/lib/format-text';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { formatBarRangeLabel } from '@/lib/score/written-bars';
import type { ResumeActivity } from '@/storage/definitions/resume';
import { type ActivityDescription, useActivityLookup } from '@/stores/progress/describe-activity';
import { useResumeStore } from '@/stores/resume-store';

export type ResumeOffer = ActivityDescription & { subtitle: string };

const JAM_SUBTITLES = { none: 'Free play', audio: 'Playing along to a track', video: 'Playing along to a video' };

function formatLessonPosition(lessonId: string): string {
  const lesson = COURSE_OUTLINE.find(({ id }) => id === lessonId);
  return lesson ? `${lesson.unitTitle} · Lesson ${lesson.order}` : 'Lesson';
}

function formatSubtitle(activity: ResumeActivity): string {
  switch (activity.kind) {
    case 'lesson':
      return formatLessonPosition(activity.lessonId);
    case 'drill':
      return 'A fresh line at your level';
    case 'rudiment':
      return `Rudiment ${activity.rudimentId} · ${activity.bpm} BPM`;
    case 'sheet':
      return `Sheet music · ${formatBarRangeLabel(activity.bars).toLowerCase()} · ${Math.round(activity.rate * 100)} %`;
    case 'song':
      return activity.difficulty ? `Rhythm Game · ${capitalizeFirstLetter(activity.difficulty)}` : 'Rhythm Game';
    case 'jam':
      return JAM_SUBTITLES[activity.backingSource];
  }
}

/** Returns what the resume bar shows, or null when there is no last activity or its file cannot be opened. */
export function useResumeOffer(): ResumeOffer | null {
  const activity = useResumeStore((state) => state.activity);
  const describeActivity = useActivityLookup();
  return useMemo(() => {
    const description = activity && describeActivity(activity);
    return activity && description && { ...description, subtitle: formatSubtitle(activity) };
  }, [activity, describeActivity]);
}
