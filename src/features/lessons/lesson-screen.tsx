import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { buildLesson } from '@/lib/lessons/lessons';
import { TEMPO_LEVELS } from '@/lib/progress/lesson-rewards';
import { getLessonAccess, isLessonPassed } from '@/lib/progress/profile';
import { useRequestedLoop } from '@/player/loop-query';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { LessonPlayer } from './lesson-player';
import { LOCKED_LESSON_MESSAGE } from './map/lesson-card';
import { getLoopPlayback } from './player/exercise-session';

export function LessonScreen(): ReactElement {
  const { id, tempoLevel } = useLocalSearchParams<{ id: string; tempoLevel?: string }>();
  const lesson = useMemo(() => buildLesson(id), [id]);
  const isLocked = useProfileStore((profile) => getLessonAccess(profile, id) === 'locked');
  const isPassed = useProfileStore((profile) => isLessonPassed(profile, id));
  const requestedRate = TEMPO_LEVELS.find((level) => level.tempoLevel === Number(tempoLevel))?.rate ?? 1;
  const loop = useRequestedLoop();
  const initialPlayback = loop ? getLoopPlayback(loop) : { rate: isPassed ? requestedRate : 1 };
  if (!lesson) return <NotFoundScreen />;
  if (!isLocked)
    return <LessonPlayer key={`${id}/${requestedRate}`} lesson={lesson} initialPlayback={initialPlayback} />;
  return (
    <CenteredScreen>
      <EmptyState icon="lock-closed" title="This lesson is locked" message={LOCKED_LESSON_MESSAGE}>
        <Button label="See all lessons" onPress={() => router.dismissTo('/lessons')} />
      </EmptyState>
    </CenteredScreen>
  );
}
